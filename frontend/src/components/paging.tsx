import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { FailureState, Loading } from './states';

/** Props for a list of server pages: its end fetches the next one, with a spinner or a retry. */
export function pagingProps(pages: UseInfiniteQueryResult<unknown>) {
  const loadMore = () => void (pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false }));
  const failure = pages.isFetchNextPageError ? <FailureState error={pages.error} onRetry={loadMore} /> : null;
  return { onEndReached: loadMore, ListFooterComponent: pages.isFetchingNextPage ? <Loading /> : failure };
}
