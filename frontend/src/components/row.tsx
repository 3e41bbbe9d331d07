import { View } from 'react-native';
import { CARD } from './card';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowProps {
  icon: IconName;
  title: string;
  eyebrow?: string;
  detail?: string;
  onPress(): void;
  /** Shown under the text, such as a badge. */
  children?: React.ReactNode;
}

/** A card that leads somewhere. */
export function Row({ icon, title, eyebrow, detail, onPress, children }: RowProps) {
  return (
    <Touchable onPress={onPress} className={`${CARD} flex-row items-center gap-3`}>
      <IconTile name={icon} />
      <View className="flex-1">
        {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
