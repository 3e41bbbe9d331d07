import { MOOD_SCORES } from '@remanso/core/journal';
import { daysFrom, weekdayOf } from '@remanso/core/journal/calendar';
import { nearestScore, type Tally } from '@remanso/core/journal/statistics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { MoodFace } from '@/components/mood-face';
import { Text } from '@/components/text';
import { colors } from '@/design-system/tokens';
import { formatLocal } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { DayTarget } from './day-target';

const CELL = 12;
const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

function Month({ month, tallies }: { month: string; tallies: Map<string, Tally> }) {
  const first = `${month}-01`;
  const name = formatLocal(useLanguage(), 'month', first);
  const cells = daysFrom(first, 31)
    .filter((day) => day.startsWith(month))
    .map((day, index) => {
      const place = weekdayOf(first) + index;
      return {
        day,
        tally: tallies.get(day),
        x: ((place % 7) + 0.5) * CELL,
        y: (Math.floor(place / 7) + 0.5) * CELL,
      };
    });
  return (
    <View className="w-1/3 items-center gap-1 sm:w-1/6">
      <Text variant="tiny" tone="soft">
        {name}
      </Text>
      <View>
        <Svg aria-hidden width={7 * CELL} height={6 * CELL}>
          {cells.map(({ day, tally, x, y }) => (
            <Circle
              key={day}
              cx={x}
              cy={y}
              r={tally ? 5 : 2.5}
              fill={tally ? colors.mood[nearestScore(tally.mean)] : colors.raised[3]}
            />
          ))}
        </Svg>
        <DayTarget
          title={name}
          days={cells.flatMap(({ tally, ...cell }) => (tally ? { ...cell, tally } : []))}
        />
      </View>
    </View>
  );
}

/** Twelve small calendars, each day in the colour of its mean. */
export function YearOfDays({ year, tallies }: { year: number; tallies: Map<string, Tally> }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap gap-y-1">
        {MONTHS.map((month) => (
          <Month key={month} month={`${year}-${month}`} tallies={tallies} />
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-2 gap-y-1">
        {MOOD_SCORES.map((score) => (
          <View key={score} className="flex-row items-center gap-1">
            <MoodFace score={score} size={16} />
            <Text variant="tiny" tone="muted">
              {t(`common.moods.${score}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
