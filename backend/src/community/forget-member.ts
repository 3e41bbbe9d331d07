import type { EntityManager } from 'typeorm';
import { DELETED } from './change-post';
import { PostEntity } from './post.entity';

/**
 * Cuts every tie between a member and the community. Runs in the deletion's transaction, with the profile locked.
 * Reports, rulings, blocks and suspensions name members only by foreign key, so they let go with the profile.
 */
export async function forgetMember(manager: EntityManager, userId: string): Promise<void> {
  const run = (sql: string) => manager.query(sql, [userId]);
  // The same order as `lockPost`: the profile, then each story whose thread will change.
  await run(`
    SELECT FROM posts WHERE id IN (
      SELECT coalesce(story_id, id) FROM posts WHERE author_id = $1
      UNION SELECT coalesce(story_id, id) FROM posts JOIN supports ON post_id = id WHERE member_id = $1
    ) ORDER BY id FOR NO KEY UPDATE`);

  await run(`
    WITH withdrawn AS (DELETE FROM supports WHERE member_id = $1 RETURNING post_id)
    UPDATE posts SET support_count = support_count - 1 FROM withdrawn WHERE id = post_id`);
  await run(`
    UPDATE posts SET reply_count = reply_count - theirs.count
    FROM (SELECT story_id, count(*) FROM posts WHERE author_id = $1 AND status = 'visible' GROUP BY 1) theirs
    WHERE id = theirs.story_id`);
  await manager.update(
    PostEntity,
    { authorId: userId },
    { ...DELETED, authorId: null, hasWorryNotice: false },
  );
}
