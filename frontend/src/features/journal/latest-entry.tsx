import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/row';
import { Loaded } from '@/components/states';
import { useRecordQuery } from '@/lib/records/use-records';
import { EntryCard } from './entry-card';
import { useHasWaitingDraft } from './entry/use-draft';

const openForm = () => router.push('/entry');

/** Where the member left off: an unsaved draft if there is one, and their newest entry. */
export function LatestEntry() {
  const { t } = useTranslation();
  const latest = useRecordQuery('entry', ['latest'], (records) => records.list('entry', { limit: 1 }));
  return (
    <>
      {useHasWaitingDraft() && (
        <Row
          icon="create-outline"
          title={t('journal.draft.waiting')}
          detail={t('journal.draft.carryOn')}
          onPress={openForm}
        />
      )}
      <Loaded query={latest}>
        {([entry]) =>
          entry ? (
            <EntryCard entry={entry} />
          ) : (
            <Row
              icon="book-outline"
              title={t('journal.empty.title')}
              detail={t('journal.empty.detail')}
              onPress={openForm}
            />
          )
        }
      </Loaded>
    </>
  );
}
