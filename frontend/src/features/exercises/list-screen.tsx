import { EXERCISE_CATEGORIES, type ExerciseCategory } from '@remanso/core/content';
import type { Exercise } from '@remanso/core/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/button';
import { ChipChoice } from '@/components/chip';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { useContent } from '@/lib/content/use-content';
import { ExerciseRow } from './exercise-row';

/** By category, and the shortest first within each. */
const shownOf = (exercises: Exercise[], chosen: ExerciseCategory | null) =>
  (chosen ? [chosen] : EXERCISE_CATEGORIES).flatMap((category) =>
    exercises.filter((exercise) => exercise.category === category).sort((a, b) => a.minutes - b.minutes),
  );

export function ListScreen() {
  const { t } = useTranslation();
  const exercises = useContent('exercises');
  const [category, setCategory] = useState<ExerciseCategory | null>(null);
  return (
    <Screen title={t('exercises.title')} scrolls={false}>
      <ChipChoice<ExerciseCategory | null>
        scrolls
        label={t('exercises.category')}
        options={[null, ...EXERCISE_CATEGORIES]}
        labelOf={(option) => t(option ? `exercises.categories.${option}` : 'exercises.all')}
        value={category}
        onChange={setCategory}
      />
      <Loaded query={exercises}>
        {(all) => (
          <FlatList
            key={category}
            data={shownOf(all, category)}
            renderItem={({ item }) => <ExerciseRow exercise={item} />}
            className="mt-3"
            contentContainerClassName="grow gap-3 pb-6"
            ListEmptyComponent={
              <EmptyState
                icon="leaf-outline"
                title={t('exercises.none.title')}
                detail={t('exercises.none.detail')}
              >
                <Button label={t('crisis.breathe.title')} onPress={() => router.push('/breathe')} />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
