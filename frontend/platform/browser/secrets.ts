import type { SecretStore } from '@/lib/ports/storage';
import { database } from './database';

const KEY_NAME = 'secrets';

/** Scripts can use this key but never read it. It is made only to write a first secret. */
const keyForWriting = () =>
  navigator.locks.request('remanso.secrets', async () => {
    const db = await database();
    const stored = await db.get('keys', KEY_NAME);
    if (stored) return stored;
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    await db.add('keys', key, KEY_NAME);
    return key;
  });

export const secrets: SecretStore = {
  async get(name) {
    const db = await database();
    const [secret, key] = await Promise.all([db.get('secrets', name), db.get('keys', KEY_NAME)]);
    if (!secret) return null;
    if (!key) throw new Error('The browser has lost the key to its secrets.');
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv: secret.iv }, key, secret.sealed),
    );
  },
  async set(name, value) {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const sealed = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      await keyForWriting(),
      new TextEncoder().encode(value),
    );
    await (await database()).put('secrets', { iv, sealed }, name);
  },
  remove: async (name) => (await database()).delete('secrets', name),
};
