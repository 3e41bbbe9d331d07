import type { PullPage, PullQuery, SyncRecord } from '@remanso/core/contracts';
import chunk from 'es-toolkit/compat/chunk';
import { UNREADABLE } from '../cache/sealed-cache';
import { BATCH_SIZE, type RecordStore } from '../records/record-store';
import { keyOf } from '../records/record-table';
import { receive } from './receive';
import type { SyncServer } from './sync-records';

export async function pullAll(store: RecordStore, server: SyncServer) {
  // Small writes, so that the screen and the member's own saves get their turns in between.
  const takeIn = async (records: SyncRecord[]) => {
    for (const batch of chunk(records, BATCH_SIZE))
      if (await store.write('server', (table) => receive(table, store.vault, batch))) return 'rewound';
    return 'done';
  };

  for (let more = true; more;) {
    const cursor = await store.read((table) => table.cursor());
    const query: PullQuery = { after: cursor?.after ?? 0, lastId: cursor?.lastId };
    const page = await server.get<PullPage>('/records', query);

    // A long history arrives oldest first, so a new device asks for the latest entries before it.
    if (!cursor && page.more)
      await takeIn(await server.get<SyncRecord[]>('/records/recent', { kind: 'entry', limit: BATCH_SIZE }));

    // The server cannot tell that it was restored once another device has written `lastId` again.
    if (page.wasRewound || (await takeIn(page.records)) === 'rewound') {
      await offerEverything(store);
      continue;
    }
    const last = page.records.at(-1);
    if (!last) return;
    await store.write('server', async (table) => {
      // Meanwhile another tab may have gone further, or a damaged row asked for everything again.
      if ((await table.cursor())?.after === cursor?.after)
        table.setCursor({ after: page.cursor, lastId: last.id, more: page.more });
    });
    more = page.more;
  }
}

/** The server has gone back to a backup. Whatever it lost since then, this device still has. */
async function offerEverything(store: RecordStore) {
  for (const ids of chunk(await store.allIds(), BATCH_SIZE)) {
    await store.write('server', async (table) => {
      for (const row of await table.rows(ids))
        if (row && row !== UNREADABLE) await table.outbox.put({ key: keyOf(row) });
    });
  }
  await store.write('server', async (table) => table.setCursor(undefined));
}
