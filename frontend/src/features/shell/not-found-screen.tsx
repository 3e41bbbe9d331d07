import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { goHome, Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="compass-outline" title={t('shell.notFound.title')}>
        <Button label={t('shell.notFound.home')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
