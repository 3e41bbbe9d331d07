import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { CodeStep, type PendingLogin } from './code-step';
import { ConsentFields, noConsentYet } from './consent-fields';
import { INPUT_KINDS } from './input-kinds';
import { NewPasswordField } from './new-password-field';
import { requestCode, signUp } from './sign-in';
import { usePasswordKeys } from './use-password-keys';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { derive, progress } = usePasswordKeys();
  const [pending, setPending] = useState<PendingLogin & { country: string }>();
  const { control, submit, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.signUpForm,
    initial: { email: '', password: '', ...noConsentYet() },
    async onSubmit({ email, password, country }) {
      const { challengeId } = await requestCode('sign-up', email);
      setPending({ email, country, challengeId, password: await derive(email, password) });
    },
  });

  if (pending) {
    return (
      <CodeStep
        purpose="sign-up"
        pending={pending}
        onCode={(code) => signUp(pending, code, pending.country)}
        onBack={() => setPending(undefined)}
      />
    );
  }
  return (
    <Screen
      title={t('account.createAccount')}
      footer={
        <>
          {progress}
          <FailureNotice error={failure} />
          <Button label={t('account.sendCode')} isBusy={isBusy} onPress={submit} />
        </>
      }
    >
      <Card className="gap-3">
        <FormField control={control} name="email" label={t('account.email')} {...INPUT_KINDS.email} />
        <NewPasswordField control={control} name="password" label={t('account.password')} />
        <ConsentFields control={control} />
      </Card>
    </Screen>
  );
}
