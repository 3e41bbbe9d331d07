import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';

const POINTS = [
  ['what', 'sparkles-outline'],
  ['where', 'server-outline'],
  ['kept', 'lock-closed-outline'],
] as const;

export function ConsentSheet({ onAnswer }: { onAnswer(hasConsented: boolean): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('companion.consent.title')} onClose={() => onAnswer(false)}>
      {POINTS.map(([point, icon]) => (
        <View key={point} className="flex-row gap-3">
          <Icon name={icon} tone="accent" />
          <Text variant="small" tone="soft" className="flex-1">
            {t(`companion.consent.${point}`)}
          </Text>
        </View>
      ))}
      <Button label={t('companion.consent.agree')} onPress={() => onAnswer(true)} className="mt-1" />
      <Button look="quiet" label={t('companion.consent.decline')} onPress={() => onAnswer(false)} />
    </Sheet>
  );
}
