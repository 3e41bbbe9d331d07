import type { ApiClient } from '../api/client';
import type { RecordStore } from '../records/record-store';
import { pullAll } from './pull';
import { pushAll } from './push';

export type SyncServer = Pick<ApiClient, 'get' | 'post'>;

/** Takes in other devices' changes and sends the outbox. Safe to interrupt at any point, and to repeat. */
export async function syncRecords(store: RecordStore, server: SyncServer) {
  do await pullAll(store, server);
  while (await pushAll(store, server));
}
