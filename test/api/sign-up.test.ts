import { expect, test } from 'vitest';
import { times } from '../support/times';
import { accountsServer, NEW_MEMBER, newEmail, WRONG_CODE } from './accounts';

const server = await accountsServer();
const { stranger } = server;
const details = { ...NEW_MEMBER, credential: 'a'.repeat(64) };

const askForCode = (email = newEmail()) => server.askForCode('sign-up', email);
const signUp = (challenge) => stranger.post('/auth/sign-up', { ...details, ...challenge });

test('a mailed code makes one account, with an alias', async () => {
  const challenge = await askForCode('luz@remanso.test');
  expect(server.mailbox.mails[0].subject).toBe('Tu código de Remanso');
  expect((await signUp(challenge)).body.profile).toMatchObject({
    alias: expect.stringMatching(/^[A-Z][a-z]+[A-Z][a-z]+\d+$/),
    country: 'CO',
    role: 'member',
  });
  expect((await signUp(challenge)).body).toEqual(WRONG_CODE);
  expect(
    (await stranger.post('/auth/sign-in', { email: ' LUZ@remanso.test', credential: details.credential }))
      .status,
  ).toBe(200);
});

test('a code dies after five wrong tries, or ten minutes', async () => {
  const guessed = await askForCode();
  const wrong = guessed.code === '000000' ? '111111' : '000000';
  await times(5, () => signUp({ ...guessed, code: wrong }));
  expect((await signUp(guessed)).body).toEqual(WRONG_CODE);

  const old = await askForCode();
  await server.sql(`UPDATE email_codes SET expires_at = expires_at - interval '10 minutes'`);
  expect((await signUp(old)).body).toEqual(WRONG_CODE);
});

test('nobody can find out who has an account', async () => {
  const { email } = await server.member();
  expect(await askForCode(email)).toEqual({ challengeId: expect.any(String), code: undefined });

  const signIn = async (email) =>
    (await stranger.post('/auth/sign-in', { email, credential: 'b'.repeat(64) })).body;
  expect(await signIn(email)).toEqual({ code: 'invalid', fields: { password: 'wrong_sign_in' } });
  expect(await signIn('nobody@remanso.test')).toEqual(await signIn(email));
});

test('a member changes their settings, but not their role or alias', async () => {
  const member = await server.member();
  const { body } = await member.patch('/profile', { country: 'CL', role: 'admin', alias: 'Chosen1' });
  expect(body).toMatchObject({ country: 'CL', role: 'member', alias: member.alias });
  expect((await member.patch('/profile', { timeZone: 'Mars/Olympus' })).body.fields).toEqual({
    timeZone: 'invalid',
  });
});
