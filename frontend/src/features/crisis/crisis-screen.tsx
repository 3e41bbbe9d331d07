import { linesFor } from '@remanso/core/hotlines';
import { STARTER_HOTLINES } from '@remanso/core/starter/hotlines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import { CountrySheet } from '@/components/country-picker';
import { Notice } from '@/components/notice';
import { goBack, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useCountryNames } from '@/i18n/countries';
import { useSettings } from '@/store/settings';
import { HotlineCard } from './hotline-card';

/** The hotlines with no need for navigation, an account or any provider: for the error screen and the lock gate. */
export function StandaloneCrisis({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const names = useCountryNames();
  const [country, setCountry] = useState(useSettings().country);
  const [isChoosing, setIsChoosing] = useState(false);
  const lines = linesFor(STARTER_HOTLINES, country);
  return (
    <Screen
      title={t('common.helpNow')}
      onBack={onClose}
      help={
        <Chip
          icon="globe-outline"
          label={names[country ?? ''] ?? t('common.country.choose')}
          onPress={() => setIsChoosing(true)}
        />
      }
    >
      <Text tone="soft">{t('crisis.notAlone')}</Text>
      {lines.map((line) => (
        <HotlineCard key={line.id} line={line} />
      ))}
      {lines.length === 0 && <Notice message={t('crisis.noLines')} />}
      {isChoosing && (
        <CountrySheet
          offersHelp={false}
          value={country}
          onChange={setCountry}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}

export const CrisisScreen = () => <StandaloneCrisis onClose={goBack} />;
