import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Notice } from '@/components/notice';

/** Why nothing can be sent today, and what is still there. */
export function ClosedNotice({ reason }: { reason: 'limit' | 'off' }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Notice icon="moon-outline" message={t(`companion.${reason}`)} />
      </View>
      <IconButton
        look="quiet"
        icon="leaf-outline"
        label={t('companion.toExercises')}
        onPress={() => router.navigate('/exercises')}
      />
    </View>
  );
}
