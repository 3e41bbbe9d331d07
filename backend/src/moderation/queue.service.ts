import { Injectable } from '@nestjs/common';
import { COMMUNITY_LIMITS } from '@remanso/core/community';
import type { QueuedItem, QueuedReport, WaitingCounts } from '@remanso/core/contracts';
import { EntityManager } from 'typeorm';
import { PostEntity } from '../community/post.entity';
import { selectAs, type Columns } from '../database/columns';
import { readPage } from '../database/pages';
import { aliasOf } from '../profiles/alias-column';
import { MODERATED_ITEM } from './item-view';

const listOf = (rows: string) => `(SELECT coalesce(json_agg(found), '[]') FROM (${rows}) found)`;
const isSuspended = (memberId: string, { asSender }: { asSender: boolean }) =>
  `(SELECT count(*) > 0 FROM suspensions WHERE member_id = ${memberId} AND is_about_sender = ${asSender})`;

const OPEN_REPORTS = `reports r WHERE r.post_id = p.id AND r.outcome = 'open'`;

const REPORT: Columns<QueuedReport> = {
  id: 'r.id',
  reason: 'r.reason',
  senderDismissed: `(SELECT count(*) FROM reports WHERE reporter_id = r.reporter_id AND outcome = 'dismissed')`,
  sender: `CASE WHEN r.reporter_id IS NULL THEN 'gone'
    WHEN ${isSuspended('r.reporter_id', { asSender: true })} THEN 'suspended' ELSE 'active' END`,
};

const QUEUED_ITEM: Columns<QueuedItem> = {
  ...MODERATED_ITEM,
  topic: 'p.topic',
  language: 'p.language',
  alias: aliasOf('p.author_id'),
  isAliasSuspended: isSuspended('p.author_id', { asSender: false }),
  story: `(SELECT json_build_object('body', body) FROM posts WHERE id = p.story_id)`,
  queuedAt: 'p.queued_at',
  worryCount: 'p.worry_count',
  isScreened: 'p.is_screened',
  reportCount: 'p.report_count',
  reasons: `(SELECT coalesce(json_object_agg(reason, count), '{}')
    FROM (SELECT reason, count(*) FROM ${OPEN_REPORTS} GROUP BY reason) tally)`,
  reports: listOf(
    `SELECT ${selectAs(REPORT).join()} FROM ${OPEN_REPORTS} ORDER BY r.created_at, r.id LIMIT ${COMMUNITY_LIMITS.reportsListed}`,
  ),
  earlierRulings: listOf(
    `SELECT action, reason, count(*) FROM rulings WHERE member_id = p.author_id AND NOT is_about_sender
     GROUP BY action, reason ORDER BY max(seq) DESC`,
  ),
};

@Injectable()
export class QueueService {
  constructor(private readonly manager: EntityManager) {}

  list(viewerId: string, after?: string) {
    const query = this.manager
      .createQueryBuilder(PostEntity, 'p')
      .select(selectAs(QUEUED_ITEM))
      .where('p.queue_rank IS NOT NULL', { viewerId })
      .orderBy({ 'p.queue_rank': 'ASC', 'p.queued_at': 'ASC', 'p.seq': 'ASC' });
    if (after) {
      const [rank, ms, seq] = after.split('-');
      const place = { rank, at: new Date(Number(ms)), seq };
      query.andWhere('(p.queue_rank, p.queued_at, p.seq) > (:rank, :at, :seq)', place);
    }
    return readPage<QueuedItem>(
      query,
      `concat_ws('-', p.queue_rank, round(extract(epoch FROM p.queued_at) * 1000), p.seq)`,
    );
  }

  async waiting() {
    const [counts] = await this.manager.query<[WaitingCounts]>(
      `SELECT
         (SELECT count(*) FROM (SELECT FROM posts WHERE queue_rank IS NOT NULL ORDER BY queue_rank LIMIT $1) q) AS queue,
         (SELECT count(*) FROM (SELECT FROM companion_reports WHERE text IS NOT NULL LIMIT $1) c) AS companion`,
      [COMMUNITY_LIMITS.countedUpTo],
    );
    return counts;
  }
}
