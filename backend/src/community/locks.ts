// Every write locks in one order: profiles, then the thread's story. The story's lock covers its replies,
// so racing reports, rulings and deletions take turns and every count stays exact.
import { In, type EntityManager } from 'typeorm';
import { Refusal } from '../http/refusal';
import { ProfileEntity } from '../profiles/profile.entity';
import { PostEntity } from './post.entity';

/** Keeps the caller's account, and another's, from being deleted until the transaction ends. */
export async function holdMembers(manager: EntityManager, callerId: string, otherId?: string | null) {
  const held = await manager.find(ProfileEntity, {
    select: { id: true },
    where: { id: In([callerId, otherId ?? callerId]) },
    lock: { mode: 'for_key_share' },
  });
  if (!held.some(({ id }) => id === callerId)) throw new Refusal('unauthenticated');
}

/** An item and its story, which for a story are the same, as they stand once it is the caller's turn. */
export async function lockPost(manager: EntityManager, callerId: string, id: string) {
  const found = await manager.findOne(PostEntity, {
    select: { id: true, storyId: true, authorId: true },
    where: { id },
  });
  if (!found) throw new Refusal('not_found');
  await holdMembers(manager, callerId, found.authorId);
  const story = await manager.findOneOrFail(PostEntity, {
    where: { id: found.storyId ?? id },
    lock: { mode: 'for_no_key_update' },
  });
  return { story, post: found.storyId ? await manager.findOneByOrFail(PostEntity, { id }) : story };
}
