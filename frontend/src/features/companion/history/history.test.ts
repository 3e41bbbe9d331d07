import { expect, test } from 'vitest';
import { momentAfter } from './order';
import { isAiReminderDue } from './talk-clock';
import { titleFrom } from './title';

test('a message follows one from a device whose clock is years ahead', () => {
  expect(momentAfter('2099-12-31T23:59:59.999Z')).toBe('2100-01-01T00:00:00.000Z');
  expect(Date.parse(momentAfter('2001-01-01T00:00:00.000Z'))).toBeGreaterThan(Date.now() - 60_000);
});

test.each([
  [' I can’t\n sleep ', 'I can’t sleep'],
  ['My manager shouted at me again today, and everyone heard', 'My manager shouted at me again today…'],
  ['😀'.repeat(50), `${'😀'.repeat(40)}…`],
])('the title of %j is %j', (text, title) => expect(titleFrom(text)).toBe(title));

test('the AI says so after each two hours of talk, and a long break starts the count again', async () => {
  const stored = new Map();
  const cache = { transaction: (work) => work(stored) };
  const reminded = [];
  for (const minute of [0, 50, 100, 119, 120, 121, 170, 220, 240, 290, 340, 500, 510]) {
    if (await isAiReminderDue(cache, minute * 60_000)) reminded.push(minute);
  }
  expect(reminded).toEqual([120, 240]);
});
