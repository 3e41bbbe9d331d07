import type { MoodScore } from '@remanso/core/journal';
import { localTimeOf } from '../../../lib/dates';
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

const RATINGS = new Map(
  Object.entries<MoodScore>({
    extremely_bad: 1,
    very_bad: 1,
    bad: 2,
    neutral: 3,
    good: 4,
    very_good: 5,
    extremely_good: 5,
  }),
);

/** Older Pixy entries belong to a whole day. */
const MIDDAY = '12:00';

const asWords = (key: unknown) => textOf(key).replace(/_/g, ' ');

function readItem(item: unknown, tagTitles: Map<unknown, unknown>): ImportedEntry | RowProblem {
  if (!isObject(item) || typeof (item.message ?? '') !== 'string') return 'shape';
  const moment = item.dateTime ? new Date(textOf(item.dateTime)) : undefined;
  if (moment && Number.isNaN(moment.getTime())) return 'time';
  const rating = textOf(item.rating);
  if (!rating) return 'mood';

  const titles = listOf(item.tags)
    .filter(isObject)
    .map((tag) => textOf(tagTitles.get(tag.id) ?? tag.title));
  const labels = [...titles, ...listOf(item.emotions).map(asWords)];
  const sleep = isObject(item.sleep) ? asWords(item.sleep.quality) : '';
  const paragraphs = [textOf(item.message), sleep && `sleep: ${sleep}`];
  return {
    // The instant rather than the time of day, which depends on the device's zone.
    identity: JSON.stringify(['pixy', item.date, moment, rating, labels, paragraphs]),
    localDate: textOf(item.date),
    localTime: moment ? localTimeOf(moment) : MIDDAY,
    mood: RATINGS.get(rating) ?? rating,
    ...tagsAndNote(labels, paragraphs),
  };
}

/** Pixy's JSON export. Of its settings, which can hold a passcode, only the tags' titles are looked at. */
export function pixySource({ items, tags, settings }: Record<string, unknown>): Source {
  // A list in newer files, and an object keyed by date in older ones.
  const list = isObject(items) ? Object.values(items) : undefined;
  if (
    !list ||
    (list.length > 0 && !list.some((item) => isObject(item) && 'rating' in item && 'date' in item))
  )
    throw new FileRefusal('unknownFormat');

  const known = [...listOf(isObject(settings) && settings.tags), ...listOf(tags)].filter(isObject);
  const tagTitles = new Map(known.map(({ id, title }) => [id, title]));
  return {
    app: 'pixy',
    leftOut: {},
    rows: list.map((item, index) => ({
      number: index + 1,
      raw: isObject(item) ? [item.date, item.message] : [],
      read: () => readItem(item, tagTitles),
    })),
  };
}
