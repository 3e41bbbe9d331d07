import { afterEach, expect, test, vi } from 'vitest';
import { planReminders, toneFor } from './plan';

afterEach(() => vi.unstubAllEnvs());
const texts = ['a', 'b', 'c'];

test.each([
  [[], 'neutral'],
  [[1, 2, 2], 'gentle'],
  [[2, 3], 'neutral'],
  [[3, 4], 'neutral'],
  [[3, 4, 4], 'upbeat'],
])('scores %j in the last three calendar days give a %s tone', (scores, tone) => {
  const entries = [
    { score: 1, localDate: '2026-03-30' },
    ...scores.map((score) => ({ score, localDate: '2026-03-31' })),
  ];
  expect(toneFor(entries, new Date('2026-04-02T00:05'))).toBe(tone);
});

test('starts today only if the time is still ahead and today has had none', () => {
  const firstDay = (time, last) =>
    planReminders({ now: new Date('2026-04-02T12:00'), time, texts, last })[0].localDate;
  expect(firstDay('20:00')).toBe('2026-04-02');
  expect(firstDay('12:00')).toBe('2026-04-03');
  expect(firstDay('20:00', { localDate: '2026-04-02', text: 'a' })).toBe('2026-04-03');
});

test.each([[['a', 'b']], [texts]])('never repeats the text used last, given %j', (texts) => {
  for (let draw = 0; draw < 50; draw++) {
    const plan = planReminders({ now: new Date(), time: '20:00', texts, last: { text: 'a' } });
    expect(`a${plan.map(({ text }) => text).join('')}`).toMatch(/^(?:([abc])(?!\1)){31}$/);
  }
});

test.each(['2026-03-01', '2026-10-20'])(
  'keeps the wall-clock time across the daylight-saving change after %s',
  (day) => {
    vi.stubEnv('TZ', 'America/New_York');
    const times = planReminders({ now: new Date(`${day}T23:30`), time: '08:15', texts }).map(
      ({ at }) => new Date(at),
    );
    expect(new Set(times.map((time) => time.getTimezoneOffset())).size).toBe(2);
    expect(new Set(times.map((time) => time.toTimeString().slice(0, 5)))).toEqual(new Set(['08:15']));
    expect(new Set(times.map((time) => time.toDateString())).size).toBe(30);
  },
);
