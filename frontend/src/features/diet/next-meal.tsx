import type { Meal, MealPlan } from '@remanso/core/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { FallbackLabel, useReadContent } from '@/components/translated';
import { useContent } from '@/lib/content/use-content';
import { useNow } from '@/lib/use-now';
import { dayAt, mealIdea, nextMealOf, runningPlan, type Following } from './schedule';
import { useEatenSlots, useFollowing } from './use-diet';

const openDiet = () => router.push('/diet');

function MealRow({ meal, isTomorrow, children }: { meal: Meal; isTomorrow?: boolean; children?: ReactNode }) {
  const { t } = useTranslation();
  const read = useReadContent();
  const slot = t(`diet.slots.${meal.slot}`);
  return (
    <Row
      icon="restaurant-outline"
      eyebrow={isTomorrow ? t('diet.tomorrow', { slot }) : slot}
      title={read(meal.name)}
      detail={read(meal.moodAim)}
      onPress={openDiet}
    >
      <FallbackLabel texts={[meal.name, meal.moodAim]} />
      {children}
    </Row>
  );
}

function IdeaRow({ plans, now }: { plans: MealPlan[]; now: Date }) {
  const { t } = useTranslation();
  const meal = mealIdea(plans, now);
  if (!meal) return null;
  return (
    <MealRow meal={meal}>
      <Text variant="label" tone="accent" className="pt-1">
        {t('diet.choose')}
      </Text>
    </MealRow>
  );
}

function PlannedRow({ following, plan, now }: { following: Following; plan: MealPlan; now: Date }) {
  const { t } = useTranslation();
  const day = dayAt(following.startedOn, now);
  const eaten = useEatenSlots(following, day);
  if (eaten.isPending) return null;
  const next = nextMealOf(plan, day, eaten.data ?? [], now);
  if (next) return <MealRow {...next} />;
  return (
    <Row
      icon="restaurant-outline"
      title={t('diet.finished.title')}
      detail={t('diet.finished.detail')}
      onPress={openDiet}
    />
  );
}

/** Today's card: the next meal of the member's plan, or else an idea for now and a way to choose a plan. */
export function NextMeal() {
  const { data: plans } = useContent('mealPlans');
  const { data: following, isPending } = useFollowing();
  const now = useNow();
  if (!plans || isPending) return null;
  const plan = runningPlan(plans, following, now);
  return following && plan ? (
    <PlannedRow following={following} plan={plan} now={now} />
  ) : (
    <IdeaRow plans={plans} now={now} />
  );
}
