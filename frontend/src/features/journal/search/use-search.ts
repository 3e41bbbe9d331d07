import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { recordsKey } from '@/lib/records/use-records';
import { currentMember } from '@/store/session';
import { searchStep, type Search } from './search-entries';

const SCREENFUL = 20;

/** Matches appear as they are found, newest first. The search rests once the list is full, until it is scrolled. */
export function useSearch(search: Search) {
  const { t, i18n } = useTranslation();
  const searchKey = JSON.stringify(search);
  const [scrolled, setScrolled] = useState({ searchKey, past: 0 });
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: recordsKey('entry', 'search', searchKey, i18n.language),
    queryFn({ pageParam }) {
      const names = t('journal.tags', { returnObjects: true });
      return searchStep(currentMember().records, search, (tag) => names[tag], pageParam);
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (step) => step.next,
    gcTime: 0,
  });

  const found = data?.pages.flatMap((step) => step.found) ?? [];
  const wanted = SCREENFUL + (scrolled.searchKey === searchKey ? scrolled.past : 0);
  const goesOn = hasNextPage && !error && found.length < wanted;
  useEffect(() => {
    if (goesOn && !isFetching) void fetchNextPage();
  }, [goesOn, isFetching, fetchNextPage, data]);

  return {
    found,
    error,
    isSearching: isFetching || goesOn,
    isComplete: data !== undefined && !hasNextPage,
    findMore: () => setScrolled({ searchKey, past: found.length }),
    retry: () => void refetch(),
  };
}
