import { connectProviders } from '@remanso/backend/providers/connect-providers';
import { PROVIDERS } from '@remanso/core/account';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { answerOf, newVerifier, returnedBy, startUrl } from '../support/provider-flow';
import { accountsServer, NEW_MEMBER, newEmail } from './accounts';

const server = await accountsServer();
const { stranger, issuers, ticketFor } = server;
const REFUSED = { code: 'provider_refused' };
const signIn = async (ticket) => (await stranger.post('/auth/providers/sign-in', ticket)).body;

const FORGERIES = Object.entries({
  'a wrong audience': { claims: { aud: 'another.app' } },
  'a wrong issuer': { claims: { iss: 'https://issuer.test' } },
  'a wrong nonce': { claims: { nonce: 'another' } },
  'no nonce': { claims: { nonce: undefined } },
  'a wrong signature': { signsWithStrangeKey: true },
  'an expired token': { claims: { exp: Math.floor(Date.now() / 1000) - 120 } },
});
afterEach(() => PROVIDERS.forEach((provider) => (issuers[provider].faults = {})));

describe.each(PROVIDERS)('%s in a browser', (provider) => {
  const answer = (choice?) =>
    answerOf(startUrl(server.url, provider, newVerifier().challenge), newEmail(), choice);

  test('a newcomer consents, and the same subject opens that account ever after', async () => {
    const email = newEmail();
    const first = await ticketFor(provider, email);
    const ticket = { ...first, ...(await signIn(first)) };
    expect(ticket.registeredEmail).toBeNull();
    const signUp = (details) => stranger.post('/auth/providers/sign-up', { ...ticket, ...details });
    expect((await signUp({ ...NEW_MEMBER, isAdult: false })).body.fields).toEqual({ isAdult: 'required' });
    const { profile } = (await signUp(NEW_MEMBER)).body;
    expect((await signIn(await ticketFor(provider, email))).profile.id).toBe(profile.id);
  });

  test.each(FORGERIES)('%s is refused', async (_, faults) => {
    issuers[provider].faults = faults;
    expect(returnedBy(await (await answer()).deliver())).toEqual({ refusal: 'provider_refused' });
  });

  test('an answer works once, and its code in no other flow', async () => {
    const [used, unused, ...others] = await Promise.all([answer(), answer(), answer(), answer()]);
    expect(returnedBy(await used.deliver())).toHaveProperty('ticket');
    expect(returnedBy(await used.deliver())).toEqual({ refusal: 'provider_refused' });
    for (const [index, { fields }] of [used, unused].entries()) {
      const returned = await others[index].deliver({ ...others[index].fields, code: fields.code });
      expect(returnedBy(returned)).toEqual({ refusal: 'provider_refused' });
    }
  });

  test('a ticket works once, in time, and only with its verifier', async () => {
    const { email, id } = await server.joinWith(provider);
    const [ticket, late] = [await ticketFor(provider, email), await ticketFor(provider, email)];
    expect(await signIn({ ...ticket, verifier: late.verifier })).toEqual(REFUSED);
    expect((await signIn(ticket)).profile.id).toBe(id);
    expect(await signIn(ticket)).toEqual(REFUSED);
    await server.sql(`UPDATE provider_tickets SET expires_at = expires_at - interval '10 minutes'`);
    expect(await signIn(late)).toEqual(REFUSED);
  });

  test('cancelling returns to the app with nothing, and no other site is returned to', async () => {
    expect(returnedBy(await (await answer('cancel')).deliver())).toEqual({});
    const elsewhere = startUrl(
      server.url,
      provider,
      newVerifier().challenge,
      `${issuers.google.url}/signed-in`,
    );
    expect((await fetch(elsewhere, { redirect: 'manual' })).status).toBe(400);
  });

  test('a matching address opens no account until the member links it', async () => {
    const member = await server.member();
    const ticket = await ticketFor(provider, member.email);
    const newcomer = await signIn(ticket);
    expect(newcomer).toEqual({ ticket: expect.any(String), registeredEmail: member.email });

    await member.post('/account/providers', { ...ticket, ...newcomer });
    expect((await signIn(await ticketFor(provider, member.email))).profile.id).toBe(member.id);
    expect((await member.get('/account/providers')).body).toEqual([{ provider, email: member.email }]);

    await member.delete(`/account/providers/${provider}`);
    expect(await signIn(await ticketFor(provider, member.email))).not.toHaveProperty('tokens');
  });
});

