import { hasRole } from '@remanso/core/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useProfile } from '@/store/session';

const PLACES = [
  { name: 'exercises', icon: 'leaf-outline', role: 'member' },
  { name: 'therapists', icon: 'heart-outline', role: 'member' },
  { name: 'diet', icon: 'restaurant-outline', role: 'member' },
  { name: 'biodecoding', icon: 'body-outline', role: 'member' },
  { name: 'safety-plan', icon: 'shield-checkmark-outline', role: 'member' },
  { name: 'moderation', icon: 'flag-outline', role: 'moderator' },
  { name: 'admin', icon: 'create-outline', role: 'admin' },
  { name: 'settings', icon: 'settings-outline', role: 'member' },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const { alias, role } = useProfile();
  return (
    <Screen title={t('shell.tabs.more')}>
      <Card>
        <Text variant="eyebrow">{t('shell.alias.label')}</Text>
        <Text variant="title">{alias}</Text>
        <Text variant="small" tone="muted">
          {t('shell.alias.detail')}
        </Text>
      </Card>
      {PLACES.filter((place) => hasRole(role, place.role)).map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`shell.places.${name}.title`)}
          detail={t(`shell.places.${name}.detail`)}
          onPress={() => router.push(`/${name}`)}
        />
      ))}
      <Text variant="small" tone="muted" className="px-2 pt-2 text-center">
        {t('common.disclaimer')}
      </Text>
    </Screen>
  );
}
