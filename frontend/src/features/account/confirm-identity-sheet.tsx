import type { Confirmation } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { api } from '@/lib/api/client';
import { useProfile } from '@/store/session';
import { INPUT_KINDS } from './input-kinds';
import { ProviderButtons } from './provider-buttons';
import { useLinkedProviders } from './providers';
import { usePasswordKeys } from './use-password-keys';

type Prove = (proof: Confirmation['proof']) => Promise<void>;

function PasswordProof({ email, prove, onLeave }: { email: string; prove: Prove; onLeave(): void }) {
  const { t } = useTranslation();
  const { derive, progress } = usePasswordKeys();
  const { control, submit, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.passwordForm,
    initial: { password: '' },
    onSubmit: async ({ password }) => prove({ credential: (await derive(email, password)).credential }),
  });
  const reset = () => {
    onLeave();
    router.push('/settings/reset-password');
  };
  return (
    <>
      <FormField
        control={control}
        name="password"
        label={t('account.password')}
        autoFocus
        onSubmitEditing={submit}
        {...INPUT_KINDS.password}
      />
      {progress}
      <FailureNotice error={failure} />
      <Button label={t('account.confirm')} isBusy={isBusy} onPress={submit} />
      <Button look="plain" label={t('account.reset.forgot')} onPress={reset} />
    </>
  );
}

/** A fresh sign-in without leaving the screen, by any of the member's ways in. */
export function ConfirmIdentitySheet({ onConfirmed, onClose }: { onConfirmed(): void; onClose(): void }) {
  const { t } = useTranslation();
  const { email } = useProfile();
  const linked = useLinkedProviders();
  const confirm = useMutation({
    mutationFn: (request: Confirmation) => api.post('/account/confirm', request),
  });
  // A callback given here is dropped once the sheet is gone, so closing it calls the step off.
  const prove: Prove = (proof) => confirm.mutateAsync({ proof }, { onSuccess: onConfirmed });
  return (
    <Sheet title={t('account.confirmIdentity.title')} onClose={onClose}>
      <Text tone="soft">{t('account.confirmIdentity.why')}</Text>
      {email ? <PasswordProof email={email} prove={prove} onLeave={onClose} /> : null}
      <Loaded query={{ ...linked, data: linked.data ?? (email ? [] : undefined) }}>
        {(links) => <ProviderButtons providers={links.map(({ provider }) => provider)} onTicket={prove} />}
      </Loaded>
    </Sheet>
  );
}
