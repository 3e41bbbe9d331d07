import { expect, test } from 'vitest';
import { daysFrom, isCalendarDay, spanEnding } from './calendar';
import { findPatterns, talliesByDay, talliesByWeekday } from './statistics';

const tagged = (tag, ...scores) => scores.map((score) => ({ score, tags: [tag], localDate: '2026-04-02' }));
const on = (localDate, score) => ({ localDate, score, tags: [] });
const tagsOf = (patterns) => patterns.map(({ tag }) => tag);

test('a day has the mean of its entries, and a day without any is absent', () => {
  expect([...talliesByDay([on('2026-04-01', 2), on('2026-04-01', 5), on('2026-04-03', 1)])]).toEqual([
    ['2026-04-01', { count: 2, mean: 3.5 }],
    ['2026-04-03', { count: 1, mean: 1 }],
  ]);
});

test('weekdays count from Monday', () => {
  expect([...talliesByWeekday([on('2026-03-30', 1), on('2026-04-06', 4), on('2026-04-05', 5)])]).toEqual([
    [0, { count: 2, mean: 2.5 }],
    [6, { count: 1, mean: 5 }],
  ]);
});

test.each([
  ['two entries are too few', [1, 1], []],
  ['a mean of exactly 2 is low', [1, 2, 3], ['low']],
  ['three low entries are low whatever the mean', [2, 2, 2, 3, 5, 5], ['low']],
  ['a mean of exactly 4 is high', [3, 4, 5], ['high']],
  ['three high entries are high whatever the mean', [4, 4, 4, 1, 1], ['high']],
  ['a tag can go with both', [1, 1, 1, 5, 5, 5], ['low', 'high']],
  ['or with neither', [2, 2, 3, 4], []],
])('patterns: %s', (_, scores, sides) => {
  const patterns = findPatterns(tagged('work', ...scores));
  expect(['low', 'high'].filter((side) => patterns[side].length > 0)).toEqual(sides);
});

test('patterns are ranked by share, not by count, and carry their count and mean', () => {
  const { low } = findPatterns([...tagged('work', 1, 1, 1, 1, 3), ...tagged('sleep', 2, 2, 2)]);
  expect(tagsOf(low)).toEqual(['sleep', 'work']);
  expect(low[1]).toEqual({ tag: 'work', count: 5, mean: 1.4 });
});

test('the calendar knows leap days and the turn of the year', () => {
  expect(daysFrom('2024-02-28', 3)).toEqual(['2024-02-28', '2024-02-29', '2024-03-01']);
  expect(spanEnding('2026-01-03', 7).first).toBe('2025-12-28');
  expect(['2024-02-29', '2026-02-29', '2026-13-01', '26-01-01'].filter(isCalendarDay)).toEqual([
    '2024-02-29',
  ]);
});
