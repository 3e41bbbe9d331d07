import type { Therapist } from '@remanso/core/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { CARD } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { FallbackLabel, useReadContent } from '@/components/translated';
import { languagesOf, useFees } from './wording';

export const MODALITY_ICONS = {
  online: 'videocam-outline',
  in_person: 'location-outline',
  both: 'people-outline',
} as const;

export function Fact({ icon, label, value }: { icon: IconName; label?: string; value: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={18} tone="accent" />
      <View className="flex-1">
        {label ? (
          <Text variant="small" tone="muted">
            {label}
          </Text>
        ) : null}
        <Text variant={label ? 'body' : 'small'} tone={label ? 'ink' : 'soft'}>
          {value}
        </Text>
      </View>
    </View>
  );
}

export function Nameplate({ therapist: { name, credentials } }: { therapist: Therapist }) {
  const { t } = useTranslation();
  const read = useReadContent();
  return (
    <View className="flex-row gap-3">
      <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-bubble">
        <Text variant="title" tone="page" allowFontScaling={false}>
          {Array.from(name)[0]}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        <Text variant="heading">{name}</Text>
        <Text variant="small" tone="muted">
          {read(credentials)}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Badge icon="shield-checkmark" tone="calm" label={t('therapists.verified')} />
          <FallbackLabel texts={[credentials]} />
        </View>
      </View>
    </View>
  );
}

export function TherapistCard({ therapist }: { therapist: Therapist }) {
  const { t } = useTranslation();
  const { id, modality } = therapist;
  return (
    <Touchable onPress={() => router.push(`/therapists/${id}`)} className={`${CARD} gap-3`}>
      <Nameplate therapist={therapist} />
      <View className="gap-1">
        <Fact icon="chatbubbles-outline" value={languagesOf(t, therapist)} />
        <Fact icon={MODALITY_ICONS[modality]} value={t(`therapists.modalities.${modality}`)} />
        <Fact icon="wallet-outline" value={useFees(therapist)} />
      </View>
    </Touchable>
  );
}
