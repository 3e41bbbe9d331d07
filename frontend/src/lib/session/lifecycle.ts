import type { SignedIn } from '@remanso/core/contracts';
import { useSession } from '@/store/session';
import { onSessionRefused, storedTokens } from '../api/tokens';
import { cachePrefixOf } from '../cache/sealed-cache';
import { queryClient } from '../query-client';
import { services } from '../services';
import { storedDeviceKey, storedRing } from '../vault/stored-keys';
import { newDataKey } from '../vault/vault';
import { openMember } from './member';
import { showProfile, storedProfile } from './profile';
import { storedLock } from './stored-lock';

/** Opens the session that this device holds, without the network. With any part missing, the member signs in again. */
export async function resumeSession() {
  const [tokens, stored] = await Promise.all([storedTokens.read(), storedProfile.read()]);
  if (!tokens || stored?.profile.id !== tokens.userId) return;
  const { userId } = tokens;
  const [[deviceKey], ring] = await Promise.all([storedDeviceKey(userId).read(), storedRing(userId).read()]);
  if (!deviceKey || ring.length === 0) return;

  onSessionRefused(() => endSession(userId));
  await showProfile(stored);
  useSession.setState({ member: openMember(userId, deviceKey, ring) });
}

/** Keeps a fresh sign-in on this device, once its data keys are stored. The tokens go last: they complete it. */
export async function beginSession({ tokens, profile }: SignedIn) {
  const deviceKey = storedDeviceKey(profile.id);
  if ((await deviceKey.read()).length === 0) await deviceKey.write([newDataKey()]);
  await storedProfile.write({ profile, unsent: {} });
  await storedTokens.write({ ...tokens, userId: profile.id });
  await resumeSession();
}

/** Returns to Sign-in. Keys, records and the outbox stay, so signing in again loses nothing. */
export async function endSession(userId: string) {
  useSession.getState().member?.close();
  if ((await storedTokens.read())?.userId === userId)
    await Promise.all([storedTokens.clear(), storedProfile.clear()]);
  useSession.setState({ member: null });
  queryClient.clear();
}

/** Ends the session and removes everything of this member's from the device. */
export async function clearDevice(userId: string) {
  const { storage } = services();
  useSession.getState().member?.close();
  await storage.exclusive(async () => {
    await storage.write((await storage.keys(cachePrefixOf(userId))).map((key) => [key, null]));
  });
  await Promise.all([
    storedDeviceKey(userId).clear(),
    storedRing(userId).clear(),
    storedLock(userId).clear(),
  ]);
  await endSession(userId);
}
