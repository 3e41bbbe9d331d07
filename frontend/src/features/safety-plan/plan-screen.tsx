import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { PLAN_STEPS, type PlanLine } from './plan';
import { editStep, StepCard } from './step-card';
import { usePlan } from './use-plan';

export function PlanScreen() {
  const { t } = useTranslation();
  const plan = usePlan();
  const isEmpty = plan.data?.lines.length === 0;
  return (
    <Screen
      title={t('safetyPlan.shortTitle')}
      footer={isEmpty && <Button label={t('safetyPlan.start')} onPress={() => editStep(PLAN_STEPS[0])} />}
    >
      {plan.data?.hasClosedLines && (
        <Notice icon="lock-closed-outline" message={t('safetyPlan.partlyClosed')} />
      )}
      <Loaded query={plan}>
        {({ lines }) =>
          isEmpty ? (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('safetyPlan.empty.title')}
              detail={t('safetyPlan.empty.detail')}
            />
          ) : (
            <Steps lines={lines} />
          )
        }
      </Loaded>
      <Text variant="small" tone="muted" className="px-2 text-center">
        {t('safetyPlan.private')}
      </Text>
    </Screen>
  );
}

function Steps({ lines }: { lines: PlanLine[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Text tone="soft">{t('safetyPlan.howToUse')}</Text>
      {PLAN_STEPS.map((step) => (
        <StepCard key={step} step={step} lines={lines.filter((line) => line.step === step)} />
      ))}
    </>
  );
}
