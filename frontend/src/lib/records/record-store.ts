import type { RecordKind, SyncRecord } from '@remanso/core/contracts';
import { includes, type Version } from '@remanso/core/sync';
import chunk from 'es-toolkit/compat/chunk';
import type { Range } from '../cache/paged-list';
import { UNREADABLE, UnreadableError, type SealedCache } from '../cache/sealed-cache';
import type { Vault } from '../vault/vault';
import { mergeRecords } from './merge';
import { keyOf, partsOf, RECORD_PREFIX, RecordTable } from './record-table';
import type { OpenRecord, RecordDraft, RecordHead } from './record-types';
import { repairLists } from './repair';

/** How many records are opened or sealed before the screen gets a turn. */
export const BATCH_SIZE = 100;

interface StoreChange {
  /** The kinds whose records changed. Empty when only the outbox did. */
  kinds: RecordKind[];
  count: number;
  origin: 'device' | 'server';
}

/** The member's private records on this device. Screens read and write here, and never wait for the network. */
export class RecordStore {
  readonly vault: Vault;
  private readonly cache: SealedCache;
  private hasAskedForCopies = false;
  private readonly listeners = new Set<(change: StoreChange) => void>();

  constructor(cache: SealedCache, vault: Vault) {
    this.cache = cache;
    this.vault = vault;
  }

  /** Newest first, without opening any text. `group` names the conversation whose messages are wanted. */
  async heads<Kind extends RecordKind>(kind: Kind, range: Range & { group?: string } = {}) {
    const items = await this.read((table) => table.list(kind, range.group).read(range));
    return items.map((item) => ({ ...item, ...partsOf(item.key) }) as RecordHead<Kind>);
  }

  /** Opening is slow on a phone, so ask for a screenful at a time. */
  async open<Kind extends RecordKind>(heads: RecordHead<Kind>[]): Promise<OpenRecord<Kind>[]> {
    const rows = await this.read((table) => table.rows(heads.map((head) => head.id)));
    if (rows.includes(UNREADABLE) || rows.includes(undefined)) this.askForCopies();
    return heads.flatMap((head, index) => {
      const row = rows[index];
      if (!row || row === UNREADABLE) return { ...head, version: {}, state: 'unreadable' };
      return row.fields ? this.opened<Kind>(row) : [];
    });
  }

  async list<Kind extends RecordKind>(kind: Kind, range?: Range & { group?: string }) {
    return this.open(await this.heads(kind, range));
  }

  /** Null when there is no such record, or it was deleted. */
  async get<Kind extends RecordKind>(kind: Kind, id: string): Promise<OpenRecord<Kind> | null> {
    const row = await this.read((table) => table.row(id));
    return row?.fields && row.kind === kind ? this.opened(row) : null;
  }

  count(kind: RecordKind, group?: string) {
    return this.read((table) => table.list(kind, group).count());
  }

  async allIds() {
    return (await this.cache.names(RECORD_PREFIX)).map((name) => name.slice(RECORD_PREFIX.length));
  }

  /** Hands over the records of every kind in batches, with the share done. Resolves with how many were damaged. */
  async visitAll(visit: (batch: (OpenRecord<RecordKind> & { kind: RecordKind })[], done: number) => void) {
    const batches = chunk(await this.allIds(), BATCH_SIZE);
    let damaged = 0;
    for (const [index, ids] of batches.entries()) {
      const rows = await this.read((table) => table.rows(ids));
      damaged += rows.filter((row) => row === UNREADABLE).length;
      const live = rows.flatMap((row) =>
        row !== UNREADABLE && row?.fields ? { ...this.opened(row), kind: row.kind } : [],
      );
      visit(live, (index + 1) / batches.length);
    }
    if (damaged > 0) this.askForCopies();
    return damaged;
  }

  /** Resolves once the record is on disk, with the version to base the next edit on. */
  save<Kind extends RecordKind>(kind: Kind, draft: RecordDraft<Kind>): Promise<Version> {
    return this.write('device', async (table) => {
      const stored = await table.row(draft.id);
      const ours = this.sealed(kind, draft, stored);
      const isBehind = stored && draft.basedOn && !includes(draft.basedOn, stored.version);
      const record = isBehind ? mergeRecords(stored, ours, this.vault) : ours;
      if (!record) throw new UnreadableError();
      return (await table.edit(record, stored?.version ?? {})).version;
    });
  }

  /** Saves, in one write, those drafts whose id this device has never seen. Resolves with how many they were. */
  addNew<Kind extends RecordKind>(kind: Kind, drafts: RecordDraft<Kind>[]): Promise<number> {
    return this.write('device', async (table) => {
      const rows = await table.rows(drafts.map((draft) => draft.id));
      const unseen = drafts.filter((_, index) => !rows[index]);
      for (const draft of unseen) await table.edit(this.sealed(kind, draft));
      return unseen.length;
    });
  }

  remove(ids: string[]) {
    return this.write('device', async (table) => {
      for (const row of await table.rows(ids)) {
        if (row === UNREADABLE) throw new UnreadableError();
        if (row?.fields) await table.edit({ ...row, fields: null, sealed: null }, row.version);
      }
    });
  }

  subscribe(listener: (change: StoreChange) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async read<Result>(work: (table: RecordTable) => Promise<Result>) {
    const attempt = () => this.cache.transaction((tx) => work(new RecordTable(tx)));
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof UnreadableError)) throw error;
      await repairLists(this.cache);
      this.askForCopies();
      return attempt();
    }
  }

  async write<Result>(origin: StoreChange['origin'], work: (table: RecordTable) => Promise<Result>) {
    const { result, changed } = await this.read(async (table) => ({
      result: await work(table),
      changed: table.changed,
    }));
    for (const listener of this.listeners)
      listener({ kinds: [...new Set(changed)], count: changed.length, origin });
    return result;
  }

  /** Has the next sync pull everything, so that damaged rows are replaced by the server's. Once per launch. */
  private askForCopies() {
    if (this.hasAskedForCopies) return;
    this.hasAskedForCopies = true;
    this.write('device', async (table) => table.setCursor(undefined)).catch(
      () => (this.hasAskedForCopies = false),
    );
  }

  private sealed<Kind extends RecordKind>(
    kind: Kind,
    { id, at, fields, content }: RecordDraft<Kind>,
    stored?: SyncRecord,
  ): SyncRecord {
    return {
      id,
      kind,
      version: {},
      at,
      fields,
      sealed: content ? this.vault.seal(id, content) : (stored?.sealed ?? null),
    };
  }

  private opened<Kind extends RecordKind>(row: SyncRecord) {
    const { id, at, fields, version, sealed } = row;
    const text = sealed ? this.vault.open(id, sealed) : { state: 'open' };
    return { key: keyOf(row), id, at, fields, version, ...text } as OpenRecord<Kind>;
  }
}
