import type { Storage } from '@/lib/ports/storage';
import { database } from './database';

export const storage: Storage = {
  async read(keys) {
    const { store } = (await database()).transaction('values');
    return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
  },
  async write(changes) {
    const { store, done } = (await database()).transaction('values', 'readwrite', { durability: 'strict' });
    await Promise.all([
      ...changes.map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key))),
      done,
    ]);
  },
  keys: async (prefix) =>
    (await database()).getAllKeys('values', IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
  exclusive: async (work) => navigator.locks.request('remanso.storage', work),
};
