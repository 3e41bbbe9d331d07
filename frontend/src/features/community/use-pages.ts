import type { CommunityPage } from '@remanso/core/contracts';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api } from '@/lib/api/client';
import { queryClient } from '@/lib/query-client';

export type Pages<Item> = InfiniteData<CommunityPage<Item>>;

/** An item can be on two pages, after moving or being added here. Its later place is the true one. */
function flatten<Item extends { id: string }>({ pages }: Pages<Item>) {
  const items = pages.flatMap((page) => page.items);
  const lastPlace = new Map(items.map(({ id }, index) => [id, index]));
  return items.filter(({ id }, index) => lastPlace.get(id) === index);
}

interface Source {
  queryKey: unknown[];
  path: string;
  params?: object;
  /** How long the list stays as it is when its screen comes back to the front. */
  staleTime?: number;
}

export function usePages<Item extends { id: string }>({ queryKey, path, params, staleTime = 0 }: Source) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get<CommunityPage<Item>>(path, { ...params, after: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: flatten<Item>,
    subscribed: useIsFocused(),
    staleTime,
  });

  /** Reads the first page only, however far the member had scrolled. */
  const refresh = () => {
    queryClient.setQueryData<Pages<Item>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
    );
    return query.refetch();
  };
  return { query, refresh };
}
