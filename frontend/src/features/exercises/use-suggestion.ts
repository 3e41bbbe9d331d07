import { shiftDay } from '@remanso/core/journal/calendar';
import { useContent } from '@/lib/content/use-content';
import { localDateOf } from '@/lib/dates';
import { useRecordQuery } from '@/lib/records/use-records';
import { useNow } from '@/lib/use-now';
import { suggestExercise } from './suggest';

const useNewest = <Kind extends 'entry' | 'exerciseSession'>(kind: Kind, limit: number) =>
  useRecordQuery(kind, ['newest-fields', limit], async (records) =>
    (await records.heads(kind, { limit })).map(({ fields }) => fields),
  );

export function useSuggestion() {
  const now = useNow();
  const exercises = useContent('exercises');
  const entries = useNewest('entry', 2);
  const sessions = useNewest('exerciseSession', 50);
  if (!exercises.data || entries.isPending || sessions.isPending) return undefined;

  const today = localDateOf(now);
  const since = shiftDay(today, -2);
  return suggestExercise(exercises.data, {
    hour: now.getHours(),
    today,
    scores: (entries.data ?? []).filter(({ localDate }) => localDate >= since).map(({ score }) => score),
    sessions: sessions.data ?? [],
  });
}
