import type { MealPlan } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { useReadContent } from '@/components/translated';
import { useContent } from '@/lib/content/use-content';
import { useNow } from '@/lib/use-now';
import { MealCard, MealNote } from './meal-card';
import { PlanList } from './plan-list';
import { RunningPlan } from './running-plan';
import { dayAt, mealIdea, runningPlan, type Following } from './schedule';
import { useFollow, useFollowing } from './use-diet';

/** A plan that ran its course, or that an admin removed. */
function EndedPlan({ following, plans }: { following: Following; plans: MealPlan[] }) {
  const { t } = useTranslation();
  const read = useReadContent();
  const follow = useFollow();
  const plan = plans.find(({ id }) => id === following.planId);
  const title = plan?.title ?? following.title;
  const ending = plan ? 'finished' : 'withdrawn';
  return (
    <Card className="gap-2">
      {title && <Text variant="eyebrow">{read(title)}</Text>}
      <Text variant="heading">{t(`diet.${ending}.title`)}</Text>
      <Text tone="soft">{t(`diet.${ending}.detail`)}</Text>
      <FailureNotice error={follow.error} />
      {plan && (
        <Button
          icon="refresh"
          label={t('diet.startAgain')}
          isBusy={follow.isPending}
          onPress={() => follow.mutate(plan)}
        />
      )}
    </Card>
  );
}

function Diet({ following, plans }: { following: Following | null; plans: MealPlan[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const plan = runningPlan(plans, following, now);
  if (following && plan) {
    const today = dayAt(following.startedOn, now);
    return <RunningPlan key={today} following={following} plan={plan} today={today} />;
  }
  const idea = mealIdea(plans, now);
  return (
    <>
      {following && <EndedPlan following={following} plans={plans} />}
      {idea && (
        <Section title={t('diet.idea')}>
          <MealCard meal={idea} />
        </Section>
      )}
      <Section title={t('diet.choose')}>
        <PlanList plans={plans} />
      </Section>
    </>
  );
}

export function DietScreen() {
  const { t } = useTranslation();
  const content = useContent('mealPlans');
  const followed = useFollowing();
  return (
    // Keyed by the plan, so that a new one opens at its top and on its own first day.
    <Screen
      key={[followed.data?.planId, followed.data?.startedOn].join()}
      title={t('shell.places.diet.title')}
    >
      <Loaded query={content}>
        {(plans) => (
          <Loaded query={followed}>{(following) => <Diet following={following} plans={plans} />}</Loaded>
        )}
      </Loaded>
      <MealNote />
    </Screen>
  );
}
