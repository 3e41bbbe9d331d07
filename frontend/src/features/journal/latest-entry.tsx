import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/row';
import { Loaded } from '@/components/states';
import { useRecordQuery } from '@/lib/records/use-records';
import { EntryCard } from './entry-card';

export function LatestEntry() {
  const { t } = useTranslation();
  const latest = useRecordQuery('entry', ['latest'], (records) => records.list('entry', { limit: 1 }));
  return (
    <Loaded query={latest}>
      {([entry]) =>
        entry ? (
          <EntryCard entry={entry} />
        ) : (
          <Row
            icon="book-outline"
            title={t('journal.empty.title')}
            detail={t('journal.empty.detail')}
            onPress={() => router.push('/entry')}
          />
        )
      }
    </Loaded>
  );
}
