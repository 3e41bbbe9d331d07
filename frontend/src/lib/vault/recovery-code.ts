import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { derive, RECOVERY_SECRET_BYTES } from './wraps';

const CHECK_BYTES = 4;

const spell = (secret: Uint8Array) =>
  base32crockford.encode(concatBytes(secret, derive('recovery-check', secret, CHECK_BYTES)));

/** Eight groups of four characters. */
export const recoveryCodeGroups = (secret: Uint8Array): string[] => spell(secret).match(/.{4}/g) ?? [];

/** The secret, whatever the case, spaces and dashes, and with O for 0 or I and L for 1. Null for a mistyped code. */
export function readRecoveryCode(typed: string): Uint8Array | null {
  try {
    const bytes = base32crockford.decode(typed.normalize('NFKC').replace(/[^a-z0-9]/gi, ''));
    const secret = bytes.slice(0, RECOVERY_SECRET_BYTES);
    return spell(secret) === base32crockford.encode(bytes) ? secret : null;
  } catch {
    return null;
  }
}
