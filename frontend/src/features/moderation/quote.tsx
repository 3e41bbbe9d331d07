import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';

/** Someone's words as context. Null stands for words that were deleted. */
export function Quote({ text, lines }: { text: string | null; lines?: number }) {
  const { t } = useTranslation();
  return (
    <View className="border-l-2 border-line-input pl-3">
      <Text variant="small" tone={text ? 'soft' : 'muted'} numberOfLines={lines}>
        {text ?? t('moderation.item.deletedText')}
      </Text>
    </View>
  );
}
