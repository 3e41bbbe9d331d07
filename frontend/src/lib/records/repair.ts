import type { SyncRecord } from '@remanso/core/contracts';
import { LIST_PREFIX } from '../cache/paged-list';
import { UNREADABLE, type SealedCache } from '../cache/sealed-cache';
import { BOOKKEEPING, keyOf, RECORD_PREFIX, RecordTable } from './record-table';

/**
 * Rebuilds the lists from the records, when one of them no longer opens. What was waiting to be sent is
 * then unknown, so everything is offered to the server again.
 */
export const repairLists = (cache: SealedCache) =>
  cache.transaction(async (tx) => {
    const derived = [...BOOKKEEPING, ...(await cache.names(LIST_PREFIX))];
    if (!(await tx.getMany(derived)).includes(UNREADABLE)) return;

    for (const name of derived) tx.set(name, undefined);
    const table = new RecordTable(tx);
    for (const row of await tx.getMany<SyncRecord>(await cache.names(RECORD_PREFIX))) {
      if (!row || row === UNREADABLE) continue;
      await table.put(row);
      await table.outbox.put({ key: keyOf(row) });
    }
  });
