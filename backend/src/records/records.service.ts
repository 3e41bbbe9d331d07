import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { PullPage, PullQuery, PushResult, RecentQuery, SyncRecord } from '@remanso/core/contracts';
import { SYNC_LIMITS } from '@remanso/core/sync';
import { MoreThanOrEqual, Repository } from 'typeorm';
import { isoInstant } from '../database/columns';
import { queryPrepared } from '../database/prepared';
import { Refusal } from '../http/refusal';
import { RecordEntity } from './record.entity';

// One statement. Taking revisions locks the member's counter until commit, so they become visible in order
// and a pull can never step over one. They keep up with the database's clock, so that a restored backup
// hands out none twice. A stored record yields only to a version that includes its own.
// The profile is locked first, in the same order as account deletion, so that the two cannot deadlock.
const PUSH = `
  WITH counter AS (
    INSERT INTO revisions
    SELECT id, (extract(epoch FROM now()) * 1e6)::bigint + $2 FROM profiles WHERE id = $1 FOR KEY SHARE
    ON CONFLICT (user_id) DO UPDATE SET latest = greatest(revisions.latest + $2, EXCLUDED.latest)
    RETURNING latest - $2 AS base
  )
  INSERT INTO records AS stored (user_id, id, kind, revision, version, at, fields, sealed)
  SELECT $1, id, kind, base + row_number() OVER (), version, at, fields, sealed
  FROM counter, json_to_recordset($3) AS (id uuid, kind text, version jsonb, at timestamptz, fields jsonb, sealed text)
  ON CONFLICT (user_id, id) DO UPDATE
  SET (revision, version, at, fields, sealed) =
      (EXCLUDED.revision, EXCLUDED.version, EXCLUDED.at, EXCLUDED.fields, EXCLUDED.sealed)
  WHERE stored.kind = EXCLUDED.kind AND stored.version <> EXCLUDED.version AND NOT EXISTS (
    SELECT FROM jsonb_each(stored.version) edits WHERE edits.value > coalesce(EXCLUDED.version -> edits.key, '0')
  )
  RETURNING id`;

/** Up to $2 rows, cut short where their sealed text passes the page size. `found` counts them before that cut. */
const page = (filter: string, order: string) => `
  SELECT id, kind, revision, version, ${isoInstant('at')} AS at, fields, sealed, found FROM (
    SELECT *, count(*) OVER () AS found,
           sum(octet_length(sealed)) OVER (ORDER BY ${order} ROWS UNBOUNDED PRECEDING) AS size
    FROM (SELECT * FROM records WHERE user_id = $1 AND ${filter} ORDER BY ${order} LIMIT $2) nearest
  ) sized WHERE coalesce(size, 0) <= ${SYNC_LIMITS.pageCharacters} ORDER BY sized.${order}`;

const CHANGES = page('revision > $3', 'revision');
const BY_ID = page('id = ANY($3)', 'id');
const RECENT = page('kind = $3 AND fields IS NOT NULL', 'at DESC');

type Row = SyncRecord & { revision: number; found: number };

const toSyncRecord = ({ id, kind, version, at, fields, sealed }: Row): SyncRecord => ({
  id,
  kind,
  version,
  at,
  fields,
  sealed,
});

@Injectable()
export class RecordsService {
  constructor(@InjectRepository(RecordEntity) private readonly records: Repository<RecordEntity>) {}

  async push(userId: string, records: SyncRecord[]): Promise<PushResult> {
    const written = await queryPrepared<{ id: string }>(this.records.manager, PUSH, [
      userId,
      records.length,
      JSON.stringify(records),
    ]);
    if (written.length === records.length) return { current: [] };

    const writtenIds = new Set(written.map((row) => row.id));
    const keptIds = records.map((record) => record.id).filter((id) => !writtenIds.has(id));
    const kept = await queryPrepared<Row>(this.records.manager, BY_ID, [userId, keptIds.length, keptIds]);
    // The answer is held to a page too. Writes can be repeated, so the device sends them again in halves.
    if (kept.length < keptIds.length) throw new Refusal('too_large');
    return { current: kept.map(toSyncRecord) };
  }

  async pull(userId: string, { after, lastId }: PullQuery): Promise<PullPage> {
    if (lastId && !(await this.records.existsBy({ userId, id: lastId, revision: MoreThanOrEqual(after) }))) {
      return { records: [], cursor: 0, more: true, wasRewound: true };
    }
    const most = SYNC_LIMITS.recordsPerPull;
    const nearest = await queryPrepared<Row>(this.records.manager, CHANGES, [userId, most + 1, after]);
    const rows = nearest.slice(0, most);
    const last = rows.at(-1);
    return {
      records: rows.map(toSyncRecord),
      cursor: last?.revision ?? after,
      more: rows.length < (last?.found ?? 0),
      wasRewound: false,
    };
  }

  async recent(userId: string, { kind, limit }: RecentQuery): Promise<SyncRecord[]> {
    return (await queryPrepared<Row>(this.records.manager, RECENT, [userId, limit, kind])).map(toSyncRecord);
  }
}
