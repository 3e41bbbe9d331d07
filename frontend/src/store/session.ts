import type { Profile } from '@remanso/core/contracts';
import { create } from 'zustand';
import type { Member } from '@/lib/session/member';

interface SessionState {
  /** Null when signed out. */
  member: Member | null;
  /** Outlasts the session, so that screens on their way out can still draw. */
  profile: Profile | null;
}

export const useSession = create<SessionState>(() => ({ member: null, profile: null }));

export const useIsSignedIn = () => useSession((session) => session.member !== null);

/** For screens that only a signed-in member can reach. */
export function useProfile(): Profile {
  const profile = useSession((session) => session.profile);
  if (!profile) throw new Error('Nobody is signed in.');
  return profile;
}

export function currentMember(): Member {
  const { member } = useSession.getState();
  if (!member) throw new Error('Nobody is signed in.');
  return member;
}
