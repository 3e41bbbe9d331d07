import type { Provider } from '@remanso/core/account';
import type { BrowserAnswer, NativeAnswer } from '@remanso/core/contracts';
import { email } from '@remanso/core/contracts/fields';
import { createRemoteJWKSet, jwtVerify, type JWTPayload } from 'jose';
import * as oidc from 'openid-client';

const TIMEOUT_SECONDS = 8;
const CLOCK_TOLERANCE_SECONDS = 30;

export interface OidcOptions {
  issuer: string;
  callbackUrl: string;
  clientId: string;
  /** The iOS app's own client, for Apple's native sheet. */
  nativeClientId?: string;
  clientSecret(clientId: string): Promise<string>;
  usesPkce: boolean;
  authorizationParameters: Record<string, string>;
  /** Applied to each openid-client configuration. */
  extensions: ((configuration: oidc.Configuration) => void)[];
}

/** What binds a provider's answer to one flow. */
export interface FlowChecks {
  state: string;
  nonce: string;
  pkceVerifier: string;
}

export interface Vouched {
  subject: string;
  /** Only when the provider has verified it. Apple may leave it out after the first sign-in. */
  email: string | null;
  clientId: string;
  refreshToken?: string;
}

// Apple writes the flag as a string.
const verifiedEmail = (claims: JWTPayload) =>
  String(claims.email_verified) === 'true' ? (email.safeParse(claims.email).data ?? null) : null;

/** One OpenID Connect provider. Each `verify` checks signature, issuer, audience, expiry and nonce, or rejects. */
export class OidcProvider {
  private metadata?: oidc.ServerMetadata;
  private signingKeys?: ReturnType<typeof createRemoteJWKSet>;

  constructor(private readonly options: OidcOptions) {}

  async authorizationUrl({ state, nonce, pkceVerifier }: FlowChecks): Promise<string> {
    const { clientId, callbackUrl, usesPkce, authorizationParameters } = this.options;
    return oidc.buildAuthorizationUrl(await this.client(clientId), {
      ...authorizationParameters,
      redirect_uri: callbackUrl,
      scope: 'openid email',
      state,
      nonce,
      ...(usesPkce && {
        code_challenge: await oidc.calculatePKCECodeChallenge(pkceVerifier),
        code_challenge_method: 'S256',
      }),
    }).href;
  }

  async verifyBrowserAnswer(
    answer: BrowserAnswer,
    { state, nonce, pkceVerifier }: FlowChecks,
  ): Promise<Vouched> {
    const { clientId, callbackUrl, usesPkce } = this.options;
    const tokens = await oidc.authorizationCodeGrant(
      await this.client(clientId),
      new URL(`${callbackUrl}?${new URLSearchParams(answer)}`),
      { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: usesPkce ? pkceVerifier : undefined },
    );
    const person = await this.verifyIdToken(tokens.id_token ?? '', clientId, nonce);
    return { ...person, clientId, refreshToken: tokens.refresh_token };
  }

  /** The code is exchanged too: that spends it, and yields the token to revoke when the account is deleted. */
  async verifyNativeAnswer({ identityToken, code }: NativeAnswer, { nonce }: FlowChecks): Promise<Vouched> {
    const clientId = this.options.nativeClientId;
    if (!clientId) throw new Error('This provider has no native client.');
    const person = await this.verifyIdToken(identityToken, clientId, nonce);
    const tokens = await oidc.genericGrantRequest(await this.client(clientId), 'authorization_code', {
      code,
    });
    if (tokens.claims()?.sub !== person.subject) throw new Error('The code belongs to someone else.');
    return { ...person, clientId, refreshToken: tokens.refresh_token };
  }

  async revoke(clientId: string, refreshToken: string) {
    await oidc.tokenRevocation(await this.client(clientId), refreshToken, {
      token_type_hint: 'refresh_token',
    });
  }

  private async verifyIdToken(idToken: string, audience: string, nonce: string) {
    const { issuer, jwks_uri = '' } = await this.discover();
    this.signingKeys ??= createRemoteJWKSet(new URL(jwks_uri));
    const { payload } = await jwtVerify(idToken, this.signingKeys, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    if (payload.nonce !== nonce || !payload.sub) throw new Error('The token belongs to another sign-in.');
    return { subject: payload.sub, email: verifiedEmail(payload) };
  }

  /** Asked at first use, so that a provider's outage never stops the server from starting. */
  private async discover() {
    const { issuer, clientId, extensions } = this.options;
    const how = { execute: extensions, timeout: TIMEOUT_SECONDS };
    this.metadata ??= (await oidc.discovery(new URL(issuer), clientId, {}, undefined, how)).serverMetadata();
    return this.metadata;
  }

  /** Made for each call, because Apple's client secret is a token that expires. */
  private async client(clientId: string) {
    const { clientSecret, extensions } = this.options;
    const client = new oidc.Configuration(await this.discover(), clientId, await clientSecret(clientId));
    client.timeout = TIMEOUT_SECONDS;
    for (const extend of extensions) extend(client);
    return client;
  }
}

/** Those that the operator has configured. */
export type OidcProviders = Partial<Record<Provider, OidcProvider>>;
export const OIDC_PROVIDERS = Symbol('OIDC providers');
