import type { ApiClient } from '../api/client';
import { WriteFailedError } from '../cache/sealed-cache';
import type { RecordStore } from '../records/record-store';
import { pullAll } from './pull';
import { pushAll } from './push';

export type SyncServer = Pick<ApiClient, 'get' | 'post'>;

/** Takes in other devices' changes and sends the outbox. Safe to interrupt at any point, and to repeat. */
export async function syncRecords(store: RecordStore, server: SyncServer) {
  do {
    await pullAll(store, server).catch(async (error: unknown) => {
      // A full disk takes nothing in, but what it alone holds can still go out.
      if (error instanceof WriteFailedError) await pushAll(store, server);
      throw error;
    });
  } while (await pushAll(store, server));
}
