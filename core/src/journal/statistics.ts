import type { MoodScore, Tag } from '../journal';
import { weekdayOf } from './calendar';

/** How many entries it takes before anything is called a pattern. */
export const PATTERN_ENTRIES = 3;

export interface Scored {
  score: MoodScore;
  tags: Tag[];
  localDate: string;
}

export interface Tally {
  count: number;
  mean: number;
}

export interface TagPattern extends Tally {
  tag: Tag;
}

export const nearestScore = (mean: number) => Math.round(mean) as MoodScore;

export const tally = (entries: Scored[]): Tally => ({
  count: entries.length,
  mean: entries.reduce((sum, { score }) => sum + score, 0) / entries.length,
});

function groupsOf<Key>(entries: Scored[], keysOf: (entry: Scored) => Key[]) {
  const groups = new Map<Key, Scored[]>();
  for (const entry of entries) {
    for (const key of keysOf(entry)) {
      const group = groups.get(key) ?? [];
      group.push(entry);
      groups.set(key, group);
    }
  }
  return [...groups];
}

const talliesBy = <Key>(entries: Scored[], keyOf: (entry: Scored) => Key) =>
  new Map(groupsOf(entries, (entry) => [keyOf(entry)]).map(([key, group]) => [key, tally(group)]));

/** A day without entries is absent, never zero. */
export const talliesByDay = (entries: Scored[]) => talliesBy(entries, ({ localDate }) => localDate);

export const talliesByWeekday = (entries: Scored[]) =>
  talliesBy(entries, ({ localDate }) => weekdayOf(localDate));

/** The tags that go with low and with high days. A tag that comes with both is listed under both. */
export function findPatterns(entries: Scored[]): Record<'low' | 'high', TagPattern[]> {
  const frequent = groupsOf(entries, ({ tags }) => tags).filter(
    ([, group]) => group.length >= PATTERN_ENTRIES,
  );
  const goingWith = (isOnSide: (score: number) => boolean) =>
    frequent
      .map(([tag, group]) => ({
        tag,
        ...tally(group),
        onSide: group.filter(({ score }) => isOnSide(score)).length,
      }))
      .filter(({ mean, onSide }) => isOnSide(mean) || onSide >= PATTERN_ENTRIES)
      .sort((a, b) => b.onSide / b.count - a.onSide / a.count || b.count - a.count)
      .map(({ onSide, ...pattern }) => pattern);
  return { low: goingWith((score) => score <= 2), high: goingWith((score) => score >= 4) };
}
