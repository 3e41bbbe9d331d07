import type { DirectoryPage, DirectoryQuery, ListedTherapist } from '@remanso/core/contracts';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { queryClient } from '@/lib/query-client';

export type Filters = Omit<DirectoryQuery, 'after'>;

const PAGES = ['therapists', 'pages'];

// Never taken as fresh: a listing whose verification was withdrawn must go at once.
export const useDirectory = (filters: Filters) =>
  useInfiniteQuery({
    queryKey: [...PAGES, filters],
    queryFn: ({ pageParam }) => api.get<DirectoryPage>('/therapists', { ...filters, after: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.therapists),
    staleTime: 0,
  });

export const useTherapist = (id: string) =>
  useQuery({
    queryKey: ['therapists', 'listing', id],
    queryFn: () => api.get<ListedTherapist>(`/therapists/${encodeURIComponent(id)}`),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<DirectoryPage>>({ queryKey: PAGES })
        .flatMap(([, data]) => data?.pages.flatMap((page) => page.therapists) ?? [])
        .find((therapist) => therapist.id === id),
    staleTime: 0,
  });
