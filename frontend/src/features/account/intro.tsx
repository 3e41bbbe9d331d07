import { View } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';

export function IconTile({ name }: { name: IconName }) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-control bg-raised-3">
      <Icon name={name} size={22} tone="accent" />
    </View>
  );
}

/** The few words that open an account screen. */
export function Intro({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-3 pb-1">
      <IconTile name={icon} />
      <Text tone="soft" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
