import { Injectable } from '@nestjs/common';
import { COMMUNITY_LIMITS, type ReportReason } from '@remanso/core/community';
import { DataSource } from 'typeorm';
import type { Caller } from '../access/access';
import { insertOnce } from '../database/once';
import { Refusal } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';
import { Allowances } from './allowances';
import { changePost, isUnderReview, isUntraceable } from './change-post';
import { lockPost } from './locks';
import { ReportEntity, SupportEntity, WorryEntity } from './ties.entity';

const SUPPORTS = { name: 'support', most: COMMUNITY_LIMITS.supportsPerHour, minutes: 60 };

/** What a reader can do about an item. Each counts once per member, so a retry changes nothing. */
@Injectable()
export class ReactionsService {
  constructor(
    private readonly database: DataSource,
    private readonly allowances: Allowances,
    private readonly rates: RateLimits,
  ) {}

  async setSupport(memberId: string, postId: string, isSupported: boolean) {
    await this.rates.take(SUPPORTS, memberId);
    return this.database.transaction(async (manager) => {
      const { post, story } = await lockPost(manager, memberId, postId);
      if (post.status !== 'visible' || story.status === 'hidden') throw new Refusal('not_found');
      const gained = isSupported
        ? Number(await insertOnce(manager, SupportEntity, { memberId, postId }))
        : -Number((await manager.delete(SupportEntity, { memberId, postId })).affected);
      const supportCount = post.supportCount + gained;
      if (gained) await changePost(manager, post, { supportCount });
      return { isSupported, supportCount };
    });
  }

  report(caller: Caller, postId: string, reason: ReportReason) {
    return this.database.transaction(async (manager) => {
      const { post } = await lockPost(manager, caller.userId, postId);
      if (post.authorId === caller.userId) throw new Refusal('own_item');
      // Readers still have an item on screen when it hides itself. Their reports count too.
      if (post.status !== 'visible' && !isUnderReview(post)) throw new Refusal('not_found');
      if (!(await insertOnce(manager, ReportEntity, { postId, reporterId: caller.userId, reason }))) return;
      await this.allowances.spend(manager, caller, 'report');

      const reportCount = post.reportCount + 1;
      const hides = post.mayHideItself && reportCount >= COMMUNITY_LIMITS.reportsToHide;
      await changePost(manager, post, {
        reportCount,
        ...(hides && { status: 'hidden', mayHideItself: false, hasReviewNotice: true }),
      });
    });
  }

  /** Reaches the author even when the item has since been hidden or deleted: the worry is about them. */
  worry(caller: Caller, postId: string) {
    return this.database.transaction(async (manager) => {
      const { post } = await lockPost(manager, caller.userId, postId);
      if (post.authorId === caller.userId) throw new Refusal('own_item');
      if (!post.authorId) throw new Refusal('not_found');
      if (!(await insertOnce(manager, WorryEntity, { postId, memberId: caller.userId }))) return;
      await this.allowances.spend(manager, caller, 'worry');
      const inQueue = {
        worryCount: post.worryCount + 1,
        version: post.version + Number(post.worryCount === 0),
      };
      await changePost(manager, post, { hasWorryNotice: true, ...(!isUntraceable(post) && inQueue) });
    });
  }
}
