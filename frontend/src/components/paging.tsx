import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { FailureNotice } from './notice';
import { Loading } from './states';

type Pages = UseInfiniteQueryResult<unknown>;

function EndOfPages({ pages }: { pages: Pages }) {
  const { t } = useTranslation();
  if (pages.isFetchingNextPage) return <Loading />;
  if (!pages.data || !pages.error) return null;
  return (
    <View className="gap-2">
      <FailureNotice error={pages.error} />
      <Button
        look="quiet"
        icon="refresh"
        label={t('common.retry')}
        isBusy={pages.isFetching}
        onPress={() => void (pages.isFetchNextPageError ? pages.fetchNextPage() : pages.refetch())}
      />
    </View>
  );
}

/** Fetches the next page. It waits for a refresh that is under way, which would otherwise swallow the request. */
export async function readOn(pages: Pages) {
  if (pages.isRefetching) await pages.refetch({ cancelRefetch: false });
  if (pages.hasNextPage) await pages.fetchNextPage({ cancelRefetch: false });
}

/** Props for a list of pages: its end fetches the next one, with a spinner or a retry. */
export const pagingProps = (pages: Pages) => ({
  onEndReached: () => void (pages.error ?? readOn(pages)),
  ListFooterComponent: <EndOfPages pages={pages} />,
});
