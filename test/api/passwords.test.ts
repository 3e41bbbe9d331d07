import { LETTERS } from '@remanso/backend/mail/letters';
import { expect, test } from 'vitest';
import { accountsServer, newEmail, WRONG_CODE } from './accounts';

const server = await accountsServer();
const credential = 'e'.repeat(64);
const askForCode = (email) => server.askForCode('reset-password', email);
const reset = (code) => server.stranger.post('/auth/reset-password', { ...code, credential });

test('a reset signs in, ends the other sessions, and its code works once', async () => {
  const member = await server.member();
  const code = await askForCode(member.email);
  expect((await reset(code)).body.profile.id).toBe(member.id);
  expect((await member.get('/profile')).status).toBe(401);
  expect(await server.refresh(member.tokens)).toEqual({ code: 'session_ended' });
  expect((await server.signIn(member)).status).toBe(400);
  expect((await server.signIn({ ...member, credential })).status).toBe(200);
  expect((await reset(code)).body).toEqual(WRONG_CODE);
});

test('mail is in the member’s language, whoever asks, and they hear of the change', async () => {
  const { email } = await server.member({ language: 'zh' });
  const code = await askForCode(email);
  expect(server.mailbox.mails[0].subject).toBe('你的静湾验证码');
  await reset(code);
  expect(server.mailbox.mails[0].text).toContain('你的密码已更改');
});

test('no subject says more than the app’s name', () => {
  const subjects = Object.values(LETTERS).flatMap((letters) =>
    Object.values(letters).map(
      (letter) => (typeof letter === 'function' ? letter('123456') : letter).subject,
    ),
  );
  for (const subject of subjects)
    expect(subject).toMatch(
      /^(Your Remanso (code|account)|Tu (código|cuenta) de Remanso|你的静湾(验证码|账号))$/,
    );
});

test('a reset answers alike for an address without an account', async () => {
  const email = newEmail();
  expect(await askForCode(email)).toEqual({ challengeId: expect.any(String), code: undefined });
  expect(server.mailbox.mails[0].to).toBe(email);
});

test('a sign-up code resets nothing', async () => {
  const email = newEmail();
  const code = await server.askForCode('sign-up', email);
  await server.member({ email });
  expect((await reset(code)).body).toEqual(WRONG_CODE);
});

test.each(['the current password', 'a mailed code'])(
  '%s changes the password and keeps only this session',
  async (way) => {
    const member = await server.member();
    const other = await server.signIn(member);
    const proof =
      way === 'a mailed code' ? await askForCode(member.email) : { credential: member.credential };
    expect((await member.put('/account/password', { proof, credential, keys: [] })).status).toBe(200);
    expect((await member.get('/profile')).status).toBe(200);
    expect((await other.get('/profile')).status).toBe(401);
    expect((await server.signIn({ ...member, credential })).status).toBe(200);
  },
);

test('a session alone changes no password, even with a code for another address', async () => {
  const [member, thief] = [await server.member(), await server.member()];
  const change = async (proof) =>
    (await member.put('/account/password', { proof, credential, keys: [] })).body;
  expect((await change({ credential })).fields).toEqual({ password: 'wrong_password' });
  expect(await change(await askForCode(thief.email))).toEqual(WRONG_CODE);
  expect((await server.signIn(member)).status).toBe(200);
});

test('a sign-in that races a reset does not outlive it', async () => {
  const member = await server.member();
  const code = await askForCode(member.email);
  const [, ...racers] = await Promise.all([
    reset(code),
    ...Array.from({ length: 8 }, () => server.signIn(member)),
  ]);
  for (const racer of racers) expect((await racer.get('/profile')).status).toBe(401);
});
