import { ACCOUNT_LIMITS } from '@remanso/core/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CountryField } from '@/components/country-picker';
import { FormCheckbox, FormField, useBoundField, useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useSettings } from '@/store/settings';
import { CodeStep, type PendingSignUp } from './code-step';
import { INPUT_KINDS } from './input-kinds';
import { requestSignUpCode } from './sign-in';
import { usePasswordKeys } from './use-password-keys';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { derive, progress } = usePasswordKeys();
  const [pending, setPending] = useState<PendingSignUp>();
  const { control, submit, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.signUpForm,
    initial: {
      email: '',
      password: '',
      country: useSettings().country ?? '',
      isAdult: false,
      consents: false,
    },
    async onSubmit({ email, password, country }) {
      const { challengeId } = await requestSignUpCode(email);
      setPending({ email, country, challengeId, keys: await derive(email, password) });
    },
  });
  const { value, onChange, error } = useBoundField({ control, name: 'country' });

  if (pending) return <CodeStep pending={pending} onChange={setPending} />;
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
        <FormField
          control={control}
          name="password"
          label={t('account.password')}
          hint={t('account.passwordHint', { min: ACCOUNT_LIMITS.passwordMin })}
          {...INPUT_KINDS.newPassword}
        />
        <CountryField value={value} onChange={onChange} error={error} />
        <FormCheckbox control={control} name="isAdult" label={t('account.isAdult')} />
        <FormCheckbox control={control} name="consents" label={t('account.consents')} />
      </Card>
    </Screen>
  );
}
