import type { MailedCode } from '@remanso/core/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import { useSession } from '@/store/session';
import { CodeStep, type PendingLogin } from './code-step';
import { INPUT_KINDS } from './input-kinds';
import { Intro } from './intro';
import { changePassword } from './member-keys';
import { NewPasswordField } from './new-password-field';
import { requestCode, resetPassword } from './sign-in';
import { usePasswordKeys } from './use-password-keys';

/** From Sign-in, and from Settings for a member who is signed in but has forgotten their password. */
export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const ownEmail = useSession(({ member, profile }) => member && profile?.email);
  const { derive, progress } = usePasswordKeys();
  const [pending, setPending] = useState<PendingLogin>();
  const { control, submit, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.resetForm,
    initial: { email: ownEmail ?? '', password: '' },
    async onSubmit({ email, password }) {
      const { challengeId } = await requestCode('reset-password', email);
      setPending({ email, challengeId, password: await derive(email, password) });
    },
  });

  if (pending) {
    const finish = async (code: MailedCode) => {
      if (!ownEmail) return resetPassword(pending, code);
      await changePassword(code, pending.password);
      showToast(t('account.change.done'));
      router.dismissTo('/settings');
    };
    return (
      <CodeStep
        purpose="reset-password"
        pending={pending}
        onCode={finish}
        onBack={() => setPending(undefined)}
      />
    );
  }
  return (
    <Screen title={t('account.reset.title')}>
      <Intro icon="mail-outline" text={t('account.reset.intro')} />
      <Card className="gap-3">
        <FormField
          control={control}
          name="email"
          label={t('account.email')}
          readOnly={Boolean(ownEmail)}
          {...INPUT_KINDS.email}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t('account.newPassword')}
          onSubmitEditing={submit}
        />
        {progress}
        <FailureNotice error={failure} />
        <Button label={t('account.sendCode')} isBusy={isBusy} onPress={submit} />
      </Card>
      <Notice
        icon="key-outline"
        message={t(ownEmail ? 'account.reset.keyIsHere' : 'account.reset.keyMayBeNeeded')}
      />
    </Screen>
  );
}
