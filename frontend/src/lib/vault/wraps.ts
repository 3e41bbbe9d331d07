import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { KeyDeposit, WrappedKey } from '@remanso/core/contracts';
import nacl from 'tweetnacl';
import { openBytes, sealBytes } from './box';
import type { DataKey } from './vault';

export const RECOVERY_SECRET_BYTES = 16;

/** SHA-512 over a label and a random secret, cut short. Nothing derived reveals the secret, or another label's. */
export const derive = (label: string, secret: Uint8Array, length = 32) =>
  nacl.hash(concatBytes(utf8ToBytes(`remanso/${label}/1:`), secret)).slice(0, length);

/** What a recovery code spells. It comes from the key, so every device that holds the key can show it. */
export const recoverySecretOf = ({ key }: DataKey) => derive('recovery-secret', key, RECOVERY_SECRET_BYTES);
export const recoveryKeyOf = (recoverySecret: Uint8Array) => derive('recovery-key', recoverySecret);
export const proofOf = ({ key }: DataKey) => bytesToHex(derive('proof', key));

interface WrapOptions {
  /** The password's. */
  wrappingKey?: Uint8Array;
  /** The keys whose recovery code the member has saved. */
  savedIds?: string[];
}

/** Each key under its recovery code, under every other key, and under the password if that is at hand. */
export const wrapRing = (ring: DataKey[], { wrappingKey, savedIds = [] }: WrapOptions = {}): KeyDeposit[] =>
  ring.map((own) => ({
    keyId: own.keyId,
    proof: proofOf(own),
    recoveryWrap: sealBytes(own.key, recoveryKeyOf(recoverySecretOf(own))),
    passwordWrap: wrappingKey && sealBytes(own.key, wrappingKey),
    ringWraps: Object.fromEntries(
      ring.filter((other) => other !== own).map((other) => [other.keyId, sealBytes(own.key, other.key)]),
    ),
    isCodeSaved: savedIds.includes(own.keyId),
  }));

/**
 * The held keys and all that they or the `opener` (a password's or a code's key) lead to.
 * They come in the server's order, and then those that the server lacks.
 */
export function openRing(onServer: WrappedKey[], held: DataKey[], opener?: Uint8Array): DataKey[] {
  const open = new Map(held.map(({ keyId, key }) => [keyId, key]));
  const attempt = (keyId: string, wrap: string | null, under?: Uint8Array) => {
    const key = !open.has(keyId) && wrap && under && openBytes(wrap, under);
    if (key) open.set(keyId, key);
  };

  for (const { keyId, passwordWrap, recoveryWrap } of onServer) {
    attempt(keyId, passwordWrap, opener);
    attempt(keyId, recoveryWrap, opener);
  }
  // A Map's iterator also visits what is added meanwhile.
  for (const [underId, under] of open) {
    for (const { keyId, ringWraps } of onServer) attempt(keyId, ringWraps[underId] ?? null, under);
  }

  const order = new Set([...onServer, ...held].map(({ keyId }) => keyId));
  return [...order].flatMap((keyId) => {
    const key = open.get(keyId);
    return key ? [{ keyId, key }] : [];
  });
}
