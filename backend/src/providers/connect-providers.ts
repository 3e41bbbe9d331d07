import { createPrivateKey } from 'node:crypto';
import type { Provider } from '@remanso/core/account';
import { SignJWT } from 'jose';
import * as z from 'zod';
import { parseEnvironment, type Environment } from '../settings/settings';
import { needsTls } from '../settings/tls';
import { OidcProvider, type OidcOptions, type OidcProviders } from './oidc-provider';

const ISSUERS: Record<Provider, string> = {
  apple: 'https://appleid.apple.com',
  google: 'https://accounts.google.com',
};

/** Where browsers reach this server, and so where providers send them back. */
const API_URL = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => url.startsWith('https:') || !needsTls(url, { PRIVATE_HOSTS: [] }), 'must be https')
  .transform((url) => url.replace(/\/$/, ''));

const APPLE_PRIVATE_KEY = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be the text of the .p8 file');
    return z.NEVER;
  }
});

const googleSettings = z.object({ GOOGLE_CLIENT_ID: z.string(), GOOGLE_CLIENT_SECRET: z.string() });
const appleSettings = z.object({
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY,
  APPLE_SERVICES_ID: z.string(),
  APPLE_BUNDLE_ID: z.string(),
});

/** With none of a provider's settings it is off. With some, the others are missing. */
function readIfGiven<Shape extends z.ZodRawShape>(settings: z.ZodObject<Shape>, env: Environment) {
  return Object.keys(settings.shape).some((name) => env[name]) ? parseEnvironment(settings, env) : undefined;
}

export function connectProviders(
  env: Environment,
  issuers = ISSUERS,
  extensions: OidcOptions['extensions'] = [],
): OidcProviders {
  const google = readIfGiven(googleSettings, env);
  const apple = readIfGiven(appleSettings, env);
  const addressesOf = (provider: Provider) => ({
    issuer: issuers[provider],
    callbackUrl: `${parseEnvironment(z.object({ API_URL }), env).API_URL}/auth/providers/${provider}/callback`,
    extensions,
  });

  return {
    google:
      google &&
      new OidcProvider({
        ...addressesOf('google'),
        clientId: google.GOOGLE_CLIENT_ID,
        clientSecret: async () => google.GOOGLE_CLIENT_SECRET,
        usesPkce: true,
        authorizationParameters: { prompt: 'select_account' },
      }),
    apple:
      apple &&
      new OidcProvider({
        ...addressesOf('apple'),
        clientId: apple.APPLE_SERVICES_ID,
        nativeClientId: apple.APPLE_BUNDLE_ID,
        clientSecret: (clientId) =>
          new SignJWT({ iss: apple.APPLE_TEAM_ID, sub: clientId, aud: issuers.apple })
            .setProtectedHeader({ alg: 'ES256', kid: apple.APPLE_KEY_ID })
            .setIssuedAt()
            .setExpirationTime('5m')
            .sign(apple.APPLE_PRIVATE_KEY),
        usesPkce: false,
        // Apple insists on a form POST once the e-mail address is asked for.
        authorizationParameters: { response_mode: 'form_post' },
      }),
  };
}
