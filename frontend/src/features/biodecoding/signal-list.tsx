import type { BiodecodingEntry } from '@remanso/core/contracts';
import { router } from 'expo-router';
import { Row } from '@/components/row';
import { FallbackLabel, useReadContent } from '@/components/translated';

const ICONS = {
  head: 'cloud-outline',
  face: 'eye-outline',
  neck: 'person-outline',
  chest: 'heart-outline',
  belly: 'disc-outline',
  back: 'man-outline',
  arms: 'hand-left-outline',
  legs: 'footsteps-outline',
  skin: 'finger-print-outline',
  whole: 'body-outline',
} as const;

export function SignalList({ entries }: { entries: BiodecodingEntry[] }) {
  const read = useReadContent();
  return entries.map(({ id, bodyArea, signal }) => (
    <Row
      key={id}
      icon={ICONS[bodyArea]}
      title={read(signal)}
      onPress={() => router.push(`/biodecoding/${id}`)}
    >
      <FallbackLabel texts={[signal]} />
    </Row>
  ));
}
