import * as z from 'zod';
import {
  ACCOUNT_LIMITS,
  CONSENT_VERSION,
  DELETE_WORD,
  DEVICE_KINDS,
  PROVIDERS,
  type Provider,
} from '../account';
import { countCharacters } from '../text';
import { country, email, id, language, text, timeZone } from './fields';
import type { Profile } from './profile';

const { codeDigits, longCodeDigits, keysPerDevice } = ACCOUNT_LIMITS;

const hex = (bytes: number) => z.string().regex(new RegExp(`^[0-9a-f]{${bytes * 2}}$`));
const token = (max = 200) =>
  z
    .string()
    .regex(/^[!-~]*$/)
    .max(max);

/** The half of the stretched password that proves who is signing in. The password itself is never sent. */
const credential = hex(32);
const code = z
  .string('required')
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^(\\d{${codeDigits}}|\\d{${longCodeDigits}})$`), 'wrong_code');
const mailedCode = z.object({ challengeId: id, code });
export type MailedCode = z.infer<typeof mailedCode>;

// Forms

const typed = z.string().min(1, 'required');
const newPassword = z
  .string()
  .refine((value) => countCharacters(value) >= ACCOUNT_LIMITS.passwordMin, 'password_short')
  .refine((value) => countCharacters(value) <= ACCOUNT_LIMITS.passwordMax, 'too_long');
const ticked = z.boolean().refine(Boolean, 'required');

export const signInForm = z.object({ email, password: typed });
export const consentForm = z.object({ country, isAdult: ticked, consents: ticked });
export type ConsentForm = z.infer<typeof consentForm>;
export const resetForm = z.object({ email, password: newPassword });
export const signUpForm = resetForm.extend(consentForm.shape);
export const changePasswordForm = z.object({ password: typed, newPassword });
export const passwordForm = z.object({ password: typed });
export const codeForm = z.object({ code });
export const unlockForm = z.object({ secret: typed });
export const deletionForm = z.object({
  confirmation: z
    .string('type_delete')
    .refine((word) => word.normalize('NFKC').trim().toUpperCase() === DELETE_WORD, 'type_delete'),
});

// Signing in with a password

const device = z.object({ kind: z.enum(DEVICE_KINDS), name: text(0, 100) });
export type DeviceLabel = z.infer<typeof device>;

/** From this device's last sign-in. It earns tries of its own, which no stranger can use up. */
const devicePass = token().optional();

export const codeRequest = z.object({ email, language, devicePass });
export type CodeRequest = z.infer<typeof codeRequest>;
export interface CodeChallenge {
  challengeId: string;
}

const newMember = z.object({
  language,
  country,
  timeZone,
  isAdult: z.literal(true, 'required'),
  consentVersion: z.literal(CONSENT_VERSION, 'required'),
  device: device.optional(),
});
export type NewMember = z.infer<typeof newMember>;

export const signUpRequest = newMember.extend({ ...mailedCode.shape, credential });
export type SignUpRequest = z.infer<typeof signUpRequest>;

export const signInRequest = z.object({ email, credential, devicePass, device: device.optional() });
export type SignInRequest = z.infer<typeof signInRequest>;

export const resetRequest = mailedCode.extend({ credential, device: device.optional() });
export type ResetRequest = z.infer<typeof resetRequest>;

export interface SignedIn {
  tokens: Tokens;
  profile: Profile;
  keys: WrappedKey[];
  /** Without any, a device that can open no key has nothing to recover. */
  hasSealedRecords: boolean;
  devicePass?: string;
}

// Sessions

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export const refreshRequest = z.object({
  refreshToken: token(),
  /** Random, and the same each time one device sends this token: it tells a late repeat from a stolen copy. */
  attempt: token().optional(),
});
export type RefreshRequest = z.infer<typeof refreshRequest>;

export const deviceParams = z.object({ id });
export type DeviceParams = z.infer<typeof deviceParams>;

export interface Device extends DeviceLabel {
  id: string;
  /** A `signedOut` device still holds its sealed copy of the journal. */
  state: 'current' | 'signedIn' | 'signedOut';
  signedInAt: string;
  lastSeenAt: string;
}

// Google and Apple

export const providerParams = z.object({ provider: z.enum(PROVIDERS) });
export type ProviderParams = z.infer<typeof providerParams>;

/** `challenge` is the SHA-512 of a verifier that only the app knows. */
export const nativeStart = z.object({ challenge: hex(64) });
export type NativeStart = z.infer<typeof nativeStart>;
export interface NativeFlow {
  state: string;
  nonce: string;
}
export const nativeAnswer = z.object({ state: token(), code: token(2000), identityToken: token(8000) });
export type NativeAnswer = z.infer<typeof nativeAnswer>;

export const browserStart = nativeStart.extend({ returnTo: token(500) });
export type BrowserStart = z.infer<typeof browserStart>;
export const browserAnswer = z.object({
  state: token(),
  code: token(2000).optional(),
  iss: token().optional(),
  error: token().optional(),
});
export type BrowserAnswer = z.infer<typeof browserAnswer>;

/** Stands for a provider's answer. It works once, and only with the verifier that began the flow. */
export const providerTicket = z.object({ ticket: token(), verifier: hex(32) });
export type ProviderTicket = z.infer<typeof providerTicket>;

export const providerSignIn = providerTicket.extend({ device: device.optional() });
export type ProviderSignIn = z.infer<typeof providerSignIn>;
export const providerSignUp = newMember.extend(providerTicket.shape);
export type ProviderSignUp = z.infer<typeof providerSignUp>;

/** Someone a provider vouches for who has no account yet. The new ticket signs them up, or links them. */
export interface Newcomer {
  ticket: string;
  /** Their verified address, when it already signs in to an account with a password. */
  registeredEmail: string | null;
}

export interface LinkedProvider {
  provider: Provider;
  email: string | null;
}

// Keys

const keyId = hex(8);
const wrap = z.base64().length(96);
/** Derived from a data key, so it shows that the sender holds that key without revealing it. */
const keyProof = hex(32);

const keyDeposit = z.object({
  keyId,
  proof: keyProof,
  recoveryWrap: wrap,
  passwordWrap: wrap.optional(),
  /** This key under each other key of the ring, so that opening one opens all. */
  ringWraps: z.record(keyId, wrap),
  isCodeSaved: z.boolean(),
});
export type KeyDeposit = z.infer<typeof keyDeposit>;
const keyDeposits = z.array(keyDeposit).max(keysPerDevice, 'too_many');

export interface WrappedKey extends Omit<KeyDeposit, 'proof' | 'passwordWrap'> {
  passwordWrap: string | null;
  /** False after a reset on a device that lacked this key: the wrap is still under the earlier password. */
  isPasswordCurrent: boolean;
}

export const keysRequest = z.object({
  keys: keyDeposits,
  /** Password wraps are stored only when this is right. */
  credential: credential.optional(),
  /** Stores nothing if the account has a key already, as when another device was quicker. */
  onlyIfFirst: z.boolean().optional(),
});
export type KeysRequest = z.infer<typeof keysRequest>;

// The account, once signed in

export const passwordChange = z.object({
  proof: z.union([z.object({ credential }), mailedCode]),
  credential,
  keys: keyDeposits,
});
export type PasswordChange = z.infer<typeof passwordChange>;

export const confirmation = z.object({ proof: z.union([z.object({ credential }), providerTicket]) });
export type Confirmation = z.infer<typeof confirmation>;

export const deletionRequest = deletionForm.extend({
  keyProofs: z.array(keyProof).max(keysPerDevice, 'too_many').default([]),
});
export type DeletionRequest = z.infer<typeof deletionRequest>;
