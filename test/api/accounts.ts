import { randomUUID } from 'node:crypto';
import { CONSENT_VERSION } from '@remanso/core/account';
import { readCode } from '@remanso/dev/server/mailbox';
import { fromNewNetwork } from '../support/networks';
import { answerOf, newVerifier, returnedBy, startUrl } from '../support/provider-flow';
import { testServer } from './server';

export const newEmail = () => `${randomUUID()}@remanso.test`;
export const NEW_MEMBER = {
  language: 'es',
  country: 'CO',
  timeZone: 'America/Bogota',
  isAdult: true,
  consentVersion: CONSENT_VERSION,
};
export const WRONG_CODE = { code: 'invalid', fields: { code: 'wrong_code' } };

/** A server behind a proxy, with the steps that tests of accounts share. */
export async function accountsServer() {
  const server = await testServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });

  async function ticketFor(provider, email) {
    const { verifier, challenge } = newVerifier();
    const { deliver } = await answerOf(startUrl(server.url, provider, challenge), email);
    return { ...returnedBy(await deliver()), verifier };
  }

  return {
    ...server,
    ticketFor,
    async joinWith(provider, email = newEmail()) {
      const request = { ...NEW_MEMBER, ...(await ticketFor(provider, email)) };
      const { profile, tokens } = (await server.stranger.post('/auth/providers/sign-up', request)).body;
      return { ...profile, email, tokens, ...server.as(tokens.accessToken) };
    },
    async askForCode(purpose, email, asker = fromNewNetwork(server.url)) {
      const { body } = await asker.post(`/auth/${purpose}/code`, { email, language: 'es' });
      return { ...body, code: await readCode(server.mailbox.pageUrl, email) };
    },
    async signIn({ email, credential, device }) {
      const { body, status } = await fromNewNetwork(server.url).post('/auth/sign-in', {
        email,
        credential,
        device,
      });
      return { ...body, status, ...server.as(body.tokens?.accessToken) };
    },
    refresh: async ({ refreshToken }, attempt?) =>
      (await server.stranger.post('/auth/refresh', { refreshToken, attempt })).body,
    /** Makes the member's sign-ins an hour old. */
    age: ({ id }) =>
      server.sql(`UPDATE sessions SET confirmed_at = now() - interval '1 hour' WHERE user_id = $1`, [id]),
  };
}
