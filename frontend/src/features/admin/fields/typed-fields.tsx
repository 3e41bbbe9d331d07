import { differs } from '@remanso/core/differences';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/field';
import { FormField } from '@/components/form';
import type { SpecProps } from './field-spec';
import { readNumber } from './read-number';
import { useField } from './use-field';

const KEYS = {
  link: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} as const;

interface ReadFieldProps extends Omit<SpecProps, 'spec'>, FieldProps {
  /** Turns what was typed into the form's value. */
  read(typed: string): unknown;
}

/** Shows exactly what was typed, for as long as that still stands for the form's value. */
function ReadField({ control, name, read, ...field }: ReadFieldProps) {
  const { ref, value, onChange, error } = useField({ control, name });
  const [typed, setTyped] = useState('');
  const type = (text: string) => {
    setTyped(text);
    onChange(read(text));
  };
  const shown = differs(read(typed), value) ? [value].flat().join('\n') : typed;
  return <Field ref={ref} value={shown} onChangeText={type} error={error} {...field} />;
}

export function TextField({ spec: { keys, example, isOptional }, ...field }: SpecProps<'text'>) {
  const read = (typed: string) => (isOptional && !typed.trim() ? null : typed);
  return <ReadField read={read} placeholder={example} {...(keys && KEYS[keys])} {...field} />;
}

export function ParagraphField({ spec, ...field }: SpecProps<'paragraph'>) {
  return <FormField multiline limit={spec.limit} {...field} />;
}

export function NumberField({ spec: { range }, label, ...field }: SpecProps<'number'>) {
  const { t } = useTranslation();
  return (
    <ReadField
      read={readNumber}
      label={range ? `${label} · ${t('admin.range', { least: range[0], most: range[1] })}` : label}
      inputMode={range ? 'numeric' : 'decimal'}
      {...field}
    />
  );
}

const readLines = (typed: string) => typed.split('\n').filter((line) => line.trim());

export function LinesField({ control, name, label }: SpecProps<'lines'>) {
  return (
    <ReadField
      multiline
      read={readLines}
      autoCapitalize="none"
      autoCorrect={false}
      control={control}
      name={name}
      label={label}
    />
  );
}
