import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Chip, ChipChoice } from '@/components/chip';
import { pagingProps } from '@/components/paging';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { SyncStatus } from '@/features/sync/sync-status';
import { useRecordPages } from '@/lib/records/use-records';
import { EntryList } from './entry-list';
import { Overview, PERIODS, type Period } from './overview/overview';

const newEntry = () => router.push('/entry');

function EmptyJournal() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="book-outline" title={t('journal.empty.title')} detail={t('journal.patterns.tooFew')}>
      <View className="w-full max-w-xs gap-2 pt-2">
        <Button icon="add" label={t('journal.newEntry')} onPress={newEntry} />
        <Button
          look="quiet"
          icon="download-outline"
          label={t('journal.empty.import')}
          onPress={() => router.push('/import')}
        />
      </View>
    </EmptyState>
  );
}

function EntriesHeading() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text role="heading" aria-level={2} variant="eyebrow">
        {t('journal.entries')}
      </Text>
      <Chip icon="search" label={t('journal.search.title')} onPress={() => router.push('/journal-search')} />
    </View>
  );
}

export function JournalScreen() {
  const { t } = useTranslation();
  const pages = useRecordPages('entry');
  const [period, setPeriod] = useState<Period>(7);

  if (!pages.data?.length) {
    return (
      <Screen title={t('shell.tabs.journal')}>
        <SyncStatus />
        <Loaded query={pages}>{() => <EmptyJournal />}</Loaded>
      </Screen>
    );
  }
  return (
    <Screen title={t('shell.tabs.journal')} scrolls={false}>
      <View className="flex-row items-center gap-2 pb-3">
        <View className="flex-1">
          <ChipChoice<Period>
            scrolls
            label={t('journal.period.label')}
            options={PERIODS}
            labelOf={(option) => t(`journal.period.${option}`)}
            value={period}
            onChange={setPeriod}
          />
        </View>
        <IconButton look="action" icon="add" label={t('journal.newEntry')} onPress={newEntry} />
      </View>
      <EntryList
        data={pages.data}
        {...pagingProps(pages)}
        ListHeaderComponent={
          <View className="gap-3">
            <SyncStatus />
            <Overview period={period} />
            <EntriesHeading />
          </View>
        }
      />
    </Screen>
  );
}
