import { bytesToHex } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import nacl from 'tweetnacl';

const { nonceLength, keyLength } = nacl.secretbox;

/** tweetnacl finds no random source in React Native, so the platform's is handed to it at launch. */
export function setRandomSource(randomBytes: (length: number) => Uint8Array) {
  nacl.setPRNG((target, length) => target.set(randomBytes(length)));
}

export const randomKey = () => nacl.randomBytes(keyLength);
export const randomHex = (bytes: number) => bytesToHex(nacl.randomBytes(bytes));

/** A fresh nonce followed by the secretbox, in base64. */
export function sealBytes(plain: Uint8Array, key: Uint8Array): string {
  const nonce = nacl.randomBytes(nonceLength);
  const box = nacl.secretbox(plain, nonce, key);
  const sealed = new Uint8Array(nonceLength + box.length);
  sealed.set(nonce);
  sealed.set(box, nonceLength);
  return fromByteArray(sealed);
}

/** Null when the key is wrong or the text was damaged. */
export function openBytes(sealed: string, key: Uint8Array): Uint8Array | null {
  try {
    const bytes = toByteArray(sealed);
    return nacl.secretbox.open(bytes.subarray(nonceLength), bytes.subarray(0, nonceLength), key);
  } catch {
    return null;
  }
}

/** Seals a value together with its name, so that it cannot be passed off as another. */
export const sealNamed = (name: string, value: unknown, key: Uint8Array) =>
  sealBytes(new TextEncoder().encode(JSON.stringify([name, value])), key);

/** Undefined when it does not open, or was sealed under another name. */
export function openNamed<Value>(name: string, sealed: string, key: Uint8Array): Value | undefined {
  const bytes = openBytes(sealed, key);
  if (!bytes) return undefined;
  const [sealedName, value] = JSON.parse(new TextDecoder().decode(bytes)) as [string, Value];
  return sealedName === name ? value : undefined;
}
