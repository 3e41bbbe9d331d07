import type { Exercise } from '@remanso/core/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { useContent } from '@/lib/content/use-content';
import { Introduction } from './introduction';
import { Practice } from './practice';

export function ExerciseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OneExercise key={id} id={id} />;
}

function OneExercise({ id }: { id: string }) {
  const { t } = useTranslation();
  const exercises = useContent('exercises');
  // Held apart from the list, so that an admin's edit cannot change or end it halfway.
  const [started, setStarted] = useState<Exercise>();
  const exercise = exercises.data?.find((some) => some.id === id);

  if (started) return <Practice exercise={started} onAgain={() => setStarted(undefined)} />;
  if (exercise) return <Introduction exercise={exercise} onStart={() => setStarted(exercise)} />;
  return (
    <Screen title={t('exercises.title')}>
      <Loaded query={exercises}>
        {() => (
          <EmptyState icon="leaf-outline" title={t('exercises.gone.title')}>
            <Button label={t('exercises.gone.action')} onPress={() => router.dismissTo('/exercises')} />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
