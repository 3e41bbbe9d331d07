import type { PushResult, SyncRecord } from '@remanso/core/contracts';
import type { RefusalCode } from '@remanso/core/refusals';
import { includes, SYNC_LIMITS } from '@remanso/core/sync';
import { isFinalRefusal } from '../api/api-error';
import { UNREADABLE } from '../cache/sealed-cache';
import type { RecordStore } from '../records/record-store';
import { keyOf, partsOf, type RecordTable } from '../records/record-table';
import { receive } from './receive';
import type { SyncServer } from './sync-records';

/** Resolves with whether there was anything to send. */
export async function pushAll(store: RecordStore, server: SyncServer) {
  let batches = 0;
  for (let batch; (batch = await store.read(nextBatch)).length > 0; batches++)
    await push(store, server, batch);
  return batches > 0;
}

async function nextBatch(table: RecordTable): Promise<SyncRecord[]> {
  const waiting = await table.outbox.read({ limit: SYNC_LIMITS.writesPerPush });
  const rows = await table.rows(waiting.map(({ key }) => partsOf(key).id));
  let size = 0;
  return rows
    .filter((row): row is SyncRecord => row !== undefined && row !== UNREADABLE)
    .filter((row, index) => (size += row.sealed?.length ?? 0) <= SYNC_LIMITS.pageCharacters || index === 0);
}

async function push(store: RecordStore, server: SyncServer, records: SyncRecord[]): Promise<void> {
  try {
    const { current } = await server.post<PushResult>('/records', { records });
    const held = records.map((sent) => current.find(({ id }) => id === sent.id) ?? sent);
    await store.write('server', (table) => receive(table, store.vault, held));
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    if (records.length === 1) return park(store, records[0]!, error.code);
    // Halve the batch until the refused write stands alone, so that it holds up no other.
    const half = Math.ceil(records.length / 2);
    await push(store, server, records.slice(0, half));
    await push(store, server, records.slice(half));
  }
}

function park(store: RecordStore, sent: SyncRecord, refusal: RefusalCode) {
  return store.write('server', async (table) => {
    const stored = await table.row(sent.id);
    if (stored && !includes(sent.version, stored.version)) return;
    await table.outbox.remove(keyOf(sent));
    await table.parked.put({ key: keyOf(sent), kind: sent.kind, refusal });
  });
}
