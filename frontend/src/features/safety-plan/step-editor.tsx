import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { FailureNotice, Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import { PLAN_LIMITS, type PlanLine, type PlanStep } from './plan';
import { blankLine } from './plan-store';
import { LineSheet } from './line-sheet';
import { useAddLine, useRemoveLine } from './use-plan';

/** One step's lines, with ways to add, reword and remove them. */
export function StepEditor({ step, lines }: { step: PlanStep; lines: PlanLine[] }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<PlanLine>();
  const add = useAddLine();
  const remove = useRemoveLine();
  const removeWithUndo = (line: PlanLine) =>
    remove.mutate(line, {
      onSuccess: () =>
        showToast(t('safetyPlan.removed'), { label: t('safetyPlan.undo'), onPress: () => add.mutate(line) }),
    });

  const ideas = Object.values<string>(t(`safetyPlan.steps.${step}.ideas`, { returnObjects: true })).filter(
    (idea) => !lines.some((line) => line.text === idea),
  );
  const takeIdea = (text: string) => {
    const line = { ...blankLine(step), text };
    // "A close friend" helps only once it has a name and a number.
    const needsNumber = step === 'people' || step === 'professionals';
    if (!add.isPending) add.mutate(line, { onSuccess: () => needsNumber && setEditing(line) });
  };

  return (
    <>
      {lines.map((line) => (
        <LineRow
          key={line.id}
          line={line}
          onEdit={() => setEditing(line)}
          onRemove={() => removeWithUndo(line)}
        />
      ))}
      <FailureNotice error={add.error ?? remove.error} />
      {add.isError && <Button label={t('common.retry')} onPress={() => add.mutate(add.variables)} />}
      {lines.length >= PLAN_LIMITS.linesPerStep ? (
        <Notice message={t('safetyPlan.full', { limit: PLAN_LIMITS.linesPerStep })} />
      ) : (
        <>
          <Button
            look="quiet"
            icon="create-outline"
            label={t('safetyPlan.addOwn')}
            onPress={() => setEditing(blankLine(step))}
          />
          {ideas.length > 0 && (
            <Section title={t('safetyPlan.ideas')}>
              <View className="flex-row flex-wrap gap-2">
                {ideas.map((idea) => (
                  <Chip key={idea} icon="add" label={idea} onPress={() => takeIdea(idea)} />
                ))}
              </View>
            </Section>
          )}
        </>
      )}
      {editing && (
        <LineSheet
          key={editing.id}
          line={editing}
          onUnsaved={({ text, phone }) => add.mutate({ ...blankLine(step), text, phone })}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

function LineRow({ line, onEdit, onRemove }: { line: PlanLine; onEdit(): void; onRemove(): void }) {
  const { t } = useTranslation();
  const name = line.text || line.phone;
  return (
    <View className="flex-row items-center rounded-control border border-line-card bg-card pr-1">
      <Touchable
        aria-label={t('safetyPlan.edit', { name })}
        onPress={onEdit}
        className="min-h-12 flex-1 flex-row items-center gap-3 py-2 pl-3"
      >
        <Icon name="checkmark-circle" tone="calm" />
        <View className="flex-1">
          <Text>{name}</Text>
          {line.text && line.phone ? (
            <Text variant="small" tone="muted">
              {line.phone}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton icon="close" label={t('safetyPlan.remove', { name })} onPress={onRemove} />
    </View>
  );
}
