import type { RecordKind } from '@remanso/core/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { currentMember } from '@/store/session';
import type { RecordStore } from './record-store';

const PAGE_SIZE = 30;

/** Queries under this key are read again whenever a record of that kind changes, here or on another device. */
export const recordsKey = (kind: RecordKind, ...detail: unknown[]) => ['records', kind, ...detail];

export function useRecordQuery<Result>(
  kind: RecordKind,
  detail: unknown[],
  read: (records: RecordStore) => Promise<Result>,
) {
  return useQuery({ queryKey: recordsKey(kind, ...detail), queryFn: () => read(currentMember().records) });
}

/** Newest first, a screenful at a time. */
export function useRecordPages<Kind extends RecordKind>(kind: Kind, group?: string) {
  return useInfiniteQuery({
    queryKey: recordsKey(kind, 'pages', group),
    queryFn: ({ pageParam }) =>
      currentMember().records.list(kind, { group, before: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.key,
    select: (data) => data.pages.flat(),
  });
}
