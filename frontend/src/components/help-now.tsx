import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export const openCrisis = () => router.navigate('/crisis');

export function HelpNow({ onPress = openCrisis }: { onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} className="min-h-11 flex-row items-center gap-2 rounded-full bg-help px-4">
      <Icon name="call" size={16} tone="white" />
      <Text variant="label" tone="white">
        {t('common.helpNow')}
      </Text>
    </Touchable>
  );
}
