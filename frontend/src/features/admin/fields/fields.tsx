import type { ComponentType } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from '@/components/toggles';
import {
  ChoiceField,
  ChoicesField,
  ConfirmationField,
  CountriesField,
  OneCountryField,
  SwitchField,
} from './chosen-fields';
import type { FieldSpec, SpecProps } from './field-spec';
import { RowsEditor } from './rows-editor';
import { TranslatableField } from './translatable-field';
import { LinesField, NumberField, ParagraphField, TextField } from './typed-fields';
import { useField } from './use-field';

function OptionalGroup({ spec, label, control, name }: SpecProps<'optionalGroup'>) {
  const { value, onChange } = useField({ control, name });
  return (
    <View className="gap-2">
      <Switch
        label={label}
        isOn={Boolean(value)}
        onChange={(isOn) => onChange(isOn ? { ...spec.blank } : null)}
      />
      {value && <Fields specs={spec.fields} control={control} within={name} />}
    </View>
  );
}

function Rows(props: SpecProps<'rows'>) {
  return (
    <RowsEditor {...props}>
      {(path) => <Fields specs={props.spec.fields} control={props.control} within={path} />}
    </RowsEditor>
  );
}

const CONTROLS: { [Type in FieldSpec['type']]: ComponentType<SpecProps<Type>> } = {
  text: TextField,
  paragraph: ParagraphField,
  number: NumberField,
  lines: LinesField,
  translatable: TranslatableField,
  choice: ChoiceField,
  choices: ChoicesField,
  country: OneCountryField,
  countries: CountriesField,
  switch: SwitchField,
  confirmation: ConfirmationField,
  optionalGroup: OptionalGroup,
  rows: Rows,
};

/** These share a line at a desk. */
const SHORT: FieldSpec['type'][] = ['text', 'number', 'country'];

export function Fields({
  specs,
  control,
  within,
}: {
  specs: FieldSpec[];
  control: Control;
  within?: string;
}) {
  const { t } = useTranslation();
  return (
    <View className="gap-4 md:flex-row md:flex-wrap">
      {specs.map((spec) => {
        const Field = CONTROLS[spec.type] as ComponentType<SpecProps>;
        const label = t(`admin.fields.${spec.name}`);
        const path = 'isWholeRow' in spec ? [within] : [within, spec.name];
        return (
          <View key={spec.name} className={SHORT.includes(spec.type) ? 'md:grow md:basis-1/4' : 'md:w-full'}>
            <Field
              spec={spec}
              control={control}
              name={path.filter(Boolean).join('.')}
              label={'isOptional' in spec ? t('admin.optional', { label }) : label}
            />
          </View>
        );
      })}
    </View>
  );
}
