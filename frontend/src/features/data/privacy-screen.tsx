import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';

const TOPICS = [
  ['sealed', 'lock-closed-outline'],
  ['operator', 'eye-outline'],
  ['model', 'chatbubble-ellipses-outline'],
  ['community', 'people-outline'],
  ['leaving', 'exit-outline'],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('data.privacy.title')}>
      <Text tone="soft">{t('data.privacy.intro')}</Text>
      {TOPICS.map(([topic, icon]) => (
        <Card key={topic} className="gap-2">
          <View className="flex-row items-center gap-2">
            <Icon name={icon} tone="accent" />
            <Text role="heading" aria-level={2} variant="strong" className="flex-1">
              {t(`data.privacy.${topic}.title`)}
            </Text>
          </View>
          <Text tone="soft">{t(`data.privacy.${topic}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
