import { MOOD_SCORES } from '@remanso/core/journal';
import { nearestScore, type Tally } from '@remanso/core/journal/statistics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { lazyQuietly } from '@/components/lazy';
import { Text } from '@/components/text';
import { colors } from '@/design-system/tokens';
import { formatLocal } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { DayTarget } from './day-target';

const MoodLine = lazyQuietly(async () => (await import('./mood-line')).MoodLine);

const STEP_HEIGHT = 28;
/** Room above 5 and below 1, so that a point on either is whole. */
const MARGIN = 10;
const riseOf = (score: number) => MARGIN + (score - 1) * STEP_HEIGHT;
const HEIGHT = riseOf(5) + MARGIN;

/** Axis labels belong to the drawing, so they keep their size. The same facts are given in words. */
function AxisLabel({ children, color = colors.ink.muted }: { children: string | number; color?: string }) {
  return (
    <Text variant="tiny" allowFontScaling={false} style={{ color, fontSize: 12, lineHeight: 2 * MARGIN }}>
      {children}
    </Text>
  );
}

function Scale() {
  return (
    <View aria-hidden className="absolute inset-0 flex-col-reverse justify-between">
      {MOOD_SCORES.map((score) => (
        <View key={score} className="justify-center">
          <AxisLabel color={colors.mood[score]}>{score}</AxisLabel>
          <View className="absolute left-5 right-0 border-t border-raised-3" />
        </View>
      ))}
    </View>
  );
}

function DayAxis({ days }: { days: string[] }) {
  const language = useLanguage();
  const isWeek = days.length <= 7;
  const marks = [0, Math.floor(days.length / 2), days.length - 1];
  return (
    <View aria-hidden className="ml-5 flex-row justify-between">
      {days
        .filter((_, index) => isWeek || marks.includes(index))
        .map((day) => (
          <View key={day} className={isWeek ? 'flex-1 items-center' : ''}>
            <AxisLabel>{formatLocal(language, isWeek ? 'weekday' : 'monthAndDay', day)}</AxisLabel>
          </View>
        ))}
    </View>
  );
}

/** Each day's mean, on a scale that is always 1 to 5. */
export function MoodChart({ days, tallies }: { days: string[]; tallies: Map<string, Tally> }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const points = days.map((day) => {
    const mean = tallies.get(day)?.mean;
    return mean ? { rise: riseOf(mean), color: colors.mood[nearestScore(mean)] } : undefined;
  });
  const drawn = days.flatMap((day, index) => {
    const tally = tallies.get(day);
    return tally ? { day, tally, x: ((index + 0.5) * width) / days.length } : [];
  });

  return (
    <Card className="py-3">
      <View className="flex-row" style={{ height: HEIGHT }}>
        <Scale />
        <View
          className="ml-5 flex-1"
          // A screen behind another measures zero in a browser.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
          <View aria-hidden testID="mood-line" className="pointer-events-none z-0 flex-1 overflow-hidden">
            {width > 0 && <MoodLine key={days.length} points={points} width={width} height={HEIGHT} />}
          </View>
          <DayTarget title={t('journal.chart.title', { days: days.length })} days={drawn} />
        </View>
      </View>
      <DayAxis days={days} />
      {drawn.length === 0 && (
        <Text variant="small" tone="muted" className="pt-1 text-center">
          {t('journal.chart.empty')}
        </Text>
      )}
    </Card>
  );
}
