import { Injectable } from '@nestjs/common';
import { soundsHurtful } from '@remanso/core/community/hurtful';
import type { CommunityPost, PostedItem, StoryReplyRequest, StoryRequest } from '@remanso/core/contracts';
import { showsRisk } from '@remanso/core/risk/detect';
import { DataSource, type EntityManager } from 'typeorm';
import type { Caller } from '../access/access';
import { insertOnce } from '../database/once';
import { Refusal } from '../http/refusal';
import { Allowances } from './allowances';
import { changePost, DELETED } from './change-post';
import { holdMembers, lockPost } from './locks';
import { postsFor } from './post-view';
import { PostEntity } from './post.entity';
import { BlockEntity, RuleAcceptanceEntity } from './ties.entity';

type Draft = Pick<PostEntity, 'id' | 'storyId' | 'topic' | 'language' | 'unreadBy'> & { body: string };

@Injectable()
export class PostingService {
  constructor(
    private readonly database: DataSource,
    private readonly allowances: Allowances,
  ) {}

  tell(caller: Caller, story: StoryRequest) {
    return this.database.transaction(async (manager) => {
      await holdMembers(manager, caller.userId);
      return this.publish(manager, caller, { ...story, storyId: null, unreadBy: null });
    });
  }

  reply(caller: Caller, storyId: string, reply: StoryReplyRequest) {
    return this.database.transaction(async (manager) => {
      const { post: story } = await lockPost(manager, caller.userId, storyId);
      // A retry gets its first answer, even if the story has closed since.
      if (!(await manager.existsBy(PostEntity, { id: reply.id })))
        await checkTakesReplies(manager, story, caller);
      const unreadBy = story.authorId === caller.userId ? null : story.authorId;
      return this.publish(manager, caller, {
        ...reply,
        storyId,
        topic: null,
        language: story.language,
        unreadBy,
      });
    });
  }

  delete(userId: string, id: string) {
    return this.database.transaction(async (manager) => {
      const { post } = await lockPost(manager, userId, id);
      if (post.authorId !== userId) throw new Refusal('not_found');
      await changePost(manager, post, DELETED);
      // The story leaves "My stories", so its author could never mark these as seen.
      await manager.update(PostEntity, { storyId: id, unreadBy: userId }, { unreadBy: null });
    });
  }

  private async publish(manager: EntityManager, caller: Caller, draft: Draft): Promise<PostedItem> {
    const { id, body, storyId } = draft;
    const authorId = caller.userId;
    if (!(await manager.existsBy(RuleAcceptanceEntity, { memberId: authorId })))
      throw new Refusal('rules_not_accepted');

    const isNew = await insertOnce(manager, PostEntity, { ...draft, authorId, showsRisk: showsRisk(body) });
    const post = await manager.findOneByOrFail(PostEntity, { id });
    if (post.authorId !== authorId || post.storyId !== storyId || post.body !== body)
      throw new Refusal('already_posted');

    if (isNew) {
      await this.allowances.spend(manager, caller, storyId ? 'reply' : 'story');
      if (storyId) await manager.increment(PostEntity, { id: storyId }, 'replyCount', 1);
      // A story may be quoting what was said to its author, so only a reply is held back.
      if (soundsHurtful(body))
        await changePost(manager, post, { isScreened: true, status: storyId ? 'hidden' : 'visible' });
    }
    const shown = await postsFor(manager, authorId).andWhere('p.id = :id', { id }).getRawOne<CommunityPost>();
    return { ...(shown as CommunityPost), showsRisk: post.showsRisk };
  }
}

async function checkTakesReplies(manager: EntityManager, story: PostEntity, caller: Caller) {
  if (story.storyId || story.status !== 'visible' || !story.authorId) throw new Refusal('not_found');
  if (await manager.existsBy(BlockEntity, { blockerId: story.authorId, blockedId: caller.userId }))
    throw new Refusal('replies_closed');
}
