import { DELETE_WORD } from '@remanso/core/account';
import type { DeletionRequest } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Point } from '@/components/explanations';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { api } from '@/lib/api/client';
import { eraseDevice } from '@/lib/session/lifecycle';
import { proofOf } from '@/lib/vault/wraps';
import { currentMember } from '@/store/session';
import { INPUT_KINDS } from './input-kinds';
import { useGuardedAction } from './use-guarded-action';

const EFFECTS = [
  ['book-outline', 'records'],
  ['people-outline', 'stories'],
  ['phone-portrait-outline', 'devices'],
] as const;

/** Should the reply be lost, this device is told to erase itself at its next request, like the others. */
async function deleteAccount(confirmation: string) {
  const { userId, vault } = currentMember();
  const request: DeletionRequest = { confirmation, keyProofs: vault.keys.map(proofOf) };
  await api.delete('/account', request);
  await eraseDevice(userId);
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const deletion = useGuardedAction({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('account.deletion.done')),
  });
  const { control, submit, failure } = useContractForm({
    contract: (contracts) => contracts.deletionForm,
    initial: { confirmation: '' },
    onSubmit: async ({ confirmation }) => deletion.run(confirmation),
  });

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          <FailureNotice error={failure ?? deletion.failure} />
          <Button
            look="red"
            icon="trash-outline"
            label={t('account.deletion.action')}
            isBusy={deletion.isBusy}
            onPress={submit}
          />
        </>
      }
    >
      <Text tone="soft">{t('account.deletion.intro')}</Text>
      <Card className="gap-3">
        {EFFECTS.map(([icon, effect]) => (
          <Point key={effect} icon={icon} text={t(`account.deletion.effects.${effect}`)} />
        ))}
      </Card>
      <FormField
        control={control}
        name="confirmation"
        label={t('account.deletion.type', { word: DELETE_WORD })}
        {...INPUT_KINDS.capitals}
      />
      {deletion.confirmation}
    </Screen>
  );
}
