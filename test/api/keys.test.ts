import { expect, test } from 'vitest';
import { randomKey } from '@/lib/vault/box';
import { newDataKey } from '@/lib/vault/vault';
import { openRing, proofOf, recoveryKeyOf, recoverySecretOf, wrapRing } from '@/lib/vault/wraps';
import { times } from '../support/times';
import { accountsServer } from './accounts';

const server = await accountsServer();
const junk = () => wrapRing([newDataKey()], { wrappingKey: randomKey() })[0];

async function withTwoKeys() {
  const member = await server.member();
  const [ring, wrappingKey] = [[newDataKey(), newDataKey()], randomKey()];
  const { body } = await member.post('/keys', {
    credential: member.credential,
    keys: wrapRing(ring, { wrappingKey }),
  });
  await server.age(member);
  return { member, ring, wrappingKey, before: body };
}

test('the password, either code or either key opens the whole ring, and nothing else does', async () => {
  const { ring, wrappingKey, before } = await withTwoKeys();
  expect(openRing(before, [], wrappingKey)).toEqual(ring);
  for (const key of ring) {
    expect(openRing(before, [key])).toEqual(ring);
    expect(openRing(before, [], recoveryKeyOf(recoverySecretOf(key)))).toEqual(ring);
  }
  expect(openRing(before, [], randomKey())).toEqual([]);
});

test('a stolen session replaces no wrap, even with the keys themselves', async () => {
  const { member, ring, before } = await withTwoKeys();
  const forged = { ...junk(), keyId: ring[0].keyId, ringWraps: { [ring[1].keyId]: junk().recoveryWrap } };
  expect((await member.post('/keys', { keys: [forged] })).status).toBe(400);
  const keys = [{ ...forged, proof: proofOf(ring[0]) }];
  expect((await member.post('/keys', { keys, credential: 'f'.repeat(64) })).status).toBe(400);
  expect((await member.post('/keys', { keys })).body).toEqual(before);
});

test('whoever takes over the mailbox can neither open nor replace a wrap', async () => {
  const { member, ring, wrappingKey } = await withTwoKeys();
  const credential = 'f'.repeat(64);
  const code = await server.askForCode('reset-password', member.email);
  const { tokens } = (await server.stranger.post('/auth/reset-password', { ...code, credential })).body;
  const intruder = server.as(tokens.accessToken);
  expect(
    (await intruder.post('/keys', { credential, keys: [{ ...junk(), keyId: ring[0].keyId }] })).status,
  ).toBe(400);
  expect(openRing((await intruder.get('/keys')).body, [], wrappingKey)).toEqual(ring);
});

test('a stolen session cannot fill the ring, or delete the account with a key of its own', async () => {
  const { member, ring } = await withTwoKeys();
  const planted = Array.from({ length: 4 }, junk);
  await member.post('/keys', { keys: planted });
  expect((await member.post('/keys', { keys: [junk()] })).body).toEqual({ code: 'confirm_first' });
  expect((await member.post('/keys', { keys: wrapRing(ring) })).status).toBe(200);
  expect((await (await server.signIn(member)).post('/keys', { keys: [junk()] })).status).toBe(200);

  const remove = (keyProofs) => member.delete('/account', { confirmation: 'DELETE', keyProofs });
  expect((await remove([])).body).toEqual({ code: 'confirm_first' });
  expect((await remove([planted[0].proof])).body).toEqual({ code: 'confirm_first' });
  expect((await remove([proofOf(ring[0])])).status).toBe(204);
});

test('of many first keys sent at once, one is kept', async () => {
  const member = await server.member();
  const answers = await times(8, () => member.post('/keys', { keys: [junk()], onlyIfFirst: true }));
  expect(new Set(answers.flatMap(({ body }) => body.map(({ keyId }) => keyId))).size).toBe(1);
});
