import type { SyncRecord } from '@remanso/core/contracts';
import { includes } from '@remanso/core/sync';
import { UNREADABLE } from '../cache/sealed-cache';
import { newId } from '../ids';
import { mergeRecords } from '../records/merge';
import type { RecordTable } from '../records/record-table';
import type { Vault } from '../vault/vault';

/**
 * Takes in what the server holds, whether it came from a pull or as the answer to a push.
 * Resolves with whether the server lacks an edit that it once confirmed.
 */
export async function receive(table: RecordTable, vault: Vault, fromServer: SyncRecord[]) {
  const rows = await table.rows(fromServer.map((record) => record.id));
  let hasForgotten = false;
  for (const [index, theirs] of fromServer.entries()) {
    const row = rows[index];
    // The server's copy stands in for one that no longer opens. The cache keeps the damaged one aside.
    const ours = row === UNREADABLE ? undefined : row;
    const serverHasOurs = !ours || includes(theirs.version, ours.version);
    const weHaveTheirs = ours && includes(ours.version, theirs.version);

    if (!serverHasOurs && (await table.isSettled(ours))) hasForgotten = true;
    if (serverHasOurs) await (weHaveTheirs ? table.settle(ours) : table.put(theirs));
    else if (!weHaveTheirs) await reconcile(table, vault, theirs, ours);
  }
  return hasForgotten;
}

async function reconcile(table: RecordTable, vault: Vault, theirs: SyncRecord, ours: SyncRecord) {
  const merged = mergeRecords(theirs, ours, vault);
  if (merged) return void (await table.edit(merged, theirs.version, ours.version));

  // Their text is locked to this device, so ours lives on as a record of its own.
  const { content } = vault.open<object>(ours.id, ours.sealed ?? '');
  await table.put(theirs);
  const id = newId();
  if (content) await table.edit({ ...ours, id, sealed: vault.seal(id, content) });
}
