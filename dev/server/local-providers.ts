import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { connectProviders } from '@remanso/backend/providers/connect-providers';
import { jwtVerify } from 'jose';
import { allowInsecureRequests } from 'openid-client';
import { startLocalIssuer } from './local-issuer';

/** Starts a local Google and Apple, and connects the server's real clients to them. */
export async function startLocalProviders(API_URL: string) {
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const env = {
    API_URL,
    GOOGLE_CLIENT_ID: 'remanso-local',
    GOOGLE_CLIENT_SECRET: randomUUID(),
    APPLE_TEAM_ID: 'LOCALTEAM1',
    APPLE_KEY_ID: 'LOCALKEY01',
    APPLE_PRIVATE_KEY: appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    APPLE_SERVICES_ID: 'app.remanso.web',
    APPLE_BUNDLE_ID: 'app.remanso',
  };

  const google = await startLocalIssuer({
    provider: 'google',
    clientId: env.GOOGLE_CLIENT_ID,
    redirectUri: `${API_URL}/auth/providers/google/callback`,
    isSecretRight: async (_, secret) => secret === env.GOOGLE_CLIENT_SECRET,
  });
  const apple = await startLocalIssuer({
    provider: 'apple',
    clientId: env.APPLE_SERVICES_ID,
    nativeClientId: env.APPLE_BUNDLE_ID,
    redirectUri: `${API_URL}/auth/providers/apple/callback`,
    isSecretRight: (subject, secret, audience) =>
      jwtVerify(secret, appleKey.publicKey, {
        algorithms: ['ES256'],
        issuer: env.APPLE_TEAM_ID,
        subject,
        audience,
        requiredClaims: ['iat', 'exp'],
      }).then(
        ({ protectedHeader }) => protectedHeader.kid === env.APPLE_KEY_ID,
        () => false,
      ),
  });

  return {
    providers: connectProviders(env, { google: google.url, apple: apple.url }, [allowInsecureRequests]),
    issuers: { google, apple },
    close() {
      google.close();
      apple.close();
    },
  };
}
