import { secretSlot } from '../secrets';

/** Kept beside the tokens: iOS keeps those through a reinstall, and the lock must last as long as they do. */
export const storedLock = (userId: string) => secretSlot<true>(`lock.${userId}`);
