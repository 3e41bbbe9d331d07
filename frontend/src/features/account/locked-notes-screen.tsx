import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { goBack, Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { showToast } from '@/components/toast';
import { useProfile } from '@/store/session';
import { Intro } from './intro';
import { gatherKeys } from './member-keys';
import { UnlockForm } from './unlock-form';
import { useKeyStatus } from './use-key-status';

/** For a code or a password that turns up after the member went on with a new key. */
export function LockedNotesScreen() {
  const { t } = useTranslation();
  const { email } = useProfile();
  async function open(opener: Uint8Array) {
    const hasOpened = await gatherKeys(opener);
    if (hasOpened) showToast(t('recovery.locked.opened'));
    return hasOpened;
  }

  return (
    <Screen title={t('recovery.locked.title')}>
      <Loaded query={useKeyStatus()}>
        {({ hasLockedKeys }) =>
          hasLockedKeys ? (
            <>
              <Intro icon="lock-closed-outline" text={t('recovery.locked.intro')} />
              <UnlockForm email={email} open={open} />
            </>
          ) : (
            <EmptyState
              icon="lock-open-outline"
              title={t('recovery.locked.none')}
              detail={t('recovery.locked.noneDetail')}
            >
              <Button label={t('common.done')} onPress={goBack} className="min-w-40" />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
