import { View } from 'react-native';
import { FieldError } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Checkbox({ label, isOn, onChange, error }: ToggleProps & { error?: string }) {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isOn}
        onPress={() => onChange(!isOn)}
        className="min-h-11 flex-row items-center gap-3 py-1"
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-md border-2 ${isOn ? 'border-bubble bg-action' : 'border-line-input'}`}
        >
          {isOn && <Icon name="checkmark" size={16} tone="white" />}
        </View>
        <Text className="flex-1">{label}</Text>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

export function Switch({
  label,
  detail,
  isOn,
  onChange,
  disabled,
}: ToggleProps & { detail?: string; disabled?: boolean }) {
  return (
    <View>
      <Touchable
        role="switch"
        aria-checked={isOn}
        disabled={disabled}
        onPress={() => onChange(!isOn)}
        className="min-h-11 flex-row items-center gap-3"
      >
        <Text variant="strong" className="flex-1">
          {label}
        </Text>
        <View
          className={`h-8 w-14 justify-center rounded-full border border-line-input px-1 ${isOn ? 'items-end bg-action' : 'items-start bg-raised-3'}`}
        >
          <View className="h-6 w-6 rounded-full bg-ink" />
        </View>
      </Touchable>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
