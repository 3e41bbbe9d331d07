import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FailureNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { hasContacts, numbersIn, PLAN_LIMITS, type PlanLine } from './plan';
import type { Wording } from './plan-store';
import { useLineDraft } from './use-plan';

interface LineSheetProps {
  line: PlanLine;
  onClose(): void;
  onUnsaved(wording: Wording): void;
}

export function LineSheet({ line, onClose, onUnsaved }: LineSheetProps) {
  const { t } = useTranslation();
  const { wording, setWording, saving, fits, isTooLong, isSaved } = useLineDraft(line, onUnsaved);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isContact = hasContacts(line.step);
  const canDial = numbersIn(wording.phone).every(({ dial }) => dial);
  const tooLong = t('problems.fields.too_long');
  const notANumber = wasSubmitted && !canDial ? t('safetyPlan.notANumber') : undefined;

  const submit = () => {
    setWasSubmitted(true);
    // A callback given to `mutate` would be dropped if the autosave came next. A failure shows below.
    if (fits && canDial) saving.mutateAsync(wording).then(onClose, () => undefined);
  };
  return (
    <Sheet title={t(`safetyPlan.steps.${line.step}.title`)} onClose={onClose}>
      <Field
        autoFocus
        multiline={!isContact || line.text.includes('\n')}
        label={t(`safetyPlan.steps.${line.step}.field`)}
        value={wording.text}
        onChangeText={(text) => setWording({ ...wording, text })}
        limit={isContact && fits ? undefined : PLAN_LIMITS.text}
        error={isTooLong('text') ? tooLong : undefined}
      />
      {isContact && (
        <Field
          inputMode="tel"
          autoComplete="off"
          multiline={line.phone.includes('\n')}
          label={t('safetyPlan.phone')}
          value={wording.phone}
          onChangeText={(phone) => setWording({ ...wording, phone })}
          onSubmitEditing={submit}
          error={isTooLong('phone') ? tooLong : notANumber}
        />
      )}
      <FailureNotice error={saving.error} />
      <Button label={t('common.done')} onPress={submit} />
      <Text variant="small" tone={isSaved ? 'calm' : 'muted'} className="text-center">
        {t(isSaved ? 'safetyPlan.saved' : fits ? 'safetyPlan.savesItself' : 'safetyPlan.notSaved')}
      </Text>
    </Sheet>
  );
}
