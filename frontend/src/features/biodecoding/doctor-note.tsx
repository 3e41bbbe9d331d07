import type { BodyArea } from '@remanso/core/content';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

/** Part of the screen rather than of each entry, so that no edit to the content can leave it out. */
export function DoctorNote({ area }: { area: BodyArea }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-card bg-raised-2 p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="medkit-outline" tone="caution" />
        <Text variant="strong" tone="caution" className="flex-1">
          {t('biodecoding.doctor.title')}
        </Text>
      </View>
      <Text variant="small" tone="soft">
        {t('biodecoding.doctor.detail')}
      </Text>
      <Text variant="label">{t(`biodecoding.urgent.${area}`)}</Text>
    </View>
  );
}
