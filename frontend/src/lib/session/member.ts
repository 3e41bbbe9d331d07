import throttle from 'es-toolkit/compat/throttle';
import { apiFor } from '../api/client';
import { SealedCache } from '../cache/sealed-cache';
import { queryClient } from '../query-client';
import { RecordStore } from '../records/record-store';
import { recordsKey } from '../records/use-records';
import { services } from '../services';
import { SyncLoop } from '../sync/sync-loop';
import { syncRecords } from '../sync/sync-records';
import { SYNC_STATE_KEY } from '../sync/sync-state';
import { syncKeys } from '../vault/sync-keys';
import { Vault, type DataKey } from '../vault/vault';
import { syncProfile } from './profile';

/** An import or a first sync writes batch after batch. Redrawing after each would take longer than the writing. */
const BULK = { records: 20, redrawMs: 2000 };

/** What is open on this device while a member is signed in. */
export interface Member {
  userId: string;
  vault: Vault;
  /** For small private values that stay on this device, such as drafts. */
  cache: SealedCache;
  records: RecordStore;
  sync: SyncLoop;
  close(): void;
}

export function openMember(userId: string, deviceKey: DataKey, ring: DataKey[]): Member {
  const api = apiFor(userId);
  const vault = new Vault(ring);
  const cache = new SealedCache(services().storage, userId, deviceKey);
  const records = new RecordStore(cache, vault);
  const sync = new SyncLoop(async () => {
    if (await syncKeys(api, userId, vault)) void readAgain(['records']);
    try {
      await syncProfile(api);
    } finally {
      // A profile that cannot be sent or stored must not hold up the journal.
      await syncRecords(records, api);
    }
  });

  const readAllAgain = () => {
    void readAgain(['records']);
    void readAgain(SYNC_STATE_KEY);
  };
  const readAllSparingly = throttle(readAllAgain, BULK.redrawMs);

  const stopWaking = services().onWake(() => {
    // Another browser tab shares the store, and its changes reach no listener here.
    readAllAgain();
    sync.soon();
  });
  const stopListening = records.subscribe(({ kinds, count, origin }) => {
    if (origin === 'device') sync.soon();
    if (count >= BULK.records) return readAllSparingly();
    for (const kind of kinds) void readAgain(recordsKey(kind));
    void readAgain(SYNC_STATE_KEY);
  });
  sync.soon();

  const close = () => {
    stopWaking();
    stopListening();
    readAllSparingly.cancel();
    sync.stop();
    cache.close();
  };
  return { userId, vault, cache, records, sync, close };
}

/** A first read that is still under way would otherwise be kept, with what it saw before the change. */
async function readAgain(queryKey: unknown[]) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
