import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { MailedCode } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import { INPUT_KINDS } from './input-kinds';
import { Intro } from './intro';
import { requestCode, type CodePurpose, type Login } from './sign-in';

/** A password that waits for its address to be proved. */
export interface PendingLogin extends Login {
  challengeId: string;
}

interface CodeStepProps {
  purpose: CodePurpose;
  pending: PendingLogin;
  onCode(code: MailedCode): Promise<unknown>;
  onBack(): void;
}

export function CodeStep({ purpose, pending, onCode, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const { email } = pending;
  const [challengeId, setChallengeId] = useState(pending.challengeId);
  const { control, submit, reset, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.codeForm,
    initial: { code: '' },
    onSubmit: ({ code }) => onCode({ challengeId, code }),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(purpose, email),
    onSuccess(challenge) {
      setChallengeId(challenge.challengeId);
      reset();
      showToast(t('account.code.resent'));
    },
  });

  return (
    <Screen title={t('account.code.title')} onBack={onBack}>
      <Intro
        icon="mail-unread-outline"
        text={t('account.code.sentTo', { email, minutes: ACCOUNT_LIMITS.codeMinutes })}
      />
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
        <Button label={t('account.confirm')} isBusy={isBusy} onPress={submit} />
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
