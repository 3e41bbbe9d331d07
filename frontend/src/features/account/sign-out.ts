import { api } from '@/lib/api/client';
import { clearDevice } from '@/lib/session/lifecycle';
import { keyBehindCode, markCodeSaved } from '@/lib/vault/held-keys';
import { storedKeyStatus, type KeyStatus } from '@/lib/vault/stored-keys';
import type { DataKey } from '@/lib/vault/vault';
import { currentMember } from '@/store/session';
import { gatherKeys } from './member-keys';

/** What signing out would cost. */
export interface Stakes {
  unsent: number;
  /** What opens the journal afterwards. */
  wayBack: 'password' | 'code' | 'none';
  /** The key whose code to show, when the member never confirmed one. */
  unsavedKey?: DataKey;
}

function wayBackFrom({ isOnServer, opensWithPassword }: KeyStatus): Stakes['wayBack'] {
  if (!isOnServer) return 'none';
  return opensWithPassword ? 'password' : 'code';
}

/** Tries to send the keys and the outbox first. */
export async function weighSignOut(): Promise<Stakes> {
  const { userId, sync, records, vault } = currentMember();
  await sync.now();
  const status = await storedKeyStatus(userId).read();
  return {
    unsent: await records.read(async ({ outbox, parked }) => (await outbox.count()) + (await parked.count())),
    wayBack: wayBackFrom(status),
    unsavedKey:
      status.isOnServer && status.savedIds.length === 0 ? keyBehindCode(vault.keys, status) : undefined,
  };
}

export async function signOut(savedKey?: DataKey) {
  const { userId } = currentMember();
  try {
    if (savedKey) await markCodeSaved(userId, savedKey.keyId).then(() => gatherKeys());
    await api.post('/auth/sign-out');
  } catch {
    // Offline, the server's side of the session simply expires.
  }
  await clearDevice(userId);
}
