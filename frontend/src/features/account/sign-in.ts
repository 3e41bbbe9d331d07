import { CONSENT_VERSION } from '@remanso/core/account';
import type {
  CodeChallenge,
  CodeRequest,
  SignedIn,
  SignInRequest,
  SignUpRequest,
} from '@remanso/core/contracts';
import { apiWithToken, publicApi } from '@/lib/api/client';
import { deviceTimeZone } from '@/lib/device-locale';
import { beginSession } from '@/lib/session/lifecycle';
import { mergeRing } from '@/lib/vault/merge-ring';
import type { PasswordKeys } from '@/lib/vault/password';
import { useSettings } from '@/store/settings';

async function enter(signedIn: SignedIn, { wrappingKey }: PasswordKeys) {
  await mergeRing(apiWithToken(signedIn.tokens.accessToken), signedIn.profile.id, signedIn.keys, wrappingKey);
  await beginSession(signedIn);
}

export async function signIn(email: string, keys: PasswordKeys) {
  const request: SignInRequest = { email, credential: keys.credential };
  await enter(await publicApi.post<SignedIn>('/auth/sign-in', request), keys);
}

export function requestSignUpCode(email: string) {
  const request: CodeRequest = { email, language: useSettings.getState().language };
  return publicApi.post<CodeChallenge>('/auth/sign-up/code', request);
}

export async function signUp(
  details: Pick<SignUpRequest, 'challengeId' | 'code' | 'country'>,
  keys: PasswordKeys,
) {
  const request: SignUpRequest = {
    ...details,
    credential: keys.credential,
    language: useSettings.getState().language,
    timeZone: deviceTimeZone(),
    isAdult: true,
    consentVersion: CONSENT_VERSION,
  };
  await enter(await publicApi.post<SignedIn>('/auth/sign-up', request), keys);
}
