import { hash, randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Provider } from '@remanso/core/account';
import { escape, once } from 'es-toolkit';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { listen } from '../listen';

type Form = Record<string, string | undefined>;

interface Registration {
  provider: Provider;
  clientId: string;
  nativeClientId?: string;
  redirectUri: string;
  isSecretRight(clientId: string, secret: string, issuer: string): Promise<boolean>;
}

/** What a test can make go wrong. */
interface Faults {
  isDown?: boolean;
  claims?: JWTPayload;
  signsWithStrangeKey?: boolean;
}

const refuse = (error: string) => Response.json({ error }, { status: 400 });
const page = (body: string) =>
  new Response(
    `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Local sign-in</title>${body}`,
    { headers: { 'content-type': 'text/html; charset=utf-8' } },
  );

/**
 * An OpenID provider on loopback, where any e-mail address signs in. It keeps the habits of the one it stands
 * for: exact redirect addresses, codes that work once, Google's PKCE, and Apple's form POST, signed client
 * secret, refresh tokens and address given only the first time.
 */
export async function startLocalIssuer(client: Registration) {
  const isApple = client.provider === 'apple';
  const keys = once(() => generateKeyPair('RS256'));
  const grants = new Map<string, Form>();
  const seenBefore = new Set<string>();
  /** Whose each unrevoked refresh token is. */
  const refreshTokens = new Map<string, Form>();
  const issuer = { faults: {} as Faults };

  async function idToken({ email = '', client_id, nonce }: Form) {
    const now = Math.floor(Date.now() / 1000);
    const address =
      isApple && seenBefore.has(email) ? {} : { email, email_verified: isApple ? 'true' : true };
    const sub = hash('sha1', client.provider + email);
    const claims = { iss: server.url, aud: client_id, sub, nonce, iat: now, exp: now + 600, ...address };
    const { privateKey } = await (issuer.faults.signsWithStrangeKey ? generateKeyPair('RS256') : keys());
    return new SignJWT({ ...claims, ...issuer.faults.claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'local' })
      .sign(privateKey);
  }

  function newCode(grant: Form) {
    const code = randomUUID();
    grants.set(code, grant);
    return code;
  }

  function authorize(asked: Form, { email, choice }: Form) {
    const isProper =
      asked.client_id === client.clientId &&
      asked.redirect_uri === client.redirectUri &&
      asked.response_type === 'code' &&
      asked.scope?.split(' ').includes('openid') &&
      (isApple ? asked.response_mode === 'form_post' : asked.code_challenge_method === 'S256');
    if (!isProper) return refuse('invalid_request');
    if (!choice) {
      return page(`<h1>Local stand-in for ${client.provider}</h1><form method="post">
        <label>E-mail <input name="email" type="email" required autofocus></label>
        <button name="choice" value="allow">Continue</button>
        <button name="choice" value="cancel" formnovalidate>Cancel</button></form>`);
    }

    const answer = new URLSearchParams({ state: asked.state ?? '' });
    if (choice === 'allow') answer.set('code', newCode({ ...asked, email }));
    else answer.set('error', isApple ? 'user_cancelled_authorize' : 'access_denied');
    if (!isApple) return Response.redirect(`${client.redirectUri}?${answer}&iss=${server.url}`);

    const inputs = [...answer].map(
      ([name, value]) => `<input type="hidden" name="${name}" value="${escape(value)}">`,
    );
    return page(
      `<form method="post" action="${client.redirectUri}">${inputs.join('')}</form><script>document.forms[0].submit()</script>`,
    );
  }

  async function exchange({ grant_type, code = '', client_id, redirect_uri, code_verifier }: Form) {
    const grant = grants.get(code);
    grants.delete(code);
    const isProper =
      grant &&
      grant_type === 'authorization_code' &&
      grant.client_id === client_id &&
      grant.redirect_uri === redirect_uri &&
      grant.code_challenge === (code_verifier && hash('sha256', code_verifier, 'base64url'));
    if (!isProper) return refuse('invalid_grant');

    const tokens = {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      id_token: await idToken(grant),
    };
    seenBefore.add(grant.email ?? '');
    if (!isApple) return Response.json(tokens);
    const refresh_token = randomUUID();
    refreshTokens.set(refresh_token, grant);
    return Response.json({ ...tokens, refresh_token });
  }

  function revoke({ token = '', client_id }: Form) {
    if (refreshTokens.get(token)?.client_id === client_id) refreshTokens.delete(token);
    return new Response();
  }

  async function answer(request: IncomingMessage): Promise<Response> {
    if (issuer.faults.isDown) return new Response(null, { status: 503 });
    const { pathname, searchParams } = new URL(request.url ?? '', server.url);
    const form: Form = Object.fromEntries(new URLSearchParams(await text(request)));
    const { client_id = '', client_secret = '' } = form;
    switch (pathname) {
      case '/.well-known/openid-configuration':
        return Response.json({
          issuer: server.url,
          authorization_endpoint: `${server.url}/authorize`,
          token_endpoint: `${server.url}/token`,
          revocation_endpoint: `${server.url}/revoke`,
          jwks_uri: `${server.url}/keys`,
          id_token_signing_alg_values_supported: ['RS256'],
          authorization_response_iss_parameter_supported: !isApple,
        });
      case '/keys':
        return Response.json({ keys: [{ ...(await exportJWK((await keys()).publicKey)), kid: 'local' }] });
      case '/authorize':
        return authorize(Object.fromEntries(searchParams), form);
      case '/token':
      case '/revoke':
        if (!(await client.isSecretRight(client_id, client_secret, server.url)))
          return refuse('invalid_client');
        return pathname === '/token' ? exchange(form) : revoke(form);
      default:
        return new Response(null, { status: 404 });
    }
  }

  const server: Awaited<ReturnType<typeof listen>> = await listen(async (request, response) => {
    const reply = await answer(request).catch(() => refuse('invalid_request'));
    response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text());
  });

  return Object.assign(issuer, server, {
    hasUnrevokedToken: (email: string) => [...refreshTokens.values()].some((grant) => grant.email === email),
    /** What Apple's sheet on an iPhone hands to the app. */
    async signInNatively(email: string, nonce: string) {
      const grant = { email, nonce, client_id: client.nativeClientId };
      return { code: newCode(grant), identityToken: await idToken(grant) };
    },
  });
}
