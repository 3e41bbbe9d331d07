import * as z from 'zod';
import { ACCOUNT_LIMITS, CONSENT_VERSION } from '../account';
import { countCharacters } from '../text';
import { country, email, id, language, timeZone } from './fields';
import type { Profile } from './profile';

/** The half of the stretched password that proves who is signing in. The password itself is never sent. */
const credential = z.string().regex(/^[0-9a-f]{64}$/);
const code = z
  .string('required')
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${ACCOUNT_LIMITS.codeDigits}}$`), 'wrong_code');
const newPassword = z
  .string()
  .refine((value) => countCharacters(value) >= ACCOUNT_LIMITS.passwordMin, 'password_short')
  .refine((value) => countCharacters(value) <= ACCOUNT_LIMITS.passwordMax, 'too_long');
const ticked = z.boolean().refine(Boolean, 'required');

export const signInForm = z.object({ email, password: z.string().min(1, 'required') });
export const signUpForm = z.object({
  email,
  password: newPassword,
  country,
  isAdult: ticked,
  consents: ticked,
});
export type SignUpForm = z.infer<typeof signUpForm>;
export const codeForm = z.object({ code });

export const codeRequest = z.object({ email, language });
export type CodeRequest = z.infer<typeof codeRequest>;
export interface CodeChallenge {
  challengeId: string;
}

export const signUpRequest = z.object({
  challengeId: id,
  code,
  credential,
  language,
  country,
  timeZone,
  isAdult: z.literal(true, 'required'),
  consentVersion: z.literal(CONSENT_VERSION, 'required'),
});
export type SignUpRequest = z.infer<typeof signUpRequest>;

export const signInRequest = z.object({ email, credential });
export type SignInRequest = z.infer<typeof signInRequest>;

export const refreshRequest = z.object({ refreshToken: z.string().max(200) });
export type RefreshRequest = z.infer<typeof refreshRequest>;

export const wrappedKey = z.object({
  keyId: z.string().regex(/^[0-9a-f]{16}$/),
  passwordWrap: z.base64().max(200),
});
export type WrappedKey = z.infer<typeof wrappedKey>;
export const keysRequest = z.object({
  keys: z.array(wrappedKey).min(1).max(ACCOUNT_LIMITS.dataKeys, 'too_many'),
});
export type KeysRequest = z.infer<typeof keysRequest>;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignedIn {
  tokens: Tokens;
  profile: Profile;
  keys: WrappedKey[];
}
