import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { PLAN_STEPS } from './plan';
import { StepEditor } from './step-editor';
import { usePlan } from './use-plan';

const showPlan = () => router.dismissTo('/safety-plan');

/** Writing the plan, one question at a time. */
export function StepScreen() {
  const { t } = useTranslation();
  const plan = usePlan();
  const params = useLocalSearchParams();
  const step = PLAN_STEPS.find((some) => some === params.step) ?? PLAN_STEPS[0];
  const index = PLAN_STEPS.indexOf(step);
  const [previous, next] = [PLAN_STEPS[index - 1], PLAN_STEPS[index + 1]];

  return (
    <Screen
      key={step}
      title={t('safetyPlan.shortTitle')}
      onBack={showPlan}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {previous && (
            <Button
              look="quiet"
              label={t('safetyPlan.previous')}
              onPress={() => router.setParams({ step: previous })}
              className="grow"
            />
          )}
          <Button
            label={t(next ? 'safetyPlan.next' : 'safetyPlan.finish')}
            onPress={next ? () => router.setParams({ step: next }) : showPlan}
            className="grow"
          />
        </View>
      }
    >
      <ProgressBar label={t('safetyPlan.title')} done={(index + 1) / PLAN_STEPS.length} />
      <View className="gap-1 py-1">
        <Text variant="eyebrow">{t(`safetyPlan.steps.${step}.title`)}</Text>
        <Text role="heading" aria-level={2} variant="title">
          {t(`safetyPlan.steps.${step}.question`)}
        </Text>
        <Text variant="small" tone="soft">
          {t(`safetyPlan.steps.${step}.hint`)}
        </Text>
      </View>
      <Loaded query={plan}>
        {({ lines }) => <StepEditor step={step} lines={lines.filter((line) => line.step === step)} />}
      </Loaded>
    </Screen>
  );
}
