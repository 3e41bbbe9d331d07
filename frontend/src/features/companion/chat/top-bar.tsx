import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { openCrisis } from '@/components/help-now';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

export function TopBar({ onConversations, onOptions }: { onConversations(): void; onOptions(): void }) {
  const { t } = useTranslation();
  return (
    <View className="-mr-2 flex-row items-center pb-1">
      <Touchable
        onPress={openCrisis}
        className="mr-1 min-h-11 flex-1 justify-center rounded-control bg-raised-1 px-3 py-1"
      >
        <Text variant="tiny" tone="soft">
          {t('companion.banner')}
        </Text>
        <Text variant="tiny" className="underline">
          {t('companion.bannerLink')}
        </Text>
      </Touchable>
      <IconButton
        icon="chatbubbles-outline"
        label={t('companion.conversations.title')}
        onPress={onConversations}
      />
      <IconButton icon="options-outline" label={t('companion.options.title')} onPress={onOptions} />
    </View>
  );
}
