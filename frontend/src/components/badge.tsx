import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';

export function Badge({ label, icon, tone = 'soft' }: { label: string; icon?: IconName; tone?: Tone }) {
  return (
    <View className="max-w-full flex-row items-center gap-1 self-start rounded-full bg-raised-3 px-2 py-1">
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="tiny" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
