import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, Screen } from '@/components/screen';
import { Loading } from '@/components/states';
import { services } from '@/lib/services';

/**
 * Where a provider's answer lands: in the web app's pop-up, and on Android, whose router also sees the link.
 * The screen that asked is still waiting for it, so this one only steps aside.
 */
export function ProviderReturnScreen() {
  const { t } = useTranslation();
  useEffect(() => {
    services().identity.handBack();
    goBack();
  }, []);
  return (
    <Screen title={t('common.appName')}>
      <Loading />
    </Screen>
  );
}
