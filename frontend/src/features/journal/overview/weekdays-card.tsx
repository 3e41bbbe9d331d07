import { daysFrom } from '@remanso/core/journal/calendar';
import { nearestScore, talliesByWeekday, type Scored } from '@remanso/core/journal/statistics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { colors } from '@/design-system/tokens';
import { formatLocal } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { useTallyWords } from './use-tally-words';

/** Any week that starts on a Monday gives the weekdays their names. */
const WEEK = daysFrom('2024-01-01', 7);
const HEIGHT_PER_POINT = 11;

export function WeekdaysCard({ entries }: { entries: Scored[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useTallyWords();
  if (entries.length === 0) return null;

  const tallies = talliesByWeekday(entries);
  return (
    <Card className="gap-2">
      <Text role="heading" aria-level={2} variant="eyebrow">
        {t('journal.weekdays.title')}
      </Text>
      <View className="flex-row flex-wrap items-end gap-y-3">
        {WEEK.map((day, weekday) => {
          const name = formatLocal(language, 'weekday', day);
          const tally = tallies.get(weekday);
          return (
            <View
              key={day}
              accessible
              role="img"
              aria-label={tally ? words.sentence(name, tally) : t('journal.weekdays.none', { name })}
              className="grow basis-[2.25rem] items-center gap-1"
            >
              <Text variant="label">{tally?.mean.toFixed(1) ?? '–'}</Text>
              {tally && (
                <View
                  className="w-5 rounded-md"
                  style={{
                    height: tally.mean * HEIGHT_PER_POINT,
                    backgroundColor: colors.mood[nearestScore(tally.mean)],
                  }}
                />
              )}
              <Text variant="tiny" tone="muted">
                {name}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
