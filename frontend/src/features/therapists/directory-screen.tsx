import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/chip';
import { CountrySheet } from '@/components/country-picker';
import { EndlessList } from '@/components/endless-list';
import { HelpNow } from '@/components/help-now';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useProfile } from '@/store/session';
import { FilterBar } from './filter-bar';
import { TherapistCard } from './therapist-card';
import { useDirectory, type Filters } from './use-directory';

const FILTER_NAMES = ['specialty', 'modality', 'language', 'country'] as const;

function NobodyFound({ filters, onChange }: { filters: Filters; onChange(changes: Filters): void }) {
  const { t } = useTranslation();
  const inUse = FILTER_NAMES.filter((name) => filters[name]);
  return (
    <EmptyState
      icon="heart-outline"
      title={t(inUse.length > 0 ? 'therapists.empty.title' : 'therapists.empty.none')}
      detail={t(inUse.length > 0 ? 'therapists.empty.detail' : 'therapists.empty.noneDetail')}
    >
      <View className="max-w-full flex-row flex-wrap justify-center gap-2">
        {inUse.map((name) => (
          <Chip
            key={name}
            label={t(`therapists.filters.${name}.any`)}
            onPress={() => onChange({ [name]: undefined })}
          />
        ))}
      </View>
      <Text variant="small" tone="muted" className="pt-2 text-center">
        {t('therapists.empty.help')}
      </Text>
      <HelpNow />
    </EmptyState>
  );
}

export function DirectoryScreen() {
  const { t } = useTranslation();
  const { country, language } = useProfile();
  const [filters, setFilters] = useState<Filters>({ country, language });
  const change = (changes: Filters) => setFilters({ ...filters, ...changes });
  const directory = useDirectory(filters);
  const [isPickingCountry, setIsPickingCountry] = useState(false);

  const header = (
    <>
      <FilterBar filters={filters} onChange={change} onOtherCountry={() => setIsPickingCountry(true)} />
      <Text variant="small" tone="muted">
        {t('therapists.intro')}
      </Text>
    </>
  );
  return (
    <Screen title={t('therapists.title')} scrolls={false}>
      <EndlessList
        query={directory}
        header={header}
        empty={<NobodyFound filters={filters} onChange={change} />}
      >
        {(therapist) => <TherapistCard therapist={therapist} />}
      </EndlessList>
      {/* Outside the list, because in a browser a list inside another does not scroll. */}
      {isPickingCountry && (
        <CountrySheet
          value={filters.country ?? null}
          onChange={(country) => change({ country })}
          onClose={() => setIsPickingCountry(false)}
        />
      )}
    </Screen>
  );
}
