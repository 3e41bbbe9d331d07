import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { goBack, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { CrisisCard } from '@/features/crisis/crisis-card';
import { useShowsRisk } from '@/lib/use-shows-risk';

const TYPING_PAUSE_MS = 800;

function HelpOffer() {
  const { t } = useTranslation();
  return (
    <>
      <CrisisCard quiet />
      <Text variant="small" tone="muted">
        {t('journal.help.private')}
      </Text>
    </>
  );
}

/** Once offered, help stays for as long as the form is open, so that it does not come and go with each word. */
export function HelpWhileWriting({ note }: { note: string }) {
  const showsRisk = useShowsRisk(note, TYPING_PAUSE_MS);
  const [isOffered, setIsOffered] = useState(false);
  if (showsRisk && !isOffered) setIsOffered(true);
  return isOffered ? <HelpOffer /> : null;
}

/** For a member who saved before the offer appeared, or with the keyboard over it. */
export function HelpAfterSaving() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('journal.help.title')}
      footer={<Button look="quiet" label={t('common.done')} onPress={goBack} />}
    >
      <Text tone="soft">{t('journal.help.afterSaving')}</Text>
      <HelpOffer />
    </Screen>
  );
}
