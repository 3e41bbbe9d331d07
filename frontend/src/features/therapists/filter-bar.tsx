import { MEETING_WAYS, SPECIALTIES, SPOKEN_LANGUAGES } from '@remanso/core/therapists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipChoice } from '@/components/chip';
import { CountrySheet } from '@/components/country-picker';
import { Sheet } from '@/components/sheet';
import { useCountryNames } from '@/i18n/countries';
import { useProfile } from '@/store/session';
import type { Filters } from './use-directory';

interface FilterProps<Value> {
  name: keyof Filters;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function Filter<Value extends string>({ name, options, labelOf, value, onChange }: FilterProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`therapists.filters.${name}.label`);
  const word = (option?: Value | null) => (option ? labelOf(option) : t(`therapists.filters.${name}.any`));
  const choose = (option: Value | null) => {
    setIsOpen(false);
    onChange(option ?? undefined);
  };
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        aria-label={`${title}: ${word(value)}`}
        icon="chevron-down"
        label={value ? labelOf(value) : title}
        isOn={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ChipChoice<Value | null>
            label={title}
            options={[null, ...options]}
            labelOf={word}
            value={value ?? null}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}

const ELSEWHERE = 'elsewhere';

export function FilterBar({ filters, onChange }: { filters: Filters; onChange(changes: Filters): void }) {
  const { t } = useTranslation();
  const names = useCountryNames();
  const home = useProfile().country;
  const [isPickingCountry, setIsPickingCountry] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Filter
        name="country"
        options={[...new Set([home, filters.country ?? home]), ELSEWHERE]}
        labelOf={(country) =>
          country === ELSEWHERE ? t('therapists.elsewhere') : (names[country] ?? country)
        }
        value={filters.country}
        onChange={(country) => (country === ELSEWHERE ? setIsPickingCountry(true) : onChange({ country }))}
      />
      <Filter
        name="language"
        options={SPOKEN_LANGUAGES}
        labelOf={(language) => t(`crisis.languages.${language}`)}
        value={filters.language}
        onChange={(language) => onChange({ language })}
      />
      <Filter
        name="specialty"
        options={SPECIALTIES}
        labelOf={(specialty) => t(`therapists.specialties.${specialty}`)}
        value={filters.specialty}
        onChange={(specialty) => onChange({ specialty })}
      />
      <Filter
        name="modality"
        options={MEETING_WAYS}
        labelOf={(modality) => t(`therapists.modalities.${modality}`)}
        value={filters.modality}
        onChange={(modality) => onChange({ modality })}
      />
      {isPickingCountry && (
        <CountrySheet
          value={filters.country ?? null}
          onChange={(country) => onChange({ country })}
          onClose={() => setIsPickingCountry(false)}
        />
      )}
    </View>
  );
}
