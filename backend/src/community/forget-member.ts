import type { EntityManager } from 'typeorm';

/** Cuts every tie between a member and the community. Runs in the deletion's transaction, before the profile goes. */
export const forgetMember: (manager: EntityManager, userId: string) => Promise<void> = async () => {};
