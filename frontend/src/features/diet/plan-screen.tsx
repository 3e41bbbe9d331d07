import type { MealPlan } from '@remanso/core/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/sheet';
import { EmptyState, Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { FallbackLabel, useReadContent } from '@/components/translated';
import { useContent } from '@/lib/content/use-content';
import { useNow } from '@/lib/use-now';
import { DayPicker } from './day-picker';
import { MealCard, MealNote } from './meal-card';
import { mealsOf, runningPlan } from './schedule';
import { useFollow, useFollowing } from './use-diet';

const backToDiet = () => router.dismissTo('/diet');

function StartButton({ plan, plans }: { plan: MealPlan; plans: MealPlan[] }) {
  const { t } = useTranslation();
  const read = useReadContent();
  const following = useFollowing();
  const running = runningPlan(plans, following.data, useNow());
  const follow = useFollow();
  const [isAsking, setIsAsking] = useState(false);
  const start = () => {
    setIsAsking(false);
    follow.mutate(plan, { onSuccess: backToDiet });
  };
  return (
    <>
      <FailureNotice error={follow.error} />
      <Button
        label={t(running === plan ? 'diet.startAgain' : 'diet.start')}
        isBusy={follow.isPending || following.isPending}
        onPress={running ? () => setIsAsking(true) : start}
      />
      {isAsking && running && (
        <ConfirmSheet
          title={t('diet.replace.title')}
          message={
            running === plan
              ? t('diet.replace.same')
              : t('diet.replace.message', { plan: read(running.title) })
          }
          confirmLabel={t('diet.start')}
          onConfirm={start}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function Preview({ plan }: { plan: MealPlan }) {
  const { t } = useTranslation();
  const read = useReadContent();
  const [chosenDay, setChosenDay] = useState(1);
  const day = Math.min(chosenDay, plan.days.length);
  return (
    <>
      <View className="gap-1">
        <Text variant="eyebrow">{t('diet.length', { count: plan.days.length })}</Text>
        <Text role="heading" aria-level={2} variant="title">
          {read(plan.title)}
        </Text>
        <Text tone="soft">{read(plan.summary)}</Text>
        <FallbackLabel texts={[plan.title, plan.summary]} />
      </View>
      <DayPicker day={day} days={plan.days.length} onChange={setChosenDay} />
      {mealsOf(plan, day).map((meal) => (
        <MealCard key={meal.slot} meal={meal} />
      ))}
      <MealNote />
    </>
  );
}

export function PlanScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const plans = useContent('mealPlans');
  const plan = plans.data?.find((known) => known.id === id);
  return (
    <Screen
      title={t('diet.plan')}
      footer={plan && plans.data && <StartButton plan={plan} plans={plans.data} />}
    >
      <Loaded query={plans}>
        {() =>
          plan ? (
            <Preview plan={plan} />
          ) : (
            <EmptyState icon="restaurant-outline" title={t('diet.withdrawn.title')}>
              <Button label={t('diet.choose')} onPress={backToDiet} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
