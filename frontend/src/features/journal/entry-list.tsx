import { FlatList, type FlatListProps } from 'react-native';
import { EntryCard } from './entry-card';
import type { Entry } from './entry/entry-rules';

const renderEntry = ({ item }: { item: Entry }) => <EntryCard entry={item} />;

export function EntryList(props: Omit<FlatListProps<Entry>, 'renderItem'>) {
  return (
    <FlatList
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      initialNumToRender={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 pb-4"
      {...props}
    />
  );
}
