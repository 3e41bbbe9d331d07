import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useProfile } from '@/store/session';

export function MoreScreen() {
  const { t } = useTranslation();
  const { alias } = useProfile();
  return (
    <Screen title={t('shell.tabs.more')}>
      <Card>
        <Text variant="eyebrow">{t('shell.alias.label')}</Text>
        <Text variant="title">{alias}</Text>
        <Text variant="small" tone="muted">
          {t('shell.alias.detail')}
        </Text>
      </Card>
      <Row
        icon="settings-outline"
        title={t('shell.settings.title')}
        detail={t('shell.settings.detail')}
        onPress={() => router.push('/settings')}
      />
      <Text variant="small" tone="muted" className="px-2 pt-2 text-center">
        {t('common.disclaimer')}
      </Text>
    </Screen>
  );
}
