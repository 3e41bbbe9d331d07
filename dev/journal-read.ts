import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { JOURNAL_LIMITS } from '@remanso/core/journal';
import { createInstance } from 'i18next';
import { readJournal } from '../frontend/src/features/import/readers/read-journal';
import { FileRefusal, IMPORT_LIMITS } from '../frontend/src/features/import/readers/reading';
import { journalImport } from '../frontend/src/i18n/en/journal-import';

// Prints the entries that the app's importer reads from a file as JSON Lines. All else goes to stderr.

const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: { journalImport } } },
  interpolation: { escapeValue: false },
});

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const name = process.argv[2] ?? fail('Name an export: npm run journal:read -- FILE');
const file = path.resolve(name);
const found = await stat(file).catch(() => undefined);
if (!found?.isFile()) fail(`There is no file at ${file}.`);

const { entries, skipped, leftOut } = await readJournal({
  size: found.size,
  read: () => readFile(file),
}).catch((error: unknown) => {
  if (!(error instanceof FileRefusal)) throw error;
  return fail(t(`journalImport.refused.${error.problem}`, { ...IMPORT_LIMITS, detail: error.detail }));
});

for (const { localDate, localTime, mood, tags, note } of entries) {
  const score = typeof mood === 'number' ? mood : null;
  console.log(JSON.stringify({ localDate, time: localTime, score, tags, note }));
}
for (const { number, problem, excerpt } of skipped) {
  const reason = t(`journalImport.skipped.${problem}`, { limit: JOURNAL_LIMITS.importedNote });
  console.error(t('journalImport.skipped.row', { number, reason }), JSON.stringify(excerpt));
}
if (leftOut.columns?.length)
  console.error(t('journalImport.leftOut.columns', { names: leftOut.columns.join(', ') }));
