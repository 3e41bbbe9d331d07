import type { CommunityPost } from '@remanso/core/contracts';
import type { EntityManager } from 'typeorm';
import { isoInstant, selectAs, type Columns } from '../database/columns';
import { aliasOf } from '../profiles/alias-column';
import { PostEntity } from './post.entity';

// PostgreSQL reads this list once per query.
const BLOCKED = 'ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = :viewerId)';
const isBlocked = (post: string) => `coalesce(${post}.author_id = ANY(${BLOCKED}), false)`;

export const IS_MINE = 'coalesce(p.author_id = :viewerId, false)';
/** Whether the reply `r` is news to the viewer. */
export const IS_NEW_REPLY = `r.unread_by = :viewerId AND r.status = 'visible' AND NOT ${isBlocked('r')}`;

const countReplies = (onlyIf: string, which: string) =>
  `CASE WHEN ${onlyIf} THEN (SELECT count(*) FROM posts r WHERE r.story_id = p.id AND ${which}) ELSE 0 END`;

const POST: Columns<CommunityPost> = {
  id: 'p.id',
  storyId: 'p.story_id',
  topic: 'p.topic',
  language: 'p.language',
  status: 'p.status',
  alias: `CASE WHEN p.status <> 'deleted' THEN ${aliasOf('p.author_id')} END`,
  body: 'p.body',
  createdAt: isoInstant('p.created_at'),
  supportCount: 'p.support_count',
  replyCount: `p.reply_count - ${countReplies(`cardinality(${BLOCKED}) > 0`, `r.status = 'visible' AND ${isBlocked('r')}`)}`,
  isSupported: 'coalesce((SELECT true FROM supports WHERE member_id = :viewerId AND post_id = p.id), false)',
  isMine: IS_MINE,
  newReplyCount: countReplies(IS_MINE, IS_NEW_REPLY),
  review: `CASE
    WHEN NOT ${IS_MINE} OR p.status = 'deleted' THEN NULL
    WHEN p.verdict = 'hide' THEN json_build_object('state', 'hidden', 'reason', p.verdict_reason)
    WHEN p.status = 'hidden' THEN json_build_object('state', 'pending')
    WHEN p.verdict IS NOT NULL AND NOT p.may_hide_itself
      THEN json_build_object('state', 'restored', 'reason', p.verdict_reason) END`,
  offersCare: `(${IS_MINE} AND (p.has_worry_notice OR (p.status = 'hidden' AND p.shows_risk)))`,
};

/**
 * Items as `p`, shaped for one viewer, without those that are hidden from them or that they blocked.
 * A deleted item ignores blocks: its vanishing would tell who wrote it.
 */
export const postsFor = (manager: EntityManager, viewerId: string) =>
  manager
    .createQueryBuilder(PostEntity, 'p')
    .select(selectAs(POST))
    .where(`(p.status <> 'hidden' OR ${IS_MINE}) AND (p.status = 'deleted' OR NOT ${isBlocked('p')})`, {
      viewerId,
    });
