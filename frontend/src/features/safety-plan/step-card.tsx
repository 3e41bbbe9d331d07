import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { FirstLines } from '@/features/crisis/first-lines';
import { Contact } from './contact';
import { hasContacts, PLAN_STEPS, type PlanLine, type PlanStep } from './plan';

export const editStep = (step: PlanStep) =>
  router.navigate({ pathname: '/safety-plan/edit', params: { step } });

/** One step, as it is read in a hard moment. */
export function StepCard({ step, lines }: { step: PlanStep; lines: PlanLine[] }) {
  const { t } = useTranslation();
  const title = t(`safetyPlan.steps.${step}.title`);
  const opening =
    hasContacts(step) && lines.some((line) => line.phone) ? t(`safetyPlan.steps.${step}.opening`) : null;

  return (
    <Card className="gap-2">
      <View className="-my-1.5 -mr-2 flex-row items-center gap-3">
        <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-raised-3">
          {step === 'reasons' ? (
            <Icon name="heart" size={16} tone="calm" />
          ) : (
            <Text variant="label">{PLAN_STEPS.indexOf(step) + 1}</Text>
          )}
        </View>
        <Text role="heading" aria-level={2} variant="strong" tone="accent" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon={lines.length > 0 ? 'create-outline' : 'add'}
          label={t('safetyPlan.edit', { name: title })}
          onPress={() => editStep(step)}
        />
      </View>
      {lines.length === 0 && (
        <Text variant="small" tone="muted">
          {t(`safetyPlan.steps.${step}.question`)}
        </Text>
      )}
      {lines.map((line) =>
        opening && line.phone ? (
          <Contact key={line.id} line={line} opening={opening} />
        ) : (
          <View key={line.id} className="flex-row gap-2">
            <Text aria-hidden tone="muted">
              •
            </Text>
            <Text className="flex-1">{line.text}</Text>
          </View>
        ),
      )}
      {opening ? (
        <Text variant="small" tone="soft" className="rounded-control bg-raised-2 p-3">
          {t('safetyPlan.youCouldSay', { opening })}
        </Text>
      ) : null}
      {step === 'professionals' && (
        <View className="border-t border-line-card pt-3">
          <FirstLines look="red" />
        </View>
      )}
    </Card>
  );
}
