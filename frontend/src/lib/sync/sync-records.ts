import type { PullPage, PushResult, SyncRecord } from '@remanso/core/contracts';
import type { RefusalCode } from '@remanso/core/refusals';
import { includes, SYNC_LIMITS } from '@remanso/core/sync';
import { ApiError } from '../api/api-error';
import type { ApiClient } from '../api/client';
import { UNREADABLE } from '../cache/sealed-cache';
import type { RecordStore } from '../records/record-store';
import { keyOf, partsOf, type RecordTable } from '../records/record-table';
import { receive } from './receive';

type Server = Pick<ApiClient, 'get' | 'post'>;

/** Sends the outbox and takes in other devices' changes. Safe to interrupt at any point, and to repeat. */
export async function syncRecords(store: RecordStore, server: Server) {
  await pushAll(store, server);
  await pullAll(store, server);
  // Merging what was pulled can make new edits.
  await pushAll(store, server);
}

async function pullAll(store: RecordStore, server: Server) {
  for (let more = true; more;) {
    const after = (await store.read(({ tx }) => tx.get<number>('cursor'))) ?? 0;
    const page = await server.get<PullPage>('/records', { after });
    if (page.records.length === 0) return;
    await store.write('server', async (table) => {
      await receive(table, store.vault, page.records);
      table.tx.set('cursor', page.cursor);
    });
    more = page.more;
  }
}

async function pushAll(store: RecordStore, server: Server) {
  for (let batch; (batch = await store.read(nextBatch)).length > 0;) await push(store, server, batch);
}

async function nextBatch(table: RecordTable): Promise<SyncRecord[]> {
  const waiting = await table.outbox.read({ limit: SYNC_LIMITS.writesPerPush });
  const rows = await table.rows(waiting.map(({ key }) => partsOf(key).id));
  let size = 0;
  return rows
    .filter((row): row is SyncRecord => row !== undefined && row !== UNREADABLE)
    .filter((row, index) => (size += row.sealed?.length ?? 0) <= SYNC_LIMITS.pageCharacters || index === 0);
}

async function push(store: RecordStore, server: Server, records: SyncRecord[]): Promise<void> {
  try {
    const { current } = await server.post<PushResult>('/records', { records });
    const held = records.map((sent) => current.find(({ id }) => id === sent.id) ?? sent);
    await store.write('server', (table) => receive(table, store.vault, held));
  } catch (error) {
    if (!(error instanceof ApiError && error.isFinal)) throw error;
    if (records.length === 1) return park(store, records[0]!, error.code as RefusalCode);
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
