import { Inject, Injectable } from '@nestjs/common';
import type { CommunityPost, CommunityStanding } from '@remanso/core/contracts';
import { EntityManager, LessThanOrEqual } from 'typeorm';
import type { Caller } from '../access/access';
import { insertOnce } from '../database/once';
import { SuspensionEntity } from '../moderation/suspension.entity';
import { SETTINGS, type Settings } from '../settings/settings';
import { lockPost } from './locks';
import { IS_NEW_REPLY, postsFor } from './post-view';
import { PostEntity } from './post.entity';
import { RuleAcceptanceEntity } from './ties.entity';

const NOTICES_AT_ONCE = 3;

/** Where a member stands with the community, and what is new for them. */
@Injectable()
export class StandingService {
  constructor(
    private readonly manager: EntityManager,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async of({ userId, suspended }: Caller): Promise<CommunityStanding> {
    const { manager } = this;
    const suspension = suspended ? await manager.findOneBy(SuspensionEntity, { memberId: userId }) : null;
    return {
      hasAcceptedRules: await manager.existsBy(RuleAcceptanceEntity, { memberId: userId }),
      contactEmail: this.settings.CONTACT_EMAIL,
      isSuspended: suspended,
      suspensionReason: suspension?.reason ?? null,
      newReplyCount: await manager
        .createQueryBuilder(PostEntity, 'r')
        .where(IS_NEW_REPLY, { viewerId: userId })
        .getCount(),
      notices: await postsFor(manager, userId)
        .andWhere('p.author_id = :viewerId AND (p.has_worry_notice OR p.has_review_notice)')
        .orderBy({ '"offersCare"': 'DESC', 'p.seq': 'DESC' })
        .limit(NOTICES_AT_ONCE)
        .getRawMany<CommunityPost>(),
    };
  }

  async acceptRules(memberId: string) {
    await insertOnce(this.manager, RuleAcceptanceEntity, { memberId });
  }

  async acknowledge(authorId: string, id: string) {
    await this.manager.update(
      PostEntity,
      { id, authorId },
      { hasWorryNotice: false, hasReviewNotice: false },
    );
  }

  /** Only as far as the member has read: later replies, and those still held back, stay new. */
  markSeen(userId: string, storyId: string, lastReplyId: string) {
    return this.manager.transaction(async (manager) => {
      const { post: last } = await lockPost(manager, userId, lastReplyId);
      await manager.update(
        PostEntity,
        { storyId, unreadBy: userId, status: 'visible', seq: LessThanOrEqual(last.seq) },
        { unreadBy: null },
      );
    });
  }
}
