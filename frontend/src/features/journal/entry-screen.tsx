import { MOOD_SCORES } from '@remanso/core/journal';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { currentMember } from '@/store/session';
import { EntryForm } from './entry-form';

function StoredEntry({ id }: { id: string }) {
  const { t } = useTranslation();
  // Read once: an edit that arrives meanwhile is merged on save, not swapped in under the member's hands.
  const entry = useQuery({
    queryKey: ['entry-being-edited', id],
    queryFn: () => currentMember().records.get('entry', id),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (entry.data) return <EntryForm entry={entry.data} />;
  return (
    <Screen title={t('journal.editEntry')}>
      <Loaded query={entry}>{() => <EmptyState icon="book-outline" title={t('journal.gone')} />}</Loaded>
    </Screen>
  );
}

export function EntryScreen() {
  const { id, score } = useLocalSearchParams<{ id?: string; score?: string }>();
  return id ? (
    <StoredEntry id={id} />
  ) : (
    <EntryForm firstScore={MOOD_SCORES.find((known) => String(known) === score)} />
  );
}
