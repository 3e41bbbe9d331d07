import { EXPORT_FORMAT } from '@remanso/core/export-format';
import { JOURNAL_LIMITS } from '@remanso/core/journal';
import { isCalendarDay, shiftDay } from '@remanso/core/journal/calendar';
import { countCharacters } from '@remanso/core/text';
// Relative, because `npm run journal:read` runs the readers without the bundler's alias.
import { localDateOf } from '../../../lib/dates';
import { createPacer } from '../../../lib/pacer';
import { daylioSource } from './daylio';
import { pixySource } from './pixy';
import {
  FileRefusal,
  IMPORT_LIMITS,
  textOf,
  type ImportedEntry,
  type Reading,
  type RowProblem,
  type SkippedRow,
  type SourceRow,
} from './reading';
import { remansoSource } from './remanso';

const EXCERPT = /^[^]{0,120}/u;

function decode(bytes: Uint8Array) {
  try {
    // Phones decode only UTF-8. Anything else is refused, since a guessed encoding would garble notes unseen.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileRefusal('notText');
  }
}

function parseJson(text: string) {
  try {
    return JSON.parse(text) as Record<string, unknown>;
  } catch {
    throw new FileRefusal('brokenJson');
  }
}

function sourceOf(text: string) {
  if (!text.trimStart().startsWith('{')) return daylioSource(text);
  const json = parseJson(text);
  return json.format === EXPORT_FORMAT.format ? remansoSource(json) : pixySource(json);
}

/** The rules that hold whichever app a row came from. */
function checked(row: SourceRow, lastDay: string): ImportedEntry | RowProblem {
  const entry = row.read();
  if (typeof entry === 'string') return entry;
  if (!isCalendarDay(entry.localDate) || entry.localDate < String(JOURNAL_LIMITS.firstYear)) return 'date';
  if (entry.localDate > lastDay) return 'future';
  return countCharacters(entry.note) > JOURNAL_LIMITS.importedNote ? 'longNote' : entry;
}

function unknownMoodsOf(entries: ImportedEntry[]) {
  const counts = new Map<string, number>();
  for (const { mood } of entries) if (typeof mood === 'string') counts.set(mood, (counts.get(mood) ?? 0) + 1);
  if (counts.size > IMPORT_LIMITS.moodNames) throw new FileRefusal('tooManyMoods');
  return [...counts].map(([name, count]) => ({ name, count })).sort((a, b) => b.count - a.count);
}

/** Reads a Daylio, Pixy or Remanso export without changing anything. Rejects with a `FileRefusal`. */
export async function readJournal(file: { size: number; read(): Promise<Uint8Array> }): Promise<Reading> {
  if (file.size > IMPORT_LIMITS.megabytes * 1024 * 1024) throw new FileRefusal('tooLarge');
  const { rows, ...source } = await sourceOf(decode(await file.read()));
  if (rows.length === 0) throw new FileRefusal('noEntries');
  if (rows.length > IMPORT_LIMITS.rows) throw new FileRefusal('tooManyRows');

  // It may be tomorrow already where the file was written.
  const lastDay = shiftDay(localDateOf(new Date()), 1);
  const entries: ImportedEntry[] = [];
  const skipped: SkippedRow[] = [];
  const pace = createPacer();
  for (const row of rows) {
    await pace();
    const result = checked(row, lastDay);
    if (typeof result === 'string') {
      const [excerpt = ''] = EXCERPT.exec(row.raw.map(textOf).filter(Boolean).join(' · ')) ?? [];
      skipped.push({ number: row.number, problem: result, excerpt });
    } else entries.push(result);
  }
  return { ...source, entries, skipped, unknownMoods: unknownMoodsOf(entries) };
}
