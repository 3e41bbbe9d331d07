import { useTranslation } from 'react-i18next';
import { ExerciseRow } from './exercise-row';
import { useSuggestion } from './use-suggestion';

export function SuggestedExercise() {
  const { t } = useTranslation();
  const exercise = useSuggestion();
  return exercise ? <ExerciseRow exercise={exercise} eyebrow={t('exercises.suggested')} /> : null;
}
