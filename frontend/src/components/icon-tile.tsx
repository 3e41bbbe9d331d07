import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import type { Tone } from './text';

export function IconTile({ name, tone }: { name: IconName; tone?: Tone }) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-control bg-raised-3">
      <Icon name={name} size={22} tone={tone} />
    </View>
  );
}
