import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { goBack, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useProfile } from '@/store/session';
import { INPUT_KINDS } from './input-kinds';
import { changePassword } from './member-keys';
import { NewPasswordField } from './new-password-field';
import { usePasswordKeys } from './use-password-keys';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const email = useProfile().email ?? '';
  const { derive, progress } = usePasswordKeys();
  const { control, submit, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.changePasswordForm,
    initial: { password: '', newPassword: '' },
    async onSubmit({ password, newPassword }) {
      const { credential, wrappingKey } = await derive(email, password);
      await changePassword({ credential }, await derive(email, newPassword), wrappingKey);
      showToast(t('account.change.done'));
      goBack();
    },
  });

  return (
    <Screen
      title={t('account.change.title')}
      footer={
        <>
          {progress}
          <FailureNotice error={failure} />
          <Button label={t('account.change.title')} isBusy={isBusy} onPress={submit} />
        </>
      }
    >
      <Text tone="soft">{t('account.change.intro')}</Text>
      <Card className="gap-3">
        {/* Tells a password manager which login to update. */}
        <Field label={t('account.email')} value={email} readOnly {...INPUT_KINDS.email} />
        <FormField
          control={control}
          name="password"
          label={t('account.change.current')}
          {...INPUT_KINDS.password}
        />
        <NewPasswordField
          control={control}
          name="newPassword"
          label={t('account.newPassword')}
          onSubmitEditing={submit}
        />
      </Card>
      <Button
        look="plain"
        label={t('account.reset.forgot')}
        onPress={() => router.push('/settings/reset-password')}
      />
    </Screen>
  );
}
