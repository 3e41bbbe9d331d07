import type { ContentKind } from '@remanso/core/content';
import type { KeptItem } from '@remanso/core/contracts';
import { foldForSearch } from '@remanso/core/text';
import { Redirect, router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/button';
import { ChipChoice } from '@/components/chip';
import { SearchInput } from '@/components/field';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { useLanguage } from '@/store/settings';
import { useItems } from '../admin-api';
import { KIND_ICONS, NEW_ITEM, useRouteKind } from '../kinds';
import { ItemRow } from './item-row';
import { hasNeed, NEEDS, summarize, type Need } from './summaries';

function ItemList({ kind, items }: { kind: ContentKind; items: KeptItem[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const [need, setNeed] = useState<Need | null>(null);
  const summaries = useMemo(
    () => items.map((kept) => summarize(t, language, kind, kept)),
    [t, language, kind, items],
  );
  const words = foldForSearch(useDeferredValue(search)).split(/\s+/);

  if (items.length === 0)
    return (
      <EmptyState
        icon={KIND_ICONS[kind]}
        title={t('admin.list.empty')}
        detail={t(`admin.guidance.${kind}`)}
      />
    );

  const matching = summaries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
  const needing = (option: Need | null) => matching.filter((summary) => hasNeed(summary, option));
  const offered = NEEDS.filter(
    (option) => option === need || summaries.some((summary) => hasNeed(summary, option)),
  );
  return (
    <View className="flex-1 gap-3">
      <SearchInput label={t('admin.list.search')} value={search} onChangeText={setSearch} />
      <ChipChoice<Need | null>
        scrolls
        label={t('admin.list.show')}
        options={[null, ...offered]}
        labelOf={(option) => `${t(`admin.list.${option ?? 'all'}`)} · ${needing(option).length}`}
        value={need}
        onChange={setNeed}
      />
      <FlatList
        data={needing(need)}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => (
          <ItemRow summary={item} onPress={() => router.push(`/admin/${kind}/${item.id}`)} />
        )}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2"
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('admin.list.noMatch')}
            detail={t('admin.list.noMatchDetail')}
          />
        }
      />
    </View>
  );
}

export function ListScreen() {
  const kind = useRouteKind();
  return kind ? <KindList kind={kind} /> : <Redirect href="/admin" />;
}

function KindList({ kind }: { kind: ContentKind }) {
  const { t } = useTranslation();
  return (
    <Screen
      isWide
      scrolls={false}
      title={t(`admin.kinds.${kind}.title`)}
      footer={
        <Button
          icon="add"
          label={t(`admin.kinds.${kind}.add`)}
          onPress={() => router.push(`/admin/${kind}/${NEW_ITEM}`)}
          className="md:min-w-56 md:self-end"
        />
      }
    >
      <Loaded query={useItems(kind)}>{(items) => <ItemList kind={kind} items={items} />}</Loaded>
    </Screen>
  );
}
