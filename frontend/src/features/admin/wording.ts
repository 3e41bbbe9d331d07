import type { FieldValue } from '@remanso/core/differences';
import type { Language } from '@remanso/core/languages';
import type { ParseKeys, TFunction } from 'i18next';
import type { Catalogue } from '@/i18n/catalogue';
import { formatLocal } from '@/lib/dates';

export type FieldName = keyof Catalogue['admin']['fields'];
export type RowsName = keyof Catalogue['admin']['rows'];

/** Where the catalogue names the choices of each field that has some. */
const CHOICE_NAMES: Partial<Record<string, string>> = {
  allergens: 'diet.allergens',
  bodyArea: 'biodecoding.areas',
  category: 'exercises.categories',
  channel: 'admin.channels',
  countries: 'countries',
  country: 'countries',
  language: 'crisis.languages',
  languages: 'crisis.languages',
  modality: 'therapists.modalities',
  period: 'diet.periods',
  role: 'admin.roles',
  slot: 'diet.slots',
  specialties: 'therapists.specialties',
  tone: 'admin.tones',
} satisfies Partial<Record<FieldName, string>>;

export function wordChoice(t: TFunction, field: string, choice: string): string {
  const names = CHOICE_NAMES[field];
  return names ? t(`${names}.${choice}`, { defaultValue: choice }) : choice;
}

export function wordValue(t: TFunction, language: Language, path: string, value: NonNullable<FieldValue>) {
  const field = path.split('.').at(-1) ?? '';
  if (typeof value === 'boolean') return t(value ? 'admin.yes' : 'admin.no');
  if (field === 'confirmedOn') return formatLocal(language, 'date', String(value));
  return [value]
    .flat()
    .map((one) => wordChoice(t, field, String(one)))
    .join(' · ');
}

/** `days.2.meals.0.name.es` reads "Day 3 › Meal 1 › Name › Spanish". */
export const wordPath = (t: TFunction, path: string) =>
  Array.from(path.matchAll(/([a-z]+)(?:\.(\d+))?/gi), ([, name, index]) =>
    index
      ? t(`admin.rows.${name as RowsName}.one`, { number: Number(index) + 1 })
      : t([`admin.fields.${name}`, `crisis.languages.${name}`] as ParseKeys[]),
  ).join(' › ');
