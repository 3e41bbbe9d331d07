import { expect, test } from 'vitest';
import { accountsServer } from './accounts';

const server = await accountsServer();
const { refresh } = server;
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

test('a request that was held up until after its own retry signs nobody out', async () => {
  const { tokens } = await server.member();
  const next = await refresh(tokens, 'one-attempt');
  expect(await statusWith(next)).toBe(200);
  expect(await refresh(tokens, 'one-attempt')).toEqual(next);
  expect(await statusWith(next)).toBe(200);
  expect(await refresh(tokens, 'from-a-copy')).toEqual({ code: 'session_ended' });
});

test('an unknown or long unused token ends the session, and erases nothing', async () => {
  const { tokens, id } = await server.member();
  await server.sql(`UPDATE sessions SET expires_at = now() - interval '1 minute' WHERE user_id = $1`, [id]);
  expect(await refresh(tokens)).toEqual({ code: 'session_ended' });
  expect(await refresh({ refreshToken: 'never.issued' })).toEqual({ code: 'session_ended' });
});

async function withSecondDevice() {
  const member = await server.member();
  const other = await server.signIn({ ...member, device: { kind: 'app', name: 'Moto G' } });
  const listed = async () => (await member.get('/devices')).body.find(({ name }) => name === 'Moto G');
  return { member, other, listed, path: `/devices/${(await listed()).id}` };
}

test('a device that was signed out stays listed, and can still be erased', async () => {
  const { member, other, listed, path } = await withSecondDevice();
  expect(await listed()).toMatchObject({ kind: 'app', state: 'signedIn' });
  await member.post(`${path}/sign-out`);
  expect(await statusWith(other.tokens)).toBe(401);
  expect(await refresh(other.tokens)).toEqual({ code: 'session_ended' });
  expect((await listed()).state).toBe('signedOut');

  await member.post(`${path}/erase`);
  expect(await listed()).toBeUndefined();
  // The order stands for as long as the device may have missed it.
  expect(await refresh(other.tokens)).toEqual({ code: 'erase' });
  expect((await server.stranger.post('/auth/end', other.tokens)).body).toEqual({ code: 'erase' });
  expect(await statusWith(member.tokens)).toBe(200);
});

test('erasing a device takes a fresh sign-in', async () => {
  const { member, path } = await withSecondDevice();
  await server.age(member);
  await member.post('/account/confirm', { proof: { credential: 'f'.repeat(64) } });
  expect((await member.post(`${path}/erase`)).body).toEqual({ code: 'confirm_first' });
  await member.post('/account/confirm', { proof: { credential: member.credential } });
  expect((await member.post(`${path}/erase`)).status).toBe(204);
});
