import { AppState } from 'react-native';
import { useSession } from '@/store/session';
import { followAppState, resetLock } from './lock';

/**
 * Listens for as long as the process lives, since the gate does not: the error screen takes its place,
 * and Android can close every screen while the script keeps running.
 */
export function watchLock() {
  AppState.addEventListener('change', followAppState);
  useSession.subscribe(({ member }, before) => {
    if (member?.userId !== before.member?.userId) void resetLock(member?.userId);
  });
}
