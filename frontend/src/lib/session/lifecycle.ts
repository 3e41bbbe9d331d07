import type { Profile, SignedIn } from '@remanso/core/contracts';
import { useSession } from '@/store/session';
import { changeSettings } from '@/store/settings';
import { isRefusal, type ApiError } from '../api/api-error';
import { publicApi } from '../api/client';
import { onSessionRefused, storedDevicePass, storedTokens } from '../api/tokens';
import { cachePrefixOf } from '../cache/sealed-cache';
import { queryClient } from '../query-client';
import { services } from '../services';
import { storedDeviceKey, storedKeyStatus, storedRing } from '../vault/stored-keys';
import { newDataKey } from '../vault/vault';
import { noteLeftBehind, readLeftBehind } from './left-behind';
import { openMember } from './member';
import { showProfile, storedProfile } from './profile';
import { storedLock } from './stored-lock';

/** Opens the session that this device holds, without the network. With any part missing, the member signs in again. */
export async function resumeSession() {
  onSessionRefused(obeyRefusal);
  const [tokens, stored, leftBehind] = await Promise.all([
    storedTokens.read(),
    storedProfile.read(),
    readLeftBehind(),
  ]);
  for (const [userId, note] of Object.entries(leftBehind)) {
    // A full disk must not stop the launch. The note stays for the next one.
    if (note === 'being cleared') await clearDevice(userId).catch(() => undefined);
    else if (note) void askWhetherToErase(userId, note.refreshToken);
  }

  if (!tokens || stored?.profile.id !== tokens.userId) return;
  const { userId } = tokens;
  const [[deviceKey], ring] = await Promise.all([storedDeviceKey(userId).read(), storedRing(userId).read()]);
  if (!deviceKey || ring.length === 0) return;

  await showProfile(stored);
  useSession.setState({ member: openMember(userId, deviceKey, ring) });
}

/** The first half of a sign-in: the device can call the server for its keys, but no session would resume yet. */
export async function holdTokens({ tokens, profile, devicePass }: SignedIn) {
  const userId = profile.id;
  const [unfinished, leftBehind] = await Promise.all([storedTokens.read(), readLeftBehind()]);
  await storedProfile.clear();
  await storedTokens.write({ ...tokens, userId });
  await noteLeftBehind(userId, undefined);
  if (devicePass) await storedDevicePass.write(devicePass);

  // Should this not arrive, the device is merely listed twice.
  const earlier = unfinished?.userId === userId ? unfinished : leftBehind[userId];
  if (typeof earlier === 'object')
    await publicApi.post('/auth/forget', { refreshToken: earlier.refreshToken }).catch(() => undefined);
}

/** Completes a sign-in, once its data keys are stored. */
export async function beginSession(profile: Profile) {
  const deviceKey = storedDeviceKey(profile.id);
  await services().storage.exclusive(async () => {
    if ((await deviceKey.read()).length === 0) await deviceKey.write([newDataKey()]);
    await storedProfile.write({ profile, unsent: {} });
  });
  await resumeSession();
}

/** Returns to Sign-in. Keys, records and the outbox stay, so signing in again loses nothing. */
export async function endSession(userId: string) {
  const tokens = await storedTokens.read();
  if (tokens?.userId === userId && !(await readLeftBehind())[userId]) {
    await noteIfPossible(userId, { refreshToken: tokens.refreshToken });
    void askWhetherToErase(userId, tokens.refreshToken);
  }
  await dropTokens(userId);
  leaveScreens(userId);
}

/** Ends the session and removes everything of this member's. If that is cut short, the next launch finishes it. */
export async function clearDevice(userId: string) {
  const { storage } = services();
  await noteIfPossible(userId, 'being cleared');
  openMemberWith(userId)?.close();
  try {
    await dropTokens(userId);
    await storage.exclusive(async () => {
      const slots = [storedDeviceKey, storedRing, storedKeyStatus, storedLock];
      await Promise.all(slots.map((slotOf) => slotOf(userId).clear()));
      await storage.write((await storage.keys(cachePrefixOf(userId))).map((key) => [key, null]));
    });
    await noteLeftBehind(userId, undefined);
  } finally {
    leaveScreens(userId);
  }
}

/** Leaves the device as a new install finds it, at Welcome. */
export async function eraseDevice(userId: string) {
  await Promise.all([changeSettings({ hasAcceptedDisclaimer: false }), storedDevicePass.clear()]);
  await clearDevice(userId);
}

const obeyRefusal = (userId: string, { code }: ApiError) =>
  code === 'erase' ? eraseDevice(userId) : endSession(userId);

/** Without an answer, the next launch asks again. */
async function askWhetherToErase(userId: string, refreshToken: string) {
  const answer = await publicApi.post('/auth/end', { refreshToken }).catch((error: unknown) => error);
  if (isRefusal(answer, 'erase') && (await readLeftBehind())[userId]) await eraseDevice(userId);
}

/** A full disk must not keep anyone from leaving. */
const noteIfPossible: typeof noteLeftBehind = (...note) => noteLeftBehind(...note).catch(() => undefined);

const dropTokens = (userId: string) =>
  services().storage.exclusive(async () => {
    if ((await storedTokens.read())?.userId !== userId) return;
    await storedProfile.clear();
    await storedTokens.clear();
  });

function openMemberWith(userId: string) {
  const { member } = useSession.getState();
  return member?.userId === userId ? member : null;
}

function leaveScreens(userId: string) {
  const member = openMemberWith(userId);
  if (!member) return;
  member.close();
  useSession.setState({ member: null });
  queryClient.clear();
}
