import type { BlockedAlias } from '@remanso/core/contracts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { showToast } from '@/components/toast';
import { api } from '@/lib/api/client';
import { formatMoment } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { Byline } from './byline';
import { refreshCommunity } from './use-posts';

const useBlocks = () =>
  useQuery({
    queryKey: ['community', 'blocks'],
    queryFn: () => api.get<BlockedAlias[]>('/community/blocks'),
  });

function BlockCard({ id, alias, createdAt }: BlockedAlias) {
  const { t } = useTranslation();
  const date = formatMoment(useLanguage(), 'date', new Date(createdAt));
  const undo = useMutation({
    mutationFn: () => api.delete(`/community/blocks/${id}`),
    onSuccess() {
      showToast(t('community.blocks.undone', { alias }));
      return refreshCommunity();
    },
  });
  return (
    <Card className="gap-3">
      <Byline alias={alias} details={[t('community.blocks.since', { date })]} />
      <FailureNotice error={undo.error} />
      <Button
        look="quiet"
        label={t('community.blocks.undo')}
        aria-label={t('community.blocks.undoAlias', { alias })}
        isBusy={undo.isPending}
        onPress={() => undo.mutate()}
      />
    </Card>
  );
}

export function BlockedScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.settings.blocked')} scrolls={false}>
      <Loaded query={useBlocks()}>
        {(blocks) => (
          <FlatList
            data={blocks}
            renderItem={({ item }) => <BlockCard {...item} />}
            contentContainerClassName="grow gap-3 pb-4"
            ListEmptyComponent={
              <EmptyState
                icon="ban-outline"
                title={t('community.blocks.emptyTitle')}
                detail={t('community.blocks.emptyDetail')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
