import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice, OfflineNotice } from '@/components/notice';
import { isRefusal } from '@/lib/api/api-error';

/** What stands in the way of sending, shown beside the send button. */
export function ComposerStatus({ failure, isUnkept }: { failure: unknown; isUnkept: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineNotice />
      {isRefusal(failure, 'offline') ? (
        <Notice tone="caution" message={t('community.compose.notSent')} />
      ) : (
        <FailureNotice error={failure} />
      )}
      {isUnkept && <Notice tone="caution" message={t('community.compose.draftUnsaved')} />}
    </>
  );
}
