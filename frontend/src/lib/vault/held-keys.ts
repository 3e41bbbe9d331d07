import { ApiError } from '../api/api-error';
import { storedTokens } from '../api/tokens';
import { queryClient } from '../query-client';
import { services } from '../services';
import { storedKeyStatus, storedRing, type KeyStatus } from './stored-keys';
import type { DataKey } from './vault';

export const KEY_STATUS = ['key-status'];

export interface HeldKeys {
  ring: DataKey[];
  status: KeyStatus;
}

export const idsOf = (keys: { keyId: string }[]) => keys.map(({ keyId }) => keyId);
export const isSameRing = (one: DataKey[], other: DataKey[]) => idsOf(one).join() === idsOf(other).join();

/** The only way in which stored keys change: one tab at a time, and never after a sign-out. */
export function changeHeldKeys(userId: string, change: (held: HeldKeys) => HeldKeys): Promise<HeldKeys> {
  return services().storage.exclusive(async () => {
    const [tokens, ring, status] = await Promise.all([
      storedTokens.read(),
      storedRing(userId).read(),
      storedKeyStatus(userId).read(),
    ]);
    if (tokens?.userId !== userId) throw new ApiError('session_ended');

    const next = change({ ring, status });
    if (!isSameRing(next.ring, ring)) await storedRing(userId).write(next.ring);
    if (JSON.stringify(next.status) !== JSON.stringify(status)) {
      await storedKeyStatus(userId).write(next.status);
      void queryClient.invalidateQueries({ queryKey: KEY_STATUS });
    }
    return next;
  });
}

/** The key whose recovery code is shown. Any one opens the whole ring, so a code already saved comes first. */
export const keyBehindCode = (ring: DataKey[], { savedIds }: KeyStatus) =>
  ring.filter(({ keyId }) => savedIds.includes(keyId)).at(-1) ?? ring.at(-1);

/** Works offline. The next round of sync tells the server. */
export const markCodeSaved = (userId: string, keyId: string) =>
  changeHeldKeys(userId, ({ ring, status }) => ({
    ring,
    status: { ...status, savedIds: [...new Set([...status.savedIds, keyId])] },
  }));
