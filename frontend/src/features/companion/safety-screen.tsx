import { useTranslation } from 'react-i18next';
import { TopicCard } from '@/components/explanations';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';

const TOPICS = [
  ['noticing', 'eye-outline'],
  ['responding', 'call-outline'],
  ['nobody', 'notifications-off-outline'],
  ['limits', 'hand-left-outline'],
  ['recorded', 'lock-closed-outline'],
] as const;

/** How the companion handles risk, in plain words. */
export function SafetyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('companion.safety.title')}>
      <Text tone="soft">{t('companion.consent.what')}</Text>
      {TOPICS.map(([topic, icon]) => (
        <TopicCard key={topic} icon={icon} title={t(`companion.safety.${topic}.title`)}>
          {topic === 'recorded' && <Text tone="soft">{t('companion.consent.where')}</Text>}
          <Text tone="soft">{t(`companion.safety.${topic}.text`)}</Text>
        </TopicCard>
      ))}
      <Text variant="small" tone="muted">
        {t('common.disclaimer')}
      </Text>
    </Screen>
  );
}
