import type { EntityManager } from 'typeorm';
import { PostEntity } from './post.entity';

/** What deleting leaves. Open reports stay, so that the alias can still be suspended. */
export const DELETED = {
  status: 'deleted',
  body: null,
  showsRisk: false,
  unreadBy: null,
  hasReviewNotice: false,
} satisfies Partial<PostEntity>;

export const isUnderReview = (post: PostEntity) => post.status === 'hidden' && post.verdict !== 'hide';

/** Deleted before it came to a moderator, so nothing may lead from it to its alias. */
export const isUntraceable = (post: PostEntity) =>
  post.status === 'deleted' && post.queueRank === null && !post.verdict;

/** Worried ones first, then those hidden without a moderator, then the rest. */
function queueRankOf(post: PostEntity) {
  if (post.worryCount > 0) return 0;
  if (isUnderReview(post)) return 1;
  return post.reportCount > 0 || post.isScreened ? 2 : null;
}

/** Changes a locked item, and with it its place in the queue and its story's count of replies. */
export async function changePost(manager: EntityManager, post: PostEntity, changes: Partial<PostEntity>) {
  const changed = { ...post, ...changes };
  const queueRank = queueRankOf(changed);
  const queuedAt = queueRank === null ? null : (post.queuedAt ?? new Date());
  await manager.update(PostEntity, { id: post.id }, { ...changes, queueRank, queuedAt });

  const gained = Number(changed.status === 'visible') - Number(post.status === 'visible');
  if (post.storyId && gained) await manager.increment(PostEntity, { id: post.storyId }, 'replyCount', gained);
}
