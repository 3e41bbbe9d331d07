import { View } from 'react-native';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';

/** The few words that open an account screen. */
export function Intro({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-3 pb-1">
      <IconTile name={icon} tone="accent" />
      <Text tone="soft" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
