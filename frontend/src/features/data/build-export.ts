import type { Profile } from '@remanso/core/contracts';
import { EXPORT_FORMAT, type ExportedRecord, type ExportFile } from '@remanso/core/export-format';
import type { RecordStore } from '@/lib/records/record-store';

/** The text of the export file, and how many records in it lack their text. */
export async function buildExport(
  store: RecordStore,
  about: { profile: Profile; community: unknown },
  onProgress: (done: number) => void,
) {
  const records: ExportedRecord[] = [];
  const unreadable = await store.visitAll((batch, done) => {
    for (const { kind, id, at, fields, state, content } of batch) {
      records.push({ kind, id, at, ...fields, ...content, ...(state !== 'open' && { textMissing: state }) });
    }
    onProgress(done);
  });
  const orderOf = ({ kind, at }: ExportedRecord) => `${kind} ${at}`;
  records.sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));

  const file: ExportFile = { ...EXPORT_FORMAT, exportedAt: new Date().toISOString(), ...about, records };
  return {
    text: JSON.stringify(file, null, 2),
    missing: unreadable + records.filter((record) => record.textMissing).length,
  };
}
