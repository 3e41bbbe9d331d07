import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { normalizeEmail } from '@remanso/core/text';

export interface PasswordKeys {
  /** Sent to the server in place of the password. */
  credential: string;
  /** Wraps the data keys, and never leaves the device. */
  wrappingKey: Uint8Array;
}

/** Takes seconds on a phone. `onProgress` gets 0 to 1. */
export async function stretchPassword(
  email: string,
  password: string,
  onProgress?: (done: number) => void,
): Promise<PasswordKeys> {
  const salt = `remanso/password/1:${normalizeEmail(email)}`;
  const stretched = await scryptAsync(password.normalize('NFKC'), salt, {
    N: 2 ** 15,
    r: 8,
    p: 1,
    dkLen: 64,
    asyncTick: 50,
    onProgress,
  });
  return { credential: bytesToHex(stretched.subarray(0, 32)), wrappingKey: stretched.slice(32) };
}
