import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { FailureNotice, Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { formatMoment } from '@/lib/dates';
import { partsOf } from '@/lib/records/record-table';
import { readSyncState, retryParked, SYNC_STATE_KEY } from '@/lib/sync/sync-state';
import { currentMember } from '@/store/session';
import { useLanguage } from '@/store/settings';

/** Says quietly what has not reached the account yet, and draws nothing when everything has. */
export function SyncStatus() {
  const { t } = useTranslation();
  const language = useLanguage();
  const state = useQuery({
    queryKey: SYNC_STATE_KEY,
    queryFn: () => readSyncState(currentMember().records),
  }).data;
  const retry = useMutation({ mutationFn: () => retryParked(currentMember().records) });
  if (!state) return null;
  return (
    <>
      {state.isArriving && <Badge icon="cloud-download-outline" label={t('data.sync.arriving')} />}
      {state.waiting > 0 && (
        <Badge icon="cloud-upload-outline" label={t('data.sync.waiting', { count: state.waiting })} />
      )}
      {state.parked > 0 && (
        <Notice
          tone="caution"
          icon="cloud-offline-outline"
          message={t('data.sync.parked', { count: state.parked })}
        >
          {state.newestParked.map(({ key, refusal }) => (
            <Text key={key} variant="small" tone="soft">
              {formatMoment(language, 'dateAndTime', new Date(partsOf(key).at))} ·{' '}
              {t(`problems.refusals.${refusal}`)}
            </Text>
          ))}
          <FailureNotice error={retry.error} />
          <Button look="quiet" label={t('common.retry')} onPress={() => retry.mutate()} />
        </Notice>
      )}
    </>
  );
}
