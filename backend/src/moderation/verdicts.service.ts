import { Injectable } from '@nestjs/common';
import type { PostStatus, Verdict } from '@remanso/core/community';
import type { VerdictRequest } from '@remanso/core/contracts';
import { DataSource } from 'typeorm';
import { changePost } from '../community/change-post';
import { lockPost } from '../community/locks';
import type { PostEntity } from '../community/post.entity';
import { ReportEntity } from '../community/ties.entity';
import { Refusal } from '../http/refusal';
import { RulingEntity } from './ruling.entity';

const ALREADY = { hide: 'already_hidden', restore: 'already_restored', keep: 'already_kept' } as const;

/** Tells a moderator who comes second what happened meanwhile. */
function checkStillOpen(post: PostEntity, seenVersion: number, status: PostStatus) {
  const isWaiting = post.queueRank !== null;
  if (post.version === seenVersion && (isWaiting || status !== post.status)) return;
  throw new Refusal(post.verdict && !isWaiting ? ALREADY[post.verdict] : 'case_changed');
}

@Injectable()
export class VerdictsService {
  constructor(private readonly database: DataSource) {}

  /** Settles all of an item's open reports. A deleted item stays deleted, whichever way it goes. */
  rule(
    moderatorId: string,
    postId: string,
    wanted: 'hidden' | 'visible',
    { reason, version }: VerdictRequest,
  ) {
    return this.database.transaction(async (manager) => {
      const { post } = await lockPost(manager, moderatorId, postId);
      if (post.authorId === moderatorId) throw new Refusal('own_item');
      const status = post.status === 'deleted' ? 'deleted' : wanted;
      checkStillOpen(post, version, status);

      const allowing = post.status === 'hidden' ? 'restore' : 'keep';
      const action: Verdict = wanted === 'hidden' ? 'hide' : allowing;
      await changePost(manager, post, {
        status,
        verdict: action,
        verdictReason: reason,
        version: version + 1,
        reportCount: 0,
        worryCount: 0,
        isScreened: false,
        // The author of an item that was never hidden need not learn that it was reported.
        ...(action !== 'keep' && { mayHideItself: false, hasReviewNotice: status !== 'deleted' }),
      });
      const outcome = action === 'hide' ? 'upheld' : 'dismissed';
      await manager.update(ReportEntity, { postId, outcome: 'open' }, { outcome });
      await manager.insert(RulingEntity, { moderatorId, memberId: post.authorId, postId, action, reason });
    });
  }
}
