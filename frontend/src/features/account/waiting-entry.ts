import type { SignedIn } from '@remanso/core/contracts';
import { create } from 'zustand';
import type { PasswordKeys } from '@/lib/vault/password';

export interface Entry {
  signedIn: SignedIn;
  password?: PasswordKeys;
}

/** A sign-in that opened none of the account's keys, and waits for the member to say how to go on. */
export const useWaitingEntry = create<{ entry?: Entry }>(() => ({}));
