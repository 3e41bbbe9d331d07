import { CleanUp } from '@remanso/backend/operations/clean-up';
import { readSettings } from '@remanso/backend/settings/settings';
import { needsTls } from '@remanso/backend/settings/tls';
import { expect, test } from 'vitest';
import { testServer } from './server';

const METRICS_TOKEN = 'a-token-for-prometheus';
const server = await testServer({ env: { METRICS_TOKEN, WEB_ORIGINS: 'https://app.remanso.test' } });

test('metrics need the operator’s token, and name routes but no member', async () => {
  const member = await server.member();
  await member.get(`/records?lastId=${member.id}`);
  await member.get(`/nowhere/${member.id}`);
  expect((await member.get('/metrics')).status).toBe(404);
  const { body } = await server.as(METRICS_TOKEN).get('/metrics');
  expect(body).toContain('route="/records"');
  expect(body + server.logs.join()).not.toContain(member.id);
});

test('answers carry security headers, are never cached, and are open only to the listed origins', async () => {
  const headersFor = async (origin) => (await fetch(`${server.url}/health`, { headers: { origin } })).headers;
  expect(Object.fromEntries(await headersFor('https://app.remanso.test'))).toMatchObject({
    'access-control-allow-origin': 'https://app.remanso.test',
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
  expect((await headersFor('https://elsewhere.test')).has('access-control-allow-origin')).toBe(false);
});

test('clean-up removes expired codes and idle sessions, and nothing that is live', async () => {
  const [idle, active] = [await server.member(), await server.member()];
  for (const email of ['old@remanso.test', 'new@remanso.test'])
    await server.stranger.post('/auth/sign-up/code', { email, language: 'en' });
  await server.sql(`UPDATE email_codes SET expires_at = now() WHERE email = 'old@remanso.test'`);
  await server.sql(`UPDATE sessions SET expires_at = now() WHERE user_id = $1`, [idle.id]);
  await server.app.get(CleanUp).run();

  expect(await server.sql('SELECT email FROM email_codes')).toEqual([{ email: 'new@remanso.test' }]);
  expect(
    await server.sql('SELECT user_id FROM sessions WHERE user_id IN ($1, $2)', [idle.id, active.id]),
  ).toEqual([{ user_id: active.id }]);
  expect(server.logs.join()).not.toContain('clean-up failed');
});

test('a missing setting or a weak secret stops the start, by name', () => {
  expect(() => readSettings({ ...process.env, SERVER_SECRET: 'a'.repeat(40), SMTP_URL: '' })).toThrow(
    /SERVER_SECRET \(too weak.*SMTP_URL \(missing/,
  );
});

test('only loopback and listed hosts are reached without TLS', () => {
  const hosts = ['localhost', '127.0.0.1', 'db.internal', 'db.remanso.test', '127.0.0.1.remanso.test'];
  expect(
    hosts.map((host) => needsTls(`postgres://${host}/remanso`, { PRIVATE_HOSTS: ['db.internal'] })),
  ).toEqual([false, false, false, true, true]);
});
