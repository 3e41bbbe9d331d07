import type { ContentKind } from '@remanso/core/content';
import type { ContentItem, KeptItem } from '@remanso/core/contracts';
import { differencesBetween } from '@remanso/core/differences';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useContractForm } from '@/components/form';
import { afterSheetCloses } from '@/components/sheet';
import { showToast } from '@/components/toast';
import { ApiError, isRefusal } from '@/lib/api/api-error';
import { newId } from '@/lib/ids';
import { fetchItem, removeItem, saveItem, verify, withdrawVerification } from '../admin-api';
import { combineEdits } from './combine-edits';
import type { Conflict } from './conflict-sheet';
import { FORMS } from './forms';

const withStatus = (kept?: KeptItem) => ({ ...kept?.item, verified: Boolean(kept?.verification) });

/** One item's form, and everything that can be done from it. Without `opened`, the item is new. */
export function useEditor(kind: ContentKind, opened?: KeptItem) {
  const { t } = useTranslation();
  const [kept, setKept] = useState(opened);
  /** The form's values when nothing is unsaved. */
  const [clean, setClean] = useState<FieldValues>(
    () => opened?.item ?? { ...FORMS[kind].blank, id: newId() },
  );
  const [conflict, setConflict] = useState<Conflict>();
  const [isDone, setIsDone] = useState(false);
  const afterSaving = useRef<(saved: KeptItem) => unknown>(null);

  const form = useContractForm<FieldValues>({
    contract: (contracts) => contracts.editableContent[kind],
    initial: clean,
    onSubmit: (item) => store(item as ContentItem).catch(showConflict),
  });

  async function store(item: ContentItem) {
    const asTyped = structuredClone(form.getValues());
    const saved = await saveItem(kind, item, kept?.version);
    setKept(saved);
    setClean(asTyped);
    await afterSaving.current?.(saved);
  }

  async function showConflict(error: unknown) {
    if (!isRefusal(error, 'edit_conflict')) throw error;
    const theirs = await fetchItem(kind, clean.id);
    const { combined, overlaps } = combineEdits(clean, form.getValues(), theirs.item);
    const found: Conflict = {
      theirChanges: differencesBetween(withStatus(kept), withStatus(theirs)),
      overlaps,
      onClose: () => setConflict(undefined),
      onSettle(keepsMine) {
        form.reset(keepsMine ? combined : theirs.item);
        setKept(theirs);
        setClean(theirs.item);
        setConflict(undefined);
        if (keepsMine) showToast(t('admin.conflict.combined'));
      },
    };
    // A removal or a withdrawal is asked for in a sheet of its own.
    afterSheetCloses(() => setConflict(found));
  }

  function finish(message: string) {
    showToast(message);
    setIsDone(true);
  }

  function saveThen(next: (saved: KeptItem) => unknown) {
    afterSaving.current = next;
    form.submit();
  }

  function showRefusedField(error: unknown): never {
    const [field] = Object.keys(error instanceof ApiError ? error.fields : {});
    if (field) form.setFocus(field);
    throw error;
  }

  return {
    form,
    kept,
    clean,
    conflict,
    isDone,
    save: () =>
      saveThen((saved) =>
        kept?.verification && !saved.verification
          ? showToast(t('admin.verification.cleared'))
          : finish(t('admin.saved')),
      ),
    saveAndVerify: () =>
      saveThen((saved) => verify(saved).then(() => finish(t('therapists.verified')), showRefusedField)),
    withdraw: (listing: KeptItem) => withdrawVerification(listing).then(setKept, showConflict),
    remove: (item: KeptItem) =>
      removeItem(kind, item).then(() => finish(t('admin.remove.done')), showConflict),
  };
}
