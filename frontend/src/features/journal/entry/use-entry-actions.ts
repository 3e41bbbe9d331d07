import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/toast';
import { checkRisk } from '@/lib/risk';
import { currentMember } from '@/store/session';
import { saveEntry } from '../save-entry';
import { deleteEntry } from './delete-entry';
import type { Entry, EntryValues } from './entry-rules';

/** The two ways that the form ends. `onStored` runs once either is on disk. */
export function useEntryActions(old: Entry | undefined, onStored: () => Promise<void>) {
  const { t } = useTranslation();

  const save = useMutation({
    gcTime: 0,
    async mutationFn(values: EntryValues) {
      await saveEntry(values, old);
      showToast(t('journal.saved'));
      await onStored();
      const hasNewWords = values.note !== (old?.content?.note ?? '');
      return { offersHelp: hasNewWords && (await checkRisk(values.note).catch(() => false)) };
    },
  });

  function offerUndo(message: string, undo: () => Promise<void>) {
    const onPress = () =>
      void undo().then(
        () => showToast(t('journal.delete.restored')),
        () => offerUndo(t('journal.delete.undoFailed'), undo),
      );
    showToast(message, { label: t('journal.delete.undo'), onPress });
  }

  const remove = useMutation({
    async mutationFn(id: string) {
      offerUndo(t('journal.delete.done'), await deleteEntry(currentMember().records, id));
      await onStored();
    },
  });

  return { save, remove };
}
