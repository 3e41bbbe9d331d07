import { useState } from 'react';
import { localDateOf, localTimeOf } from '@/lib/dates';
import type { DateTimeFieldProps } from './date-time-field';
import { Labelled } from './field';
import { useFontClass } from './text';

/** The phone's picker draws nothing in a browser, which has one of its own. */
export function DateTimeField({ label, mode, value, onChange, latest, error }: DateTimeFieldProps) {
  const spell = (moment: Date) =>
    mode === 'time' ? localTimeOf(moment) : `${localDateOf(moment)}T${localTimeOf(moment)}`;
  // While the field has focus it shows what was typed, which may be half a date.
  const [typed, setTyped] = useState<string>();
  const read = (typed: string) => {
    setTyped(typed);
    const moment = new Date(mode === 'time' ? `${localDateOf(value)}T${typed}` : typed);
    if (!Number.isNaN(moment.getTime())) onChange(moment);
  };
  return (
    <Labelled label={label} error={error}>
      <input
        aria-label={label}
        aria-invalid={Boolean(error)}
        type={mode === 'time' ? 'time' : 'datetime-local'}
        value={typed ?? spell(value)}
        onBlur={() => setTyped(undefined)}
        max={latest && spell(latest)}
        onChange={(event) => read(event.target.value)}
        className={`min-h-12 w-full min-w-0 rounded-control border border-line-input bg-raised-1 px-4 text-body text-ink [color-scheme:dark] ${useFontClass('regular')}`}
      />
    </Labelled>
  );
}
