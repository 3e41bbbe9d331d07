import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { useRecordPages } from '@/lib/records/use-records';
import { EntryCard } from './entry-card';

export function JournalScreen() {
  const { t } = useTranslation();
  const pages = useRecordPages('entry');
  return (
    <Screen
      title={t('shell.tabs.journal')}
      scrolls={false}
      footer={<Button icon="add" label={t('journal.newEntry')} onPress={() => router.push('/entry')} />}
    >
      <Loaded query={pages}>
        {(entries) => (
          <FlatList
            data={entries}
            keyExtractor={(entry) => entry.id}
            renderItem={({ item }) => <EntryCard entry={item} />}
            contentContainerClassName="grow gap-3"
            onEndReached={() => void (pages.hasNextPage && !pages.isFetching && pages.fetchNextPage())}
            ListEmptyComponent={
              <EmptyState
                icon="book-outline"
                title={t('journal.empty.title')}
                detail={t('journal.empty.detail')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
