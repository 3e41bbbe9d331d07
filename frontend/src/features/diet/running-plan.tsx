import type { Meal, MealPlan } from '@remanso/core/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { FailureNotice } from '@/components/notice';
import { ConfirmSheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { FallbackLabel, useReadContent } from '@/components/translated';
import { formatLocal } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { DayPicker } from './day-picker';
import { MealCard } from './meal-card';
import { dateOfDay, mealsOf, type Following } from './schedule';
import { useEatenSlots, useFollow, useTick } from './use-diet';

function TickableMeal({ following, day, meal }: { following: Following; day: number; meal: Meal }) {
  const { t } = useTranslation();
  const read = useReadContent();
  const eaten = useEatenSlots(following, day);
  const tick = useTick(following, day, meal);
  const isEaten = eaten.data?.includes(meal.slot) ?? false;
  return (
    <>
      <FailureNotice error={tick.error ?? eaten.error} />
      <MealCard
        meal={meal}
        action={
          <Chip
            label={t('diet.eaten')}
            aria-label={t('diet.eatenMeal', { meal: read(meal.name) })}
            icon={isEaten ? 'checkmark-circle' : 'ellipse-outline'}
            isOn={isEaten}
            onPress={() => tick.mutate(!isEaten)}
            className="-mr-1 -mt-1"
          />
        }
      />
    </>
  );
}

function StopButton() {
  const { t } = useTranslation();
  const follow = useFollow();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button look="plain" label={t('diet.stop.action')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('diet.stop.title')}
          message={t('diet.stop.message')}
          confirmLabel={t('diet.stop.confirm')}
          isBusy={follow.isPending}
          onConfirm={() => follow.mutate(null)}
          onClose={() => setIsAsking(false)}
        >
          <FailureNotice error={follow.error} />
        </ConfirmSheet>
      )}
    </>
  );
}

/** Opens on today. Ticks are never counted or scored, since some members have eating disorders. */
export function RunningPlan({
  following,
  plan,
  today,
}: {
  following: Following;
  plan: MealPlan;
  today: number;
}) {
  const { t } = useTranslation();
  const read = useReadContent();
  const language = useLanguage();
  const [chosenDay, setChosenDay] = useState(today);
  const day = Math.min(chosenDay, plan.days.length);
  const when =
    day === today ? t('common.today') : formatLocal(language, 'day', dateOfDay(following.startedOn, day));
  return (
    <>
      <View className="gap-1">
        <Text variant="eyebrow">{t('diet.yourPlan')}</Text>
        <Text role="heading" aria-level={2} variant="title">
          {read(plan.title)}
        </Text>
        <FallbackLabel texts={[plan.title]} />
      </View>
      <DayPicker day={day} days={plan.days.length} today={today} when={when} onChange={setChosenDay} />
      {mealsOf(plan, day).map((meal) =>
        day > today ? (
          <MealCard key={meal.slot} meal={meal} />
        ) : (
          <TickableMeal key={`${day}.${meal.slot}`} following={following} day={day} meal={meal} />
        ),
      )}
      {day !== today && <Button label={t('diet.backToToday')} onPress={() => setChosenDay(today)} />}
      <Button look="quiet" label={t('diet.otherPlans')} onPress={() => router.push('/diet/plans')} />
      <StopButton />
    </>
  );
}
