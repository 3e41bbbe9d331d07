import { create } from 'zustand';
import { restoreLock } from '@/features/lock/lock';
import { watchLock } from '@/features/lock/watch-lock';
import { silenceWhileSignedOut } from '@/features/reminders/reschedule';
import { watchContent } from '@/lib/content/updates';
import { services } from '@/lib/services';
import { resumeSession } from '@/lib/session/lifecycle';
import { setRandomSource } from '@/lib/vault/box';
import { useSession } from '@/store/session';
import { loadSettings } from '@/store/settings';

export const useLaunch = create<{ stage: 'reading' | 'ready' | 'failed' }>(() => ({ stage: 'reading' }));

/** Reads what the device holds. Nothing here waits for the server. */
export async function launch() {
  setRandomSource(services().randomBytes);
  await loadSettings();
  try {
    // An unsafe server address stops the app here, before anything can be sent to it.
    services().apiUrl();
    await resumeSession();
    const { member } = useSession.getState();
    if (member) await restoreLock(member.userId);
    watchLock();
    silenceWhileSignedOut();
    useLaunch.setState({ stage: 'ready' });
  } catch (error) {
    console.error(error);
    useLaunch.setState({ stage: 'failed' });
  }
  // After the first screen has drawn, since this loads the HTTP client.
  setTimeout(watchContent);
}
