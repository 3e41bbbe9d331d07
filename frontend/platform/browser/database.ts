import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Schema extends DBSchema {
  values: { key: string; value: string };
  secrets: { key: string; value: { iv: Uint8Array<ArrayBuffer>; sealed: ArrayBuffer } };
  keys: { key: string; value: CryptoKey };
}

let opening: Promise<IDBPDatabase<Schema>> | undefined;

export const database = () =>
  (opening ??= openDB<Schema>('remanso', 1, {
    upgrade(db) {
      for (const store of ['values', 'secrets', 'keys'] as const) db.createObjectStore(store);
    },
    terminated: () => (opening = undefined),
  }));
