import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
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
        <Card key={topic} className="gap-2">
          <View className="flex-row items-center gap-2">
            <Icon name={icon} tone="accent" />
            <Text role="heading" aria-level={2} variant="strong" className="flex-1">
              {t(`companion.safety.${topic}.title`)}
            </Text>
          </View>
          {topic === 'recorded' && <Text tone="soft">{t('companion.consent.where')}</Text>}
          <Text tone="soft">{t(`companion.safety.${topic}.text`)}</Text>
        </Card>
      ))}
      <Text variant="small" tone="muted">
        {t('common.disclaimer')}
      </Text>
    </Screen>
  );
}
