import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';
import { Button } from '@/components/button';
import { FailureNotice } from '@/components/notice';
import { Loaded, Loading } from '@/components/states';
import { colors } from '@/design-system/tokens';
import { isRefusal } from '@/lib/api/api-error';
import { queryClient } from '@/lib/query-client';
import { useIsOnline } from '@/store/connection';
import type { PagedSource } from './use-pages';

interface EndlessListProps<Item extends { id: string }> {
  source: PagedSource<Item>;
  children(item: Item): ReactElement;
  header?: ReactNode;
  empty: ReactNode;
  /** What else a pull should read again. */
  onRefresh?(): Promise<unknown>;
  onContentSizeChange?(width: number, height: number): void;
  ref?: Ref<FlatList<Item>>;
}

/** A server list with endless scroll, pull to refresh, and its loading, empty and failed states. */
export function EndlessList<Item extends { id: string }>({
  source: { query, refresh },
  children,
  header,
  empty,
  onRefresh,
  ...list
}: EndlessListProps<Item>) {
  const { t } = useTranslation();
  const pull = useMutation({ mutationFn: () => Promise.all([refresh(), onRefresh?.()]) });
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline)
      void queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => isRefusal(state.error, 'offline'),
      });
  }, [isOnline]);

  const failure = query.data && query.error && (
    <View className="gap-2">
      <FailureNotice error={query.error} />
      <Button
        look="quiet"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
      />
    </View>
  );
  const readOn = async () => {
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage && !query.error) await query.fetchNextPage({ cancelRefetch: false });
  };
  return (
    <FlatList
      {...list}
      tabIndex={0}
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => children(item)}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 pb-4"
      ListHeaderComponent={header ? <View className="gap-3">{header}</View> : null}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={query.isFetchingNextPage ? <Loading /> : failure}
      onEndReached={() => void readOn()}
      refreshControl={
        <RefreshControl
          refreshing={pull.isPending}
          onRefresh={pull.mutate}
          tintColor={colors.accent}
          colors={[colors.action]}
        />
      }
    />
  );
}
