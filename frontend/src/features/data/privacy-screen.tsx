import { useTranslation } from 'react-i18next';
import { TopicCard } from '@/components/explanations';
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
        <TopicCard key={topic} icon={icon} title={t(`data.privacy.${topic}.title`)}>
          <Text tone="soft">{t(`data.privacy.${topic}.body`)}</Text>
        </TopicCard>
      ))}
    </Screen>
  );
}
