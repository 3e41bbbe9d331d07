import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/sheet';
import { enterWith, enterWithNewKey, turnBack } from './enter';
import { Intro } from './intro';
import { UnlockForm } from './unlock-form';
import { useWaitingEntry } from './waiting-entry';

/** Between signing in and the app, on a device that can open none of the account's keys. */
export function OpenJournalScreen() {
  const { t } = useTranslation();
  const { entry } = useWaitingEntry();
  const [isAsking, setIsAsking] = useState(false);
  const goOn = useMutation({ mutationFn: enterWithNewKey });
  if (!entry) return null;

  return (
    <Screen title={t('recovery.entry.title')} onBack={() => turnBack(entry)}>
      <Intro icon="key-outline" text={t('recovery.entry.intro')} />
      <UnlockForm email={entry.signedIn.profile.email} open={(opener) => enterWith(entry, opener)} />
      <Button look="quiet" label={t('recovery.entry.without')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('recovery.entry.newKeyTitle')}
          message={t('recovery.entry.newKeyEffect')}
          confirmLabel={t('recovery.entry.newKey')}
          isBusy={goOn.isPending}
          onConfirm={() => goOn.mutate(entry)}
          onClose={() => setIsAsking(false)}
        >
          <FailureNotice error={goOn.error} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
