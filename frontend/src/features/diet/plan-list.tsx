import { PLAN_PERIODS, type PlanPeriod } from '@remanso/core/content';
import type { MealPlan } from '@remanso/core/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/components/chip';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { FallbackLabel, useReadContent } from '@/components/translated';
import { useContent } from '@/lib/content/use-content';

const ICONS = { daily: 'sunny-outline', weekly: 'restaurant-outline', monthly: 'calendar-outline' } as const;

export function PlanList({ plans }: { plans: MealPlan[] }) {
  const { t } = useTranslation();
  const read = useReadContent();
  const [period, setPeriod] = useState<PlanPeriod>('daily');
  const shown = plans.filter((plan) => plan.period === period);
  return (
    <>
      <ChipChoice<PlanPeriod>
        label={t('diet.period')}
        options={PLAN_PERIODS}
        labelOf={(option) => t(`diet.periods.${option}`)}
        value={period}
        onChange={setPeriod}
      />
      {shown.map(({ id, title, summary }) => (
        <Row
          key={id}
          icon={ICONS[period]}
          title={read(title)}
          detail={read(summary)}
          onPress={() => router.push(`/diet/${id}`)}
        >
          <FallbackLabel texts={[title, summary]} />
        </Row>
      ))}
      {shown.length === 0 && <EmptyState icon={ICONS[period]} title={t('diet.noPlans')} />}
    </>
  );
}

export function PlansScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('diet.otherPlans')}>
      <Loaded query={useContent('mealPlans')}>{(plans) => <PlanList plans={plans} />}</Loaded>
    </Screen>
  );
}
