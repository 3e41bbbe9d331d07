import type { RecordKind } from '@remanso/core/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/row';
import { useRecordQuery } from '@/lib/records/use-records';
import { useKeyStatus } from './use-key-status';

/** Few, so that the offer to unlock fades from Today as the member writes on. Settings keeps it. */
const RECENT = 3;

const useRecentStates = (kind: RecordKind) =>
  useRecordQuery(kind, ['recent-states'], async (records) =>
    (await records.list(kind, { limit: RECENT })).map(({ state }) => state),
  ).data ?? [];

/** From the first sealed record until the code is saved, and while recent text is locked. */
export function RecoveryCard() {
  const { t } = useTranslation();
  const status = useKeyStatus().data;
  const states = [
    ...useRecentStates('entry'),
    ...useRecentStates('conversation'),
    ...useRecentStates('safetyPlan'),
  ];
  return (
    <>
      {states.includes('locked') && (
        <Row
          icon="lock-closed-outline"
          title={t('recovery.locked.title')}
          detail={t('recovery.locked.detail')}
          onPress={() => router.push('/settings/locked-notes')}
        />
      )}
      {status?.savedIds.length === 0 && states.includes('open') && (
        <Row
          icon="key-outline"
          eyebrow={t('recovery.card.eyebrow')}
          title={t('recovery.card.title')}
          detail={t('recovery.card.detail')}
          onPress={() => router.push('/settings/recovery')}
        />
      )}
    </>
  );
}
