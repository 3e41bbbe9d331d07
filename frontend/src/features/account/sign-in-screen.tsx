import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { Pool } from '@/components/pool';
import { Screen } from '@/components/screen';
import { changeSettings } from '@/store/settings';
import { INPUT_KINDS } from './input-kinds';
import { signIn } from './sign-in';
import { usePasswordKeys } from './use-password-keys';

export function SignInScreen() {
  const { t } = useTranslation();
  const { derive, progress } = usePasswordKeys();
  const { control, submit, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.signInForm,
    initial: { email: '', password: '' },
    onSubmit: async ({ email, password }) => signIn(email, await derive(email, password)),
  });

  return (
    <Screen title={t('account.signIn')} onBack={() => void changeSettings({ hasAcceptedDisclaimer: false })}>
      <Pool size={96} />
      <Card className="gap-4">
        <FormField control={control} name="email" label={t('account.email')} {...INPUT_KINDS.email} />
        <FormField
          control={control}
          name="password"
          label={t('account.password')}
          onSubmitEditing={submit}
          {...INPUT_KINDS.password}
        />
        {progress}
        <FailureNotice error={failure} />
        <Button label={t('account.signIn')} isBusy={isBusy} onPress={submit} />
      </Card>
      <Button look="quiet" label={t('account.createAccount')} onPress={() => router.push('/sign-up')} />
    </Screen>
  );
}
