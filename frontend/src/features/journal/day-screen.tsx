import { isCalendarDay, shiftDay } from '@remanso/core/journal/calendar';
import { tally } from '@remanso/core/journal/statistics';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { useRecordQuery } from '@/lib/records/use-records';
import { headsIn } from './days';
import { EntryList } from './entry-list';
import { Stepper } from './overview/stepper';
import { useTallyWords } from './overview/use-tally-words';
import { useDayName, useToday } from './use-days';

export function DayScreen() {
  const { t } = useTranslation();
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const today = useToday();
  const day = isCalendarDay(date) ? date : today;
  const words = useTallyWords();
  const entries = useRecordQuery('entry', ['day', day], async (records) =>
    records.open(await headsIn(records, { first: day, last: day })),
  );
  return (
    <Screen title={t('journal.day.title')} scrolls={false}>
      <Stepper
        unit="day"
        shown={useDayName(day)}
        isLast={day >= today}
        onStep={(step) => router.setParams({ date: shiftDay(day, step) })}
      />
      <Loaded query={entries}>
        {(found) => (
          <EntryList
            data={found}
            ListHeaderComponent={
              found.length > 0 ? (
                <Text variant="small" tone="muted" className="text-center">
                  {words.tally(tally(found.map((entry) => entry.fields)))}
                </Text>
              ) : null
            }
            ListEmptyComponent={<EmptyState icon="moon-outline" title={t('journal.day.empty')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
