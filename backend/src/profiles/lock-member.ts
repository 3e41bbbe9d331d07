import type { EntityManager } from 'typeorm';
import { Refusal } from '../http/refusal';
import { ProfileEntity } from './profile.entity';

/** Makes changes to one account's password, keys and providers take turns, until the transaction ends. */
export async function lockMember(
  manager: EntityManager,
  id: string,
  mode: 'for_no_key_update' | 'pessimistic_write' = 'for_no_key_update',
) {
  const profile = await manager.findOne(ProfileEntity, { where: { id }, lock: { mode } });
  if (!profile) throw new Refusal('unauthenticated');
}
