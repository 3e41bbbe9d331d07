import type { ContentKind } from '@remanso/core/content';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { useItemToEdit } from '../admin-api';
import { NEW_ITEM, useRouteKind } from '../kinds';
import { ItemForm } from './item-form';

function ExistingItem({ kind, id }: { kind: ContentKind; id: string }) {
  const { t } = useTranslation();
  const query = useItemToEdit(kind, id);
  if (query.data) return <ItemForm kind={kind} opened={query.data} />;
  return (
    <Screen isWide title={t(`admin.kinds.${kind}.one`)}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export function EditorScreen() {
  const kind = useRouteKind();
  const { id } = useLocalSearchParams<{ id: string }>();
  if (!kind) return <Redirect href="/admin" />;
  return id === NEW_ITEM ? (
    <ItemForm key={kind} kind={kind} />
  ) : (
    <ExistingItem key={id} kind={kind} id={id} />
  );
}
