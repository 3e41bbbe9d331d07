import { groupByService, linesFor } from '@remanso/core/hotlines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { CountrySheet } from '@/components/country-picker';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useCountryNames } from '@/i18n/countries';
import { useHotlines } from '@/lib/content/use-hotlines';
import { useSettings } from '@/store/settings';
import type { Calming } from './calming-player';
import { HotlineCard } from './hotline-card';

interface HelpListProps {
  onClose(): void;
  onCalm(calming: Calming): void;
  /** Stands first among the things to do without calling. */
  children?: ReactNode;
}

export function HelpList({ onClose, onCalm, children }: HelpListProps) {
  const { t } = useTranslation();
  const home = useSettings((settings) => settings.country);
  // A traveller's choice lasts for this visit, and leaves the profile alone.
  const [visiting, setVisiting] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const country = visiting ?? home;
  const countryName = useCountryNames()[country ?? ''];
  const groups = groupByService(linesFor(useHotlines(), country));
  const choose = () => setIsChoosing(true);

  // A new key starts the list at its top, so that the first number is in view on the way back.
  const [departures, setDepartures] = useState(0);
  const calm = (calming: Calming) => {
    setDepartures(departures + 1);
    onCalm(calming);
  };

  return (
    <Screen
      key={departures}
      title={t('common.helpNow')}
      onBack={onClose}
      help={
        <Chip
          icon="globe-outline"
          label={countryName ?? t('common.country.label')}
          aria-label={countryName && t('crisis.changeCountry', { country: countryName })}
          onPress={choose}
        />
      }
    >
      <Text tone="soft">{t('crisis.notAlone')}</Text>
      {groups.map((group) => (
        <HotlineCard key={group.line.id} {...group} />
      ))}
      {groups.length === 0 && (
        <Card className="gap-3">
          <Text variant="heading">{t(country ? 'crisis.noLines' : 'crisis.whereAreYou')}</Text>
          <Text tone="soft">{t('crisis.generalAdvice')}</Text>
          <Button look={country ? 'quiet' : 'action'} label={t('common.country.choose')} onPress={choose} />
        </Card>
      )}
      <Section title={t('crisis.withoutCalling')}>
        {children}
        <Row
          icon="leaf-outline"
          title={t('crisis.breathe.title')}
          detail={t('crisis.breathe.detail')}
          onPress={() => calm('breathe')}
        />
        <Row
          icon="hand-left-outline"
          title={t('crisis.grounding.title')}
          detail={t('crisis.grounding.detail')}
          onPress={() => calm('grounding')}
        />
      </Section>
      {groups.length > 0 && (
        <Text variant="small" tone="muted" className="px-2 pt-2 text-center">
          {t('crisis.mayChange')}
        </Text>
      )}
      {isChoosing && (
        <CountrySheet
          offersHelp={false}
          value={country}
          onChange={setVisiting}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}
