import { MOOD_SCORES } from '@remanso/core/journal';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { currentMember } from '@/store/session';
import { EntryForm } from './entry-form';
import { readDraft } from './use-draft';

/** Read once per visit: an edit that arrives meanwhile is merged on save, not swapped in under the member's hands. */
function useStartingPoint(id?: string) {
  return useQuery({
    queryKey: ['entry-being-edited', id, useId()],
    queryFn: async () => ({
      entry: id ? await currentMember().records.get('entry', id) : undefined,
      draft: await readDraft(id),
    }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function EntryScreen() {
  const { t } = useTranslation();
  const { id, score } = useLocalSearchParams<{ id?: string; score?: string }>();
  const start = useStartingPoint(id);
  if (start.data && start.data.entry !== null) {
    const firstScore = MOOD_SCORES.find((known) => String(known) === score);
    return (
      <EntryForm key={id} entry={start.data.entry} storedDraft={start.data.draft} firstScore={firstScore} />
    );
  }
  return (
    <Screen title={t(id ? 'journal.editEntry' : 'journal.newEntry')}>
      <Loaded query={start}>{() => <EmptyState icon="book-outline" title={t('journal.gone')} />}</Loaded>
    </Screen>
  );
}
