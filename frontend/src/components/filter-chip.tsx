import { useState } from 'react';
import { Chip, ChipChoice, type ChipProps, type ChoiceProps } from './chip';
import { Sheet } from './sheet';

interface FilterChipProps<Value> extends ChoiceProps<Value>, Pick<ChipProps, 'icon' | 'isOn'> {
  value: Value;
  /** The chip's words, where they are not the chosen option's. */
  shown?: string;
}

/** A chip that opens a sheet of options. */
export function FilterChip<Value extends string | null>({
  icon,
  isOn,
  shown,
  onChange,
  ...choice
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.labelOf(choice.value);
  const choose = (option: Value) => {
    setIsOpen(false);
    onChange(option);
  };
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        aria-label={`${choice.label}: ${chosen}`}
        icon={icon}
        label={shown ?? chosen}
        isOn={isOn}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={choice.label} onClose={() => setIsOpen(false)}>
          <ChipChoice {...choice} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
