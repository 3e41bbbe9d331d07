import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FailureNotice } from '@/components/notice';
import { ConfirmSheet } from '@/components/sheet';
import { api } from '@/lib/api/client';
import { clearDevice } from '@/lib/session/lifecycle';
import { currentMember } from '@/store/session';

/** Tries to send the outbox, and resolves with how many changes would be lost. */
async function sendOutbox() {
  const { sync, records } = currentMember();
  await sync.now();
  return records.read(async ({ outbox, parked }) => (await outbox.count()) + (await parked.count()));
}

async function signOut() {
  const { userId } = currentMember();
  // Offline, the server's side of the session simply expires.
  await api.post('/auth/sign-out').catch(() => undefined);
  await clearDevice(userId);
}

export function SignOutButton() {
  const { t } = useTranslation();
  const check = useMutation({ mutationFn: sendOutbox });
  const leave = useMutation({ mutationFn: signOut });
  const unsent = check.data ?? 0;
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
      {check.isSuccess && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={unsent > 0 ? t('account.signOut.unsent', { count: unsent }) : t('account.signOut.allSent')}
          confirmLabel={t(unsent > 0 ? 'account.signOut.anyway' : 'account.signOut.action')}
          deletes={unsent > 0}
          isBusy={leave.isPending}
          onConfirm={() => leave.mutate()}
          onClose={check.reset}
        >
          <FailureNotice error={leave.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
