import { PLAN_DAYS } from '@remanso/core/content';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

interface DayPickerProps {
  day: number;
  days: number;
  onChange(day: number): void;
  /** When the chosen day falls, for a plan that has been started. */
  when?: string;
  today?: number;
}

/** Steps through a plan, showing the chosen day's week. A plan of one day needs none. */
export function DayPicker({ day, days, onChange, when, today }: DayPickerProps) {
  const { t } = useTranslation();
  if (days === 1) return null;
  const first = day - ((day - 1) % PLAN_DAYS.weekly);
  const week = Array.from(
    { length: Math.min(PLAN_DAYS.weekly, days - first + 1) },
    (_, index) => first + index,
  );
  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <IconButton
          label={t('diet.previousDay')}
          icon="chevron-back"
          disabled={day === 1}
          onPress={() => onChange(day - 1)}
        />
        <View aria-live="polite" className="flex-1">
          <Text variant="strong" className="text-center">
            {t('diet.dayOf', { day, days })}
          </Text>
          {when ? (
            <Text variant="small" tone="muted" className="text-center">
              {when}
            </Text>
          ) : null}
        </View>
        <IconButton
          label={t('diet.nextDay')}
          icon="chevron-forward"
          disabled={day === days}
          onPress={() => onChange(day + 1)}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t('diet.day')}
        className="flex-row flex-wrap justify-center gap-0.5"
      >
        {week.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === day}
            aria-label={t('diet.dayOf', { day: option, days })}
            onPress={() => onChange(option)}
            className={`min-h-11 min-w-11 items-center justify-center rounded-full border ${option === day ? 'bg-action' : 'bg-raised-3'} ${option === (today ?? day) ? 'border-bubble' : 'border-transparent'}`}
          >
            <Text variant="label" tone={option === day ? 'white' : 'ink'}>
              {option}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
