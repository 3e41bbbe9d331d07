import { EXPORT_FORMAT } from '@remanso/core/export-format';
import { MOOD_SCORES } from '@remanso/core/journal';
import { validate as isUuid } from 'uuid';
import {
  FileRefusal,
  isObject,
  listOf,
  textOf,
  type ImportedEntry,
  type RowProblem,
  type Source,
} from './reading';
import { tagsAndNote } from './tag-names';
import { readTime } from './written-dates';

/** No zone is further than this from UTC. */
const WIDEST_OFFSET_MS = 24 * 60 * 60 * 1000;

function readRecord(record: Record<string, unknown>): ImportedEntry | RowProblem {
  const id = textOf(record.id).toLowerCase();
  if (!isUuid(id) || typeof (record.note ?? '') !== 'string') return 'shape';
  const localTime = readTime(textOf(record.localTime));
  if (!localTime) return 'time';
  const localDate = textOf(record.localDate);
  const at = new Date(textOf(record.at));
  const isOnItsDay = Math.abs(at.getTime() - Date.parse(`${localDate}T${localTime}:00Z`)) < WIDEST_OFFSET_MS;
  if (!isOnItsDay) return 'date';
  const mood = MOOD_SCORES.find((score) => score === record.score);
  if (!mood) return 'mood';

  return {
    identity: id,
    original: { id, at: at.toISOString() },
    localDate,
    localTime,
    mood,
    ...tagsAndNote(listOf(record.tags).map(textOf), [textOf(record.note)]),
  };
}

/** The journal entries in Remanso's own export. */
export function remansoSource({ version, records }: Record<string, unknown>): Source {
  if (Number(version) > EXPORT_FORMAT.version) throw new FileRefusal('newerExport');
  const all = listOf(records).map((record, index) => ({
    number: index + 1,
    record: isObject(record) ? record : {},
  }));
  // A record that names no kind is damaged, and is listed as such.
  const entries = all.filter(({ record }) => (record.kind ?? 'entry') === 'entry');
  return {
    app: 'remanso',
    leftOut: {
      otherRecords: all.length - entries.length,
      lockedNotes: entries.filter(({ record }) => record.textMissing).length,
    },
    rows: entries.map(({ number, record }) => ({
      number,
      raw: [record.localDate, record.localTime, record.note],
      read: () => readRecord(record),
    })),
  };
}
