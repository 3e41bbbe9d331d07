import { expect, test } from 'vitest';
import { testServer } from './server';

const server = await testServer();
const refresh = async ({ refreshToken }) =>
  (await server.stranger.post('/auth/refresh', { refreshToken })).body;
const statusWith = async ({ accessToken }) => (await server.as(accessToken).get('/profile')).status;

test('an expired access token is replaced through the refresh token', async () => {
  const { tokens, id } = await server.member();
  await server.sql(`UPDATE sessions SET refreshed_at = now() - interval '16 minutes' WHERE user_id = $1`, [
    id,
  ]);
  expect(await statusWith(tokens)).toBe(401);
  const next = await refresh(tokens);
  expect(next.refreshToken).not.toBe(tokens.refreshToken);
  expect(await statusWith(next)).toBe(200);
});

test('a refresh whose reply was lost can be repeated', async () => {
  const { tokens } = await server.member();
  await refresh(tokens);
  expect(await statusWith(await refresh(tokens))).toBe(200);
});

test('reusing a spent refresh token ends the session', async () => {
  const { tokens } = await server.member();
  const next = await refresh(tokens);
  expect(await statusWith(next)).toBe(200);
  expect(await refresh(tokens)).toEqual({ code: 'session_ended' });
  expect(await statusWith(next)).toBe(401);
});

test('signing out ends both tokens', async () => {
  const member = await server.member();
  await member.post('/auth/sign-out');
  expect(await statusWith(member.tokens)).toBe(401);
  expect(await refresh(member.tokens)).toEqual({ code: 'session_ended' });
});
