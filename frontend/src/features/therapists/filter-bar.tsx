import { MEETING_WAYS, SPECIALTIES, SPOKEN_LANGUAGES } from '@remanso/core/therapists';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChip } from '@/components/filter-chip';
import { afterSheetCloses } from '@/components/sheet';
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
  const label = t(`therapists.filters.${name}.label`);
  return (
    <FilterChip<Value | null>
      icon="chevron-down"
      label={label}
      shown={value ? undefined : label}
      isOn={value !== undefined}
      options={[null, ...options]}
      labelOf={(option) => (option ? labelOf(option) : t(`therapists.filters.${name}.any`))}
      value={value ?? null}
      onChange={(option) => onChange(option ?? undefined)}
    />
  );
}

const ELSEWHERE = 'elsewhere';

interface FilterBarProps {
  filters: Filters;
  onChange(changes: Filters): void;
  onOtherCountry(): void;
}

export function FilterBar({ filters, onChange, onOtherCountry }: FilterBarProps) {
  const { t } = useTranslation();
  const names = useCountryNames();
  const home = useProfile().country;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Filter
        name="country"
        options={[...new Set([home, filters.country ?? home]), ELSEWHERE]}
        labelOf={(country) =>
          country === ELSEWHERE ? t('therapists.elsewhere') : (names[country] ?? country)
        }
        value={filters.country}
        onChange={(country) =>
          country === ELSEWHERE ? afterSheetCloses(onOtherCountry) : onChange({ country })
        }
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
    </View>
  );
}
