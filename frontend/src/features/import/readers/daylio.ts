import type { MoodScore } from '@remanso/core/journal';
import Papa from 'papaparse';
import { parseRows } from './csv-rows';
import { plainText } from './plain-text';
import { FileRefusal, type ImportedEntry, type RowProblem, type Source } from './reading';
import { tagsAndNote } from './tag-names';
import { findDateOrder, readDate, readTime, type DateOrder } from './written-dates';

const COLUMNS = [
  'fulldate',
  'date',
  'weekday',
  'time',
  'mood',
  'activities',
  'scales',
  'notetitle',
  'note',
] as const;
type Column = (typeof COLUMNS)[number];

const DEFAULT_MOODS = new Map(Object.entries<MoodScore>({ rad: 5, good: 4, meh: 3, bad: 2, awful: 1 }));

/** A spreadsheet may have put a title or blank rows above the header. */
const HEADER_WITHIN = { lines: 30, characters: 20_000 };

const columnOf = (heading: string) => heading.toLowerCase().replace(/[\s_"-]/g, '');

function findHeader(text: string) {
  let offset = 0;
  for (const [index, line] of text
    .slice(0, HEADER_WITHIN.characters)
    .split('\n', HEADER_WITHIN.lines)
    .entries()) {
    const { data, meta } = Papa.parse<string[]>(line);
    const columns = (data[0] ?? []).map(columnOf);
    const has = (...wanted: string[]) => wanted.every((column) => columns.includes(column));
    if (has('fulldate', 'time', 'mood')) return { offset, number: index + 1, delimiter: meta.delimiter };
    if (has('year', 'date', 'mood')) throw new FileRefusal('oldDaylio');
    offset += line.length + 1;
  }
  throw new FileRefusal('unknownFormat');
}

function readRow(cell: (column: Column) => string, order: DateOrder): ImportedEntry | RowProblem {
  const localDate = readDate(cell('fulldate'), order);
  if (!localDate) return 'date';
  const localTime = readTime(cell('time'));
  if (!localTime) return 'time';
  const moodName = cell('mood').normalize('NFKC').toLowerCase();
  if (!moodName) return 'mood';

  const activities = cell('activities')
    .split('|')
    .map((activity) => activity.trim());
  const paragraphs = [plainText(cell('notetitle')), plainText(cell('note')), cell('scales')];
  return {
    identity: JSON.stringify(['daylio', localDate, localTime, moodName, [...activities].sort(), paragraphs]),
    localDate,
    localTime,
    mood: DEFAULT_MOODS.get(moodName) ?? moodName,
    ...tagsAndNote(activities, paragraphs),
  };
}

/** Daylio's CSV export, as the app writes it or as a spreadsheet saves it again. Columns are found by name. */
export async function daylioSource(file: string): Promise<Source> {
  const text = file.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const [headings = [], ...table] = await parseRows(
    text.slice(header.offset),
    header.delimiter,
    header.number,
  );
  const columns = headings.map(columnOf);

  const rows = table
    .map((cells, index) => ({
      cells,
      number: header.number + 1 + index,
      cell: (column: Column) => cells[columns.indexOf(column)]?.trim() ?? '',
    }))
    // Two exports pasted into one sheet repeat the header.
    .filter(
      ({ cells, cell }) => cells.some((value) => value.trim()) && columnOf(cell('fulldate')) !== 'fulldate',
    );
  const order = findDateOrder(rows.map(({ cell }) => ({ written: cell('fulldate'), worded: cell('date') })));
  const isRead = (index: number) => COLUMNS.some((column) => columns.indexOf(column) === index);

  return {
    app: 'daylio',
    leftOut: { columns: headings.filter((heading, index) => heading.trim() && !isRead(index)) },
    rows: rows.map(({ cells, number, cell }) => ({
      number,
      raw: cells,
      read: () =>
        cells.slice(columns.length).some((extra) => extra.trim()) ? 'shape' : readRow(cell, order),
    })),
  };
}
