import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchInput } from '@/components/field';
import { Screen } from '@/components/screen';
import { EmptyState, FailureState, Loading } from '@/components/states';
import { Text } from '@/components/text';
import { useSettled } from '@/lib/use-settled';
import { EntryList } from '../entry-list';
import type { Search } from './search-entries';
import { SearchFilters } from './search-filters';
import { useSearch } from './use-search';

const TYPING_PAUSE_MS = 200;

function EndOfResults({ results }: { results: ReturnType<typeof useSearch> }) {
  const { t } = useTranslation();
  if (results.isSearching) return <Loading />;
  if (results.error) return <FailureState error={results.error} onRetry={results.retry} />;
  if (results.found.length > 0) return null;
  return (
    <EmptyState icon="search" title={t('journal.search.nothing')} detail={t('journal.search.tryFewer')} />
  );
}

export function SearchScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState<Search>({ text: '', tag: null, scores: [] });
  const results = useSearch({ ...search, text: useSettled(search.text, TYPING_PAUSE_MS) });
  const count = results.found.length;
  return (
    <Screen title={t('journal.search.title')} scrolls={false}>
      <SearchInput
        label={t('journal.search.words')}
        value={search.text}
        onChangeText={(text) => setSearch({ ...search, text })}
        className="mb-2"
      />
      <EntryList
        data={results.found}
        onEndReached={results.findMore}
        ListHeaderComponent={
          <View className="gap-2">
            <SearchFilters search={search} onChange={setSearch} />
            <Text role="status" aria-live="polite" variant="eyebrow" className="pt-2">
              {count > 0 &&
                (results.isComplete ? t('journal.search.found', { count }) : t('journal.search.newest'))}
            </Text>
          </View>
        }
        ListFooterComponent={<EndOfResults results={results} />}
      />
    </Screen>
  );
}
