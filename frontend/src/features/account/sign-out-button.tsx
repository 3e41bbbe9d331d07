import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FailureNotice, Notice } from '@/components/notice';
import { ConfirmSheet } from '@/components/sheet';
import { Checkbox } from '@/components/toggles';
import { RecoveryCodePanel } from './recovery-code-panel';
import { signOut, weighSignOut, type Stakes } from './sign-out';

function SignOutSheet({ unsent, wayBack, unsavedKey, onClose }: Stakes & { onClose(): void }) {
  const { t } = useTranslation();
  const [hasSaved, setHasSaved] = useState(false);
  const leave = useMutation({ mutationFn: () => signOut(hasSaved ? unsavedKey : undefined) });
  const losesKey = wayBack === 'none' || (wayBack === 'code' && unsavedKey !== undefined && !hasSaved);
  const loses = losesKey || unsent > 0;
  return (
    <ConfirmSheet
      title={t('account.signOut.title')}
      message={t(`account.signOut.wayBack.${wayBack}`)}
      confirmLabel={t(loses ? 'account.signOut.anyway' : 'account.signOut.action')}
      deletes={loses}
      isBusy={leave.isPending}
      onConfirm={() => leave.mutate()}
      onClose={onClose}
    >
      {unsent > 0 && (
        <Notice
          tone="caution"
          icon="warning-outline"
          message={t('account.signOut.unsent', { count: unsent })}
        />
      )}
      {unsavedKey && (
        <>
          <RecoveryCodePanel dataKey={unsavedKey} />
          <Checkbox label={t('recovery.saved')} isOn={hasSaved} onChange={setHasSaved} />
        </>
      )}
      <FailureNotice error={leave.error} />
    </ConfirmSheet>
  );
}

export function SignOutButton() {
  const { t } = useTranslation();
  const check = useMutation({ mutationFn: weighSignOut });
  return (
    <>
      <FailureNotice error={check.error} />
      <Button
        look="quiet"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        isBusy={check.isPending}
        onPress={() => check.mutate()}
      />
      {check.data && <SignOutSheet {...check.data} onClose={check.reset} />}
    </>
  );
}
