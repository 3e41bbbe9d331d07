import type { RecordKind, SyncRecord } from '@remanso/core/contracts';
import type { RefusalCode } from '@remanso/core/refusals';
import { nextVersion, type Version } from '@remanso/core/sync';
import { PagedList } from '../cache/paged-list';
import { UNREADABLE, type Transaction } from '../cache/sealed-cache';
import { randomHex } from '../vault/box';

export const RECORD_PREFIX = 'record.';

const [CURSOR, WRITER] = ['cursor', 'writer'];
export const BOOKKEEPING = [CURSOR, WRITER];

/** How far this device has pulled. `lastId` is the record it ended on, by which a restored backup is noticed. */
interface Cursor {
  after: number;
  lastId: string;
  more: boolean;
}

export const keyOf = ({ at, id }: { at: string; id: string }) => `${at}|${id}`;

export function partsOf(key: string) {
  const [at = '', id = ''] = key.split('|');
  return { at, id };
}

/** Messages are listed per conversation. Every other kind has one list. */
const groupOf = ({ fields }: SyncRecord) =>
  fields && 'conversationId' in fields ? fields.conversationId : undefined;

/** How records lie in the cache: one row each, a sorted list per kind, and the outbox. Lives for one transaction. */
export class RecordTable {
  /** The kind of each record that was written. */
  readonly changed: RecordKind[] = [];
  /** Records with edits that the server has not confirmed. */
  readonly outbox: PagedList<{ key: string }>;
  /** Writes that the server refused. They wait here until the member edits or retries them. */
  readonly parked: PagedList<{ key: string; kind: RecordKind; refusal: RefusalCode }>;
  readonly tx: Transaction;

  constructor(tx: Transaction) {
    this.tx = tx;
    this.outbox = new PagedList(tx, 'outbox');
    this.parked = new PagedList(tx, 'parked');
  }

  list(kind: RecordKind, group = 'all') {
    return new PagedList<{ key: string; fields: SyncRecord['fields'] }>(this.tx, `${kind}.${group}`);
  }

  rows(ids: string[]) {
    return this.tx.getMany<SyncRecord>(ids.map((id) => RECORD_PREFIX + id));
  }

  row(id: string) {
    return this.tx.get<SyncRecord>(RECORD_PREFIX + id);
  }

  /** Stores an edit of this device's, made after seeing the `seen` versions, and queues it for the server. */
  async edit(record: SyncRecord, ...seen: Version[]): Promise<SyncRecord> {
    const edited = { ...record, version: nextVersion(await this.writer(), ...seen) };
    await this.put(edited);
    await this.outbox.put({ key: keyOf(edited) });
    return edited;
  }

  /** Stores a record as it stands, with nothing left to send. */
  async put(record: SyncRecord) {
    const [old] = await this.rows([record.id]);
    if (old === UNREADABLE) await this.unlist(record);
    else if (old) {
      if (old.fields) await this.list(old.kind, groupOf(old)).remove(keyOf(old));
      await this.settle(old);
    }
    if (record.fields)
      await this.list(record.kind, groupOf(record)).put({ key: keyOf(record), fields: record.fields });
    this.tx.set(RECORD_PREFIX + record.id, record);
    this.changed.push(record.kind);
  }

  async settle(record: SyncRecord) {
    await this.outbox.remove(keyOf(record));
    await this.parked.remove(keyOf(record));
  }

  async isSettled(record: SyncRecord) {
    return !(await this.outbox.has(keyOf(record))) && !(await this.parked.has(keyOf(record)));
  }

  cursor() {
    return this.tx.get<Cursor>(CURSOR);
  }

  /** Undefined pulls everything again. */
  setCursor(cursor: Cursor | undefined) {
    this.tx.set(CURSOR, cursor);
  }

  /** A damaged row no longer says where it was listed, so the lists are searched for it. */
  private async unlist(record: SyncRecord) {
    for (const list of [this.list(record.kind, groupOf(record)), this.outbox, this.parked]) {
      for (const { key } of await list.read()) if (partsOf(key).id === record.id) await list.remove(key);
    }
  }

  /** This device's name in versions. It lives with the records, so an emptied store gets a new one. */
  private async writer() {
    const stored = await this.tx.get<string>(WRITER);
    if (stored) return stored;
    const writer = randomHex(6);
    this.tx.set(WRITER, writer);
    return writer;
  }
}
