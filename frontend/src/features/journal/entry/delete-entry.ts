import type { RecordStore } from '@/lib/records/record-store';

/** Deletes at once, and resolves with the way back. The text stays sealed throughout, so a locked note returns too. */
export async function deleteEntry(records: RecordStore, id: string) {
  const deleted = await records.read((table) => table.row(id));
  await records.remove([id]);
  return function undo() {
    return records.write('device', async (table) => {
      const current = await table.row(id);
      // An edit on another device may have brought it back already.
      if (deleted && current && !current.fields) await table.edit(deleted, current.version);
    });
  };
}
