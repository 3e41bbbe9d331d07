import { DailyLimits } from '@remanso/backend/limits/daily-limits';
import { expect, test } from 'vitest';
import { times } from '../support/times';
import { testServer } from './server';

const server = await testServer();
const take = ({ id }, timeZone = 'America/Mexico_City') =>
  server.app.get(DailyLimits).take({ name: 'test', perDay: 3 }, { userId: id, timeZone });

test('simultaneous uses get exactly the allowance, until the member’s own midnight', async () => {
  const member = await server.member();
  expect((await times(12, () => take(member))).filter(Boolean)).toHaveLength(3);
  const [{ ends }] = await server.sql(
    `SELECT to_char(resets_at AT TIME ZONE time_zone, 'HH24:MI') AS ends FROM daily_counters`,
  );
  expect(ends).toBe('00:00');
});

test('changing zone neither ends a day early nor shortens the next', async () => {
  const member = await server.member();
  for (let use = 0; use < 3; use++) await take(member);
  expect(await take(member, 'Asia/Shanghai')).toBe(false);

  await server.sql('UPDATE daily_counters SET resets_at = now() WHERE user_id = $1', [member.id]);
  expect(await take(member, 'Asia/Shanghai')).toBe(true);
  const [{ lasts }] = await server.sql(
    `SELECT resets_at > now() + interval '23:59' AS lasts FROM daily_counters WHERE user_id = $1`,
    [member.id],
  );
  expect(lasts).toBe(true);
});
