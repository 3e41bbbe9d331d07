import { useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { colors } from '@/design-system/tokens';
import { isRefusal } from '@/lib/api/api-error';
import { queryClient } from '@/lib/query-client';
import { useIsOnline } from '@/store/connection';
import { pagingProps } from './paging';
import { Loaded } from './states';

/** So many items are always drawn, wherever the list is scrolled to. */
export const ALWAYS_DRAWN = 10;

interface EndlessListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  children(item: Item): ReactElement;
  header?: ReactNode;
  empty: ReactNode;
  /** What a pull reads again, if not simply the query. */
  onRefresh?(): Promise<unknown>;
  onContentSizeChange?(width: number, height: number): void;
  ref?: Ref<FlatList<Item>>;
}

const retryWhatFailedOffline = () =>
  queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => isRefusal(state.error, 'offline') });

/** A server list with endless scroll, pull to refresh, and its loading, empty and failed states. */
export function EndlessList<Item extends { id: string | number }>({
  query,
  children,
  header,
  empty,
  onRefresh = query.refetch,
  ...list
}: EndlessListProps<Item>) {
  const pull = useMutation({ mutationFn: () => onRefresh() });
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void retryWhatFailedOffline();
  }, [isOnline]);

  return (
    <FlatList
      {...list}
      {...pagingProps(query)}
      tabIndex={0}
      data={query.data}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => children(item)}
      initialNumToRender={ALWAYS_DRAWN}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 pb-4"
      ListHeaderComponent={header ? <View className="gap-3">{header}</View> : null}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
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
