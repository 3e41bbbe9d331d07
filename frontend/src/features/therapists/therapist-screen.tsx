import type { ListedTherapist } from '@remanso/core/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { EmptyState, Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { FallbackLabel, useReadContent } from '@/components/translated';
import { useCountryNames } from '@/i18n/countries';
import { isFinalRefusal } from '@/lib/api/api-error';
import { formatMoment } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { ContactButtons, contactsOf } from './contact-buttons';
import { Fact, MODALITY_ICONS, Nameplate } from './therapist-card';
import { useTherapist } from './use-directory';
import { languagesOf, useFees } from './wording';

function Listing({ therapist }: { therapist: ListedTherapist }) {
  const { t } = useTranslation();
  const read = useReadContent();
  const names = useCountryNames();
  const { about, modality } = therapist;
  const verifiedOn = formatMoment(useLanguage(), 'date', new Date(therapist.verifiedAt));
  const countries = therapist.countries.map((country) => names[country] ?? country).join(' · ');
  return (
    <>
      <Card className="gap-3">
        <Nameplate therapist={therapist} />
        {about && <Text tone="soft">{read(about)}</Text>}
        {about && <FallbackLabel texts={[about]} />}
      </Card>
      <Section title={t('therapists.helpsWith')}>
        <View className="flex-row flex-wrap gap-2">
          {therapist.specialties.map((specialty) => (
            <Badge key={specialty} tone="ink" label={t(`therapists.specialties.${specialty}`)} />
          ))}
        </View>
        <Card className="gap-3">
          <Fact icon="wallet-outline" label={t('therapists.fees')} value={useFees(therapist)} />
          <Fact
            icon={MODALITY_ICONS[modality]}
            label={t('therapists.filters.modality.label')}
            value={t(`therapists.modalities.${modality}`)}
          />
          <Fact icon="chatbubbles-outline" label={t('therapists.speaks')} value={languagesOf(t, therapist)} />
          <Fact icon="earth-outline" label={t('therapists.countries')} value={countries} />
        </Card>
      </Section>
      <Section title={t('therapists.license.title')}>
        <Card className="gap-3">
          <Fact
            icon="ribbon-outline"
            label={t('therapists.license.number')}
            value={therapist.licenseNumber}
          />
          <Fact icon="map-outline" label={t('therapists.license.region')} value={therapist.licenseRegion} />
          <Fact
            icon="shield-checkmark-outline"
            label={t('therapists.license.verifiedOn')}
            value={verifiedOn}
          />
        </Card>
      </Section>
      <Card className="gap-3">
        {contactsOf(therapist).map(({ way, icon, address }) => (
          <Fact key={way} icon={icon} value={address} />
        ))}
        <Text variant="small" tone="muted">
          {t('therapists.contact.note')}
        </Text>
      </Card>
    </>
  );
}

export function TherapistScreen() {
  const { t } = useTranslation();
  const listing = useTherapist(useLocalSearchParams<{ id: string }>().id);
  const isGone = isFinalRefusal(listing.error);
  return (
    <Screen
      title={t('therapists.one')}
      footer={listing.data && !isGone && <ContactButtons therapist={listing.data} />}
    >
      {isGone ? (
        <EmptyState icon="heart-outline" title={t('therapists.gone.title')}>
          <Button label={t('therapists.gone.others')} onPress={() => router.dismissTo('/therapists')} />
        </EmptyState>
      ) : (
        <Loaded query={listing}>{(therapist) => <Listing therapist={therapist} />}</Loaded>
      )}
    </Screen>
  );
}
