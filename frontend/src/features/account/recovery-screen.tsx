import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FailureNotice, Notice } from '@/components/notice';
import { goBack, Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { showToast } from '@/components/toast';
import { confirmOwner } from '@/features/lock/lock';
import { keyBehindCode, markCodeSaved } from '@/lib/vault/held-keys';
import type { DataKey } from '@/lib/vault/vault';
import { currentMember, useProfile, useSession } from '@/store/session';
import { ConfirmIdentitySheet } from './confirm-identity-sheet';
import { Intro } from './intro';
import { RecoveryCodePanel } from './recovery-code-panel';
import { useKeyStatus } from './use-key-status';

function UnsavedCode({ dataKey }: { dataKey: DataKey }) {
  const { t } = useTranslation();
  const confirm = useMutation({
    async mutationFn() {
      const { userId, sync } = currentMember();
      await markCodeSaved(userId, dataKey.keyId);
      sync.soon();
      showToast(t('recovery.thanks'));
      goBack();
    },
  });
  return (
    <>
      <RecoveryCodePanel dataKey={dataKey} />
      <FailureNotice error={confirm.error} />
      <Button label={t('recovery.saved')} isBusy={confirm.isPending} onPress={() => confirm.mutate()} />
    </>
  );
}

/** Shown again only after an unlock or, where the device has none, a fresh sign-in. */
function SavedCode({ dataKey }: { dataKey: DataKey }) {
  const { t } = useTranslation();
  const [hasSignedIn, setHasSignedIn] = useState(false);
  const unlock = useMutation({ mutationFn: () => confirmOwner() });
  if (hasSignedIn || unlock.data === 'passed') return <RecoveryCodePanel dataKey={dataKey} />;
  return (
    <>
      <FailureNotice error={unlock.error} />
      <Button
        icon="eye-outline"
        label={t('recovery.show')}
        isBusy={unlock.isPending}
        onPress={() => unlock.mutate()}
      />
      {unlock.data === 'unavailable' && (
        <ConfirmIdentitySheet onConfirmed={() => setHasSignedIn(true)} onClose={unlock.reset} />
      )}
    </>
  );
}

export function RecoveryScreen() {
  const { t } = useTranslation();
  const hasPassword = useProfile().email !== null;
  const vault = useSession(({ member }) => member?.vault);
  return (
    <Screen title={t('recovery.title')}>
      <Intro
        icon="key-outline"
        text={t(hasPassword ? 'recovery.whyWithPassword' : 'recovery.whyWithoutPassword')}
      />
      <Loaded query={useKeyStatus()}>
        {(status) => {
          const dataKey = keyBehindCode(vault?.keys ?? [], status);
          const Code = status.savedIds.length > 0 ? SavedCode : UnsavedCode;
          return dataKey && <Code dataKey={dataKey} />;
        }}
      </Loaded>
      <Notice icon="shield-checkmark-outline" message={t('recovery.where')} />
    </Screen>
  );
}
