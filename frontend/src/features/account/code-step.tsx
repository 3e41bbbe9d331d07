import { ACCOUNT_LIMITS } from '@remanso/core/account';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import type { PasswordKeys } from '@/lib/vault/password';
import { INPUT_KINDS } from './input-kinds';
import { requestSignUpCode, signUp } from './sign-in';

export interface PendingSignUp {
  email: string;
  country: string;
  challengeId: string;
  keys: PasswordKeys;
}

interface CodeStepProps {
  pending: PendingSignUp;
  /** Undefined goes back to the form. */
  onChange(pending: PendingSignUp | undefined): void;
}

export function CodeStep({ pending, onChange }: CodeStepProps) {
  const { t } = useTranslation();
  const { email, country, challengeId, keys } = pending;
  const { control, submit, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.codeForm,
    initial: { code: '' },
    onSubmit: ({ code }) => signUp({ challengeId, code, country }, keys),
  });
  const resend = useMutation({
    mutationFn: () => requestSignUpCode(email),
    onSuccess(challenge) {
      onChange({ ...pending, ...challenge });
      showToast(t('account.code.resent'));
    },
  });

  return (
    <Screen title={t('account.code.title')} onBack={() => onChange(undefined)}>
      <Text tone="soft">{t('account.code.sentTo', { email, minutes: ACCOUNT_LIMITS.codeMinutes })}</Text>
      <Card className="gap-4">
        <FormField
          control={control}
          name="code"
          label={t('account.code.label')}
          autoFocus
          onSubmitEditing={submit}
          {...INPUT_KINDS.code}
        />
        <FailureNotice error={failure ?? resend.error} />
        <Button label={t('account.code.confirm')} isBusy={isBusy} onPress={submit} />
      </Card>
      <Button
        look="plain"
        label={t('account.code.resend')}
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Screen>
  );
}
