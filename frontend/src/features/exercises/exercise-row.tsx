import type { Exercise } from '@remanso/core/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/row';
import { FallbackLabel, useReadContent } from '@/components/translated';

const ICONS = {
  breathing: 'leaf-outline',
  meditation: 'water-outline',
  gratitude: 'sparkles-outline',
  selfcare: 'cafe-outline',
} as const;

export function ExerciseRow({ exercise, eyebrow }: { exercise: Exercise; eyebrow?: string }) {
  const { t } = useTranslation();
  const read = useReadContent();
  const { id, category, title, minutes } = exercise;
  return (
    <Row
      icon={ICONS[category]}
      eyebrow={eyebrow}
      title={read(title)}
      detail={`${t(`exercises.categories.${category}`)} · ${t('exercises.minutes', { minutes })}`}
      onPress={() => router.push(`/exercises/${id}`)}
    >
      <FallbackLabel texts={[title]} />
    </Row>
  );
}