describe('Apple’s native sheet', () => {
  const finish = async (answer) => (await stranger.post('/auth/providers/apple/native/finish', answer)).body;
  async function answer(email = newEmail()) {
    const { verifier, challenge } = newVerifier();
    const { state, nonce } = (await stranger.post('/auth/providers/apple/native/start', { challenge })).body;
    return { state, verifier, ...(await issuers.apple.signInNatively(email, nonce)) };
  }

  test('opens the account that was made in a browser, once', async () => {
    const { email, id } = await server.joinWith('apple');
    const given = await answer(email);
    expect((await signIn({ ...given, ...(await finish(given)) })).profile.id).toBe(id);
    expect(await finish(given)).toEqual(REFUSED);
    expect(await finish({ ...given, state: (await answer()).state })).toEqual(REFUSED);
    expect(await finish({ ...(await answer(email)), code: given.code })).toEqual(REFUSED);
  });

  test.each(FORGERIES)('%s is refused', async (_, faults) => {
    issuers.apple.faults = faults;
    const forged = await answer();
    issuers.apple.faults = {};
    expect(await finish(forged)).toEqual(REFUSED);
  });

  test('someone else’s code is refused', async () => {
    expect(await finish({ ...(await answer()), code: (await answer()).code })).toEqual(REFUSED);
  });
});

test('an unverified address reveals no account', async () => {
  const { email } = await server.member();
  issuers.google.faults = { claims: { email_verified: false } };
  expect((await signIn(await ticketFor('google', email))).registeredEmail).toBeNull();
});

test('a session alone links nothing, and only the member’s own identity confirms it', async () => {
  const member = await server.joinWith('apple');
  await server.age(member);
  const google = await ticketFor('google', newEmail());
  const confirm = async (email) =>
    member.post('/account/confirm', { proof: await ticketFor('apple', email) });

  expect((await confirm((await server.joinWith('apple')).email)).body).toEqual(REFUSED);
  expect((await member.post('/account/providers', google)).body).toEqual({ code: 'confirm_first' });
  await confirm(member.email);
  expect((await member.post('/account/providers', google)).status).toBe(204);
});

test('an identity opens one account, and the last way in cannot be removed', async () => {
  const [member, other] = [await server.joinWith('google'), await server.member()];
  expect((await other.post('/account/providers', await ticketFor('google', member.email))).body.code).toBe(
    'already_linked',
  );
  expect((await member.delete('/account/providers/google')).body.code).toBe('last_way_in');
  expect((await signIn(await ticketFor('google', member.email))).profile.id).toBe(member.id);
});

test('a provider that is not configured is not offered, and half a configuration stops the server', async () => {
  const { apple } = server.providers;
  onTestFinished(() => void Object.assign(server.providers, { apple }));
  server.providers.apple = connectProviders({}).apple;
  expect((await stranger.get('/auth/providers')).body).toEqual(['google']);
  expect((await stranger.post('/auth/providers/apple/native/start', newVerifier())).status).toBe(404);
  expect(() => connectProviders({ GOOGLE_CLIENT_ID: 'id' })).toThrow('GOOGLE_CLIENT_SECRET (missing)');
  expect(() => connectProviders({ GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' })).toThrow(
    'API_URL',
  );
  expect(() => connectProviders({ APPLE_PRIVATE_KEY: 'AuthKey.p8' })).toThrow('the text of the .p8 file');
});
