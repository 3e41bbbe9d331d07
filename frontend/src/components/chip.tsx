import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Given, the chip is a checkbox. Left out, it is a button. */
  isOn?: boolean;
}

export function Chip({ label, icon, isOn, className = '', ...props }: ChipProps) {
  const fill = isOn ? 'border-bubble bg-action' : 'border-transparent bg-raised-3';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1 ${fill} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={16} tone="ink" />}
      <Text variant="label" tone={isOn ? 'white' : 'ink'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value | undefined;
  onChange(value: Value): void;
  /** Keeps the chips on one line that scrolls sideways, for filters above a list. */
  scrolls?: boolean;
}

/** One of a few options. */
export function ChipChoice<Value extends string | number | null>({
  label,
  options,
  labelOf,
  value,
  onChange,
  scrolls,
}: ChoiceProps<Value>) {
  const chips = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-2 ${scrolls ? '' : 'flex-wrap'}`}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={labelOf(option)}
          isOn={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
