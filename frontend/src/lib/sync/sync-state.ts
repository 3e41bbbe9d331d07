import type { RecordStore } from '../records/record-store';

export const SYNC_STATE_KEY = ['sync-state'];

const PARKED_SHOWN = 3;

export const readSyncState = (store: RecordStore) =>
  store.read(async (table) => ({
    isArriving: (await table.cursor())?.more ?? false,
    waiting: await table.outbox.count(),
    parked: await table.parked.count(),
    newestParked: await table.parked.read({ limit: PARKED_SHOWN }),
  }));

export const retryParked = (store: RecordStore) =>
  store.write('device', async ({ parked, outbox }) => {
    for (const { key } of await parked.read()) {
      await parked.remove(key);
      await outbox.put({ key });
    }
  });
