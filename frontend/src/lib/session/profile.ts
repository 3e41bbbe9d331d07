import type { Profile, ProfileChanges } from '@remanso/core/contracts';
import { useSession } from '@/store/session';
import { changeSettings } from '@/store/settings';
import { isFinalRefusal } from '../api/api-error';
import type { ApiClient } from '../api/client';
import { deviceTimeZone } from '../device-locale';
import { secretSlot } from '../secrets';
import { services } from '../services';

interface StoredProfile {
  profile: Profile;
  /** Changes made here that the server has not confirmed. */
  unsent: ProfileChanges;
  /** The zone this device last reported. Only a move reports it again, so two devices do not take turns. */
  deviceZone?: string;
}

export const storedProfile = secretSlot<StoredProfile>('profile');

export async function showProfile({ profile, unsent }: StoredProfile) {
  const shown = { ...profile, ...unsent };
  if (JSON.stringify(shown) !== JSON.stringify(useSession.getState().profile))
    useSession.setState({ profile: shown });
  await changeSettings({ language: shown.language, country: shown.country });
}

async function update(change: (stored: StoredProfile) => StoredProfile) {
  const updated = await services().storage.exclusive(async () => {
    const stored = await storedProfile.read();
    if (!stored || stored.profile.id !== useSession.getState().member?.userId) return null;
    const next = change(stored);
    if (JSON.stringify(next) !== JSON.stringify(stored)) await storedProfile.write(next);
    return next;
  });
  if (updated) await showProfile(updated);
}

/** Takes effect at once, offline too, and reaches the server with the next sync. */
export async function changeProfile(changes: ProfileChanges) {
  await update((stored) => ({ ...stored, unsent: { ...stored.unsent, ...changes } }));
  useSession.getState().member?.sync.soon();
}

export async function syncProfile(api: ApiClient) {
  const before = await storedProfile.read();
  const deviceZone = deviceTimeZone();
  const sent: ProfileChanges = {
    ...before?.unsent,
    ...(before?.deviceZone !== deviceZone && { timeZone: deviceZone }),
  };

  const fetchProfile = () => api.get<Profile>('/profile');
  const profile = await (Object.keys(sent).length === 0
    ? fetchProfile()
    : // A refused change is dropped: sending it again cannot help.
      api.patch<Profile>('/profile', sent).catch((error: unknown) => {
        if (isFinalRefusal(error)) return fetchProfile();
        throw error;
      }));

  await update((stored) => {
    if (stored.profile.id !== profile.id) return stored;
    const newer = Object.entries(stored.unsent).filter(
      ([name, value]) => sent[name as keyof ProfileChanges] !== value,
    );
    return { profile, unsent: Object.fromEntries(newer), deviceZone };
  });
}
