import { talliesByDay } from '@remanso/core/journal/statistics';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { localDateOf } from '@/lib/dates';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { newDevice } from '../../../../test/support/device';
import { recentDays } from './days';
import { problemsOf, toRecord } from './entry/entry-rules';

let records;
beforeEach(() => void ({ records } = newDevice({ id: 'member' }, new Vault([newDataKey()]))));
afterEach(() => void vi.useRealTimers().unstubAllEnvs());

function beIn(zone, instant) {
  vi.stubEnv('TZ', zone);
  vi.setSystemTime(instant);
}

async function writeIn(zone, instant, score) {
  beIn(zone, instant);
  await records.save('entry', toRecord({ score, tags: [], note: '' }));
}

async function week() {
  const { days, entries } = await recentDays(records, localDateOf(new Date()), 7);
  const tallies = talliesByDay(entries);
  return { ends: days[6], means: days.map((day) => tallies.get(day)?.mean ?? '.').join(' ') };
}

const times = async () =>
  (await records.heads('entry')).map(({ fields }) => `${fields.localTime}=${fields.score}`);

test('midnight parts two entries made seconds apart', async () => {
  await writeIn('America/Mexico_City', '2026-04-02T23:59:58-06:00', 1);
  await writeIn('America/Mexico_City', '2026-04-03T00:00:00-06:00', 5);
  expect(await week()).toEqual({ ends: '2026-04-03', means: '. . . . . 1 5' });
});

test('a week with a 23-hour day still starts at its first midnight', async () => {
  await writeIn('America/New_York', '2026-03-02T23:59-05:00', 1);
  await writeIn('America/New_York', '2026-03-03T00:00-05:00', 2);
  await writeIn('America/New_York', '2026-03-08T01:59-05:00', 3);
  await writeIn('America/New_York', '2026-03-08T03:00-04:00', 4);
  await writeIn('America/New_York', '2026-03-09T00:30-04:00', 5);
  expect(await week()).toEqual({ ends: '2026-03-09', means: '2 . . . . 3.5 5' });
});

test('a 25-hour day is one day, and its repeated hour keeps its order', async () => {
  await writeIn('America/New_York', '2026-11-01T00:05-04:00', 1);
  await writeIn('America/New_York', '2026-11-01T01:45-04:00', 2);
  await writeIn('America/New_York', '2026-11-01T01:15-05:00', 3);
  await writeIn('America/New_York', '2026-11-01T23:55-05:00', 4);
  expect(await week()).toEqual({ ends: '2026-11-01', means: '. . . . . . 2.5' });
  expect(await times()).toEqual(['23:55=4', '01:15=3', '01:45=2', '00:05=1']);
});

test('a flight from Mexico City to Shanghai moves no entry, even one edited on arrival', async () => {
  await writeIn('America/Mexico_City', '2026-04-02T22:00-06:00', 2);
  await writeIn('Asia/Shanghai', '2026-04-04T07:00+08:00', 4);
  const [, beforeFlying] = await records.list('entry');
  await records.save('entry', toRecord({ score: 3, tags: [], note: 'Nervous' }, beforeFlying));
  expect(await week()).toEqual({ ends: '2026-04-04', means: '. . . . 3 . 4' });
  expect(await times()).toEqual(['07:00=4', '22:00=3']);
});

test('after the flight back, an entry dated tomorrow is charted and can be edited', async () => {
  await writeIn('Asia/Shanghai', '2026-04-10T00:10+08:00', 4);
  beIn('America/Mexico_City', '2026-04-09T23:50-06:00');
  expect(await week()).toEqual({ ends: '2026-04-10', means: '. . . . . . 4' });
  expect(problemsOf({ score: 5 }, (await records.list('entry'))[0]).moment).toBeUndefined();
});
