import { Labelled } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps {
  label: string;
  shown: string;
  error?: string;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function SelectField({ label, shown, error, onPress }: SelectFieldProps) {
  return (
    <Labelled label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-2 rounded-control border border-line-input bg-raised-1 px-4 py-2"
      >
        <Text className="flex-1">{shown}</Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </Labelled>
  );
}
