import { apiFor } from '@/lib/api/client';
import { beginSession, holdTokens } from '@/lib/session/lifecycle';
import { mergeRing, startNewKey, type RingAccess } from '@/lib/vault/merge-ring';
import { useWaitingEntry, type Entry } from './waiting-entry';

const accessOf = ({ signedIn: { profile }, password }: Entry): RingAccess => ({
  api: apiFor(profile.id),
  userId: profile.id,
  password,
});

async function finish({ signedIn }: Entry) {
  await beginSession(signedIn.profile);
  useWaitingEntry.setState({ entry: undefined });
}

/** Takes a sign-in as far as it goes without asking: into the app, or to the question of the missing key. */
export async function enter(entry: Entry) {
  const { keys, hasSealedRecords } = entry.signedIn;
  const access = accessOf(entry);
  await holdTokens(entry.signedIn);

  // Unasked, a key is made only on the server's word that no text would be left behind.
  let ring = await mergeRing(access, keys);
  if (ring.length === 0 && keys.length === 0) ring = await startNewKey(access, { onlyIfFirst: true });
  if (ring.length === 0 && !hasSealedRecords) ring = await startNewKey(access);

  if (ring.length > 0) await finish(entry);
  else useWaitingEntry.setState({ entry });
}

/** Resolves with whether a code's or an earlier password's key opened anything. */
export async function enterWith(entry: Entry, opener: Uint8Array): Promise<boolean> {
  const ring = await mergeRing({ ...accessOf(entry), opener }, entry.signedIn.keys);
  if (ring.length > 0) await finish(entry);
  return ring.length > 0;
}

export async function enterWithNewKey(entry: Entry) {
  await startNewKey(accessOf(entry));
  await finish(entry);
}

export function turnBack(entry: Entry) {
  useWaitingEntry.setState({ entry: undefined });
  // Offline, the unused session simply expires.
  accessOf(entry)
    .api.post('/auth/sign-out')
    .catch(() => undefined);
}
