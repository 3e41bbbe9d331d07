import { networkOf } from '@remanso/backend/limits/rate-limits';
import { startDevServer } from '@remanso/dev/server/dev-server';
import { afterAll, expect, test } from 'vitest';
import { fromAddress, fromNewNetwork } from '../support/networks';
import { accountsServer, newEmail, WRONG_CODE } from './accounts';

const server = await accountsServer();
const second = await startDevServer({
  env: {
    DATABASE_URL: server.settings.DATABASE_URL,
    PORT: '0',
    TRUSTED_PROXIES: '127.0.0.1',
    LOG_LEVEL: 'silent',
  },
});
afterAll(second.close);

const WRONG = 'b'.repeat(64);
const signIn = async (asker, request) => (await asker.post('/auth/sign-in', request)).status;
const reset = (code) => server.stranger.post('/auth/reset-password', { ...code, credential: WRONG });

async function repeat(times, step) {
  const results = [];
  for (let turn = 0; turn < times; turn++) results.push(await step(turn));
  return results;
}
const answered = (statuses) => statuses.filter((status) => status !== 429).length;

test('guesses are counted across servers, in parallel too, and the member still gets in', async () => {
  const member = await server.member();
  const guesses = Array.from({ length: 20 }, (_, turn) =>
    signIn(fromAddress([server, second][turn % 2].url, '203.0.113.1'), { ...member, credential: WRONG }),
  );
  expect(answered(await Promise.all(guesses))).toBe(10);
  expect(await signIn(fromAddress(server.url, '203.0.113.1'), member)).toBe(429);
  expect(await signIn(fromNewNetwork(server.url), member)).toBe(200);
});

test('a stranger on the member’s own network cannot lock out a device that has signed in before', async () => {
  const [member, stranger] = [await server.member(), await server.member()];
  const { devicePass } = await server.signIn(member);
  const home = fromNewNetwork(server.url);
  const askForCode = (pass?) =>
    home.post('/auth/reset-password/code', { ...member, language: 'en', devicePass: pass });
  await repeat(11, () => signIn(home, { ...member, credential: WRONG }));
  expect(answered(await repeat(7, async () => (await askForCode()).status))).toBe(5);

  const strangersPass = (await server.signIn(stranger)).devicePass;
  expect(await signIn(home, { ...member, devicePass: strangersPass })).toBe(429);
  expect(await signIn(home, { ...member, devicePass })).toBe(200);
  expect((await askForCode(devicePass)).status).toBe(202);
});

test('right passwords use up nothing', async () => {
  const [member, home] = [await server.member(), fromNewNetwork(server.url)];
  expect(answered(await repeat(12, () => signIn(home, member)))).toBe(12);
});

test('guessing from many networks leaves each few tries, and the member theirs', async () => {
  const member = await server.member();
  await repeat(50, () => signIn(fromNewNetwork(server.url), { ...member, credential: WRONG }));
  const next = fromNewNetwork(server.url);
  expect(answered(await repeat(6, () => signIn(next, { ...member, credential: WRONG })))).toBe(3);
  expect(await signIn(fromNewNetwork(server.url), member)).toBe(200);
});

test('one network cannot try a password on everyone', async () => {
  const sprayer = fromNewNetwork(server.url);
  const tries = Array.from({ length: 105 }, () => signIn(sprayer, { email: newEmail(), credential: WRONG }));
  expect(answered(await Promise.all(tries))).toBe(100);
});

test('a flood of requests brings few mails and unguessable codes, and the member can still reset', async () => {
  const { email } = await server.member();
  const flood = await repeat(40, () => server.askForCode('reset-password', email));
  expect(server.mailbox.mails.filter(({ to }) => to === email)).toHaveLength(10);
  expect(flood.filter(({ code }) => code.length === 6)).toHaveLength(6);
  await repeat(5, () => reset({ ...flood.at(-1), code: '0'.repeat(12) }));

  const own = await server.askForCode('reset-password', email);
  expect(own.code).toHaveLength(12);
  expect((await reset(own)).status).toBe(200);
  expect((await reset(flood.at(-2))).body).toEqual(WRONG_CODE);
});

test('other spellings of one mailbox win no more mails', async () => {
  const asker = fromNewNetwork(server.url);
  const ask = async (turn) =>
    (await asker.post('/auth/sign-up/code', { email: `s.ol+${turn}@remanso.test`, language: 'en' })).status;
  expect(answered(await repeat(7, ask))).toBe(5);
});

test('a session’s guesses at the password are limited, without touching other devices', async () => {
  const member = await server.member();
  const stolen = await server.signIn(member);
  const confirm = async (asker, credential) =>
    (await asker.post('/account/confirm', { proof: { credential } })).status;
  expect(answered(await repeat(12, () => confirm(stolen, WRONG)))).toBe(10);
  expect(await confirm(member, member.credential)).toBe(204);
});

test('one subscriber’s IPv6 addresses are one network', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:ff:9::2'));
  expect(networkOf('2001:db8:0:100::1')).not.toBe(networkOf('2001:db8::1'));
  expect(networkOf('::ffff:203.0.113.7')).toBe(networkOf('203.0.113.7'));
  expect(networkOf('203.0.113.8')).not.toBe(networkOf('203.0.113.7'));
});
