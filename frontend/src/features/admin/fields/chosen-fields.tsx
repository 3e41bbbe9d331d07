import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipChoice } from '@/components/chip';
import { CountryField, CountrySheet } from '@/components/country-picker';
import { Labelled } from '@/components/field';
import { Text } from '@/components/text';
import { Checkbox, Switch } from '@/components/toggles';
import { formatLocal, localDateOf } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { wordChoice } from '../wording';
import type { SpecProps } from './field-spec';
import { useField } from './use-field';

const without = (chosen: string[], option: string) => chosen.filter((other) => other !== option);

export function ChoiceField({ spec, label, ...bound }: SpecProps<'choice'>) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(bound);
  return (
    <Labelled role="group" aria-label={label} label={label} error={error}>
      <ChipChoice<string>
        label={label}
        options={spec.options}
        labelOf={(option) => wordChoice(t, spec.name, option)}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
}

export function ChoicesField({ spec, label, ...bound }: SpecProps<'choices'>) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(bound);
  const chosen: string[] = value;
  return (
    <Labelled role="group" aria-label={label} label={label} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {[...new Set([...spec.options, ...chosen])].map((option) => (
          <Chip
            key={option}
            label={wordChoice(t, spec.name, option)}
            isOn={chosen.includes(option)}
            onPress={() => onChange(chosen.includes(option) ? without(chosen, option) : [...chosen, option])}
          />
        ))}
      </View>
    </Labelled>
  );
}

export function OneCountryField(bound: SpecProps<'country'>) {
  const { value, onChange, error } = useField(bound);
  return <CountryField value={value} onChange={onChange} error={error} />;
}

export function CountriesField({ label, ...bound }: SpecProps<'countries'>) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(bound);
  const [isAdding, setIsAdding] = useState(false);
  const chosen: string[] = value;
  return (
    <Labelled role="group" aria-label={label} label={label} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {chosen.map((country) => (
          <Chip
            key={country}
            isOn
            icon="close"
            label={wordChoice(t, 'country', country)}
            onPress={() => onChange(without(chosen, country))}
          />
        ))}
        <Chip icon="add" label={t('admin.addCountry')} onPress={() => setIsAdding(true)} />
      </View>
      {isAdding && (
        <CountrySheet
          value={null}
          onChange={(country) => onChange([...without(chosen, country), country])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Labelled>
  );
}

export function SwitchField({ label, ...bound }: SpecProps<'switch'>) {
  const { value, onChange } = useField(bound);
  return <Switch label={label} isOn={value} onChange={onChange} />;
}

export function ConfirmationField({ label, ...bound }: SpecProps<'confirmation'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, onChange, error } = useField(bound);
  const today = localDateOf(new Date());
  const [earlier] = useState(value === today ? null : value);
  return (
    <Labelled role="group" aria-label={label} label={label} error={error}>
      <Text tone={value ? 'ink' : 'caution'}>
        {value
          ? t('admin.confirmation.on', { date: formatLocal(language, 'date', value) })
          : t('admin.confirmation.never')}
      </Text>
      <Checkbox
        label={t('admin.confirmation.today')}
        isOn={value === today}
        onChange={(isOn) => onChange(isOn ? today : earlier)}
      />
      <Text variant="small" tone="muted">
        {t('admin.confirmation.how')}
      </Text>
    </Labelled>
  );
}
