import { t } from 'i18next';
import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';
import { services } from '@/lib/services';
import { storedLock } from '@/lib/session/stored-lock';
import { currentMember } from '@/store/session';
import { thisMoment, wasAwayTooLong, type Moment } from './absence';

export const FAILURES_BEFORE_PASSCODE = 3;

interface LockState {
  isOn: boolean;
  isLocked: boolean;
  /** When the app went to the background. It stays covered until it is back and that absence is judged. */
  leftAt: Moment | null;
  isPrompting: boolean;
  failures: number;
}

const OPEN: LockState = { isOn: false, isLocked: false, leftAt: null, isPrompting: false, failures: 0 };

export const useLock = create(() => OPEN);

export const coversApp = ({ isLocked, leftAt }: LockState) => isLocked || leftAt !== null;

/** For whatever the system draws above the gate, such as a share sheet. */
export const whenUncovered = () =>
  new Promise<void>((resolve) => {
    if (!coversApp(useLock.getState())) return resolve();
    const stop = useLock.subscribe((lock) => {
      if (coversApp(lock)) return;
      stop();
      resolve();
    });
  });

let isAway = false;

/** An unlock or a sign-in can finish after the member has left. Their absence then counts from that moment. */
const absenceFromNow = () => (isAway ? thisMoment() : null);

function show(state: Partial<LockState> & Pick<LockState, 'isOn'>) {
  useLock.setState({ ...OPEN, leftAt: state.isOn ? absenceFromNow() : null, ...state });
}

/** At a cold start, before anything is drawn. */
export async function restoreLock(userId: string) {
  const isOn = (await storedLock(userId).read()) !== null;
  show({ isOn, isLocked: isOn });
}

/** A fresh sign-in proves who is there. On a phone with no passcode it also ends the lock, which nothing else could open. */
export async function resetLock(signedInUserId?: string) {
  if (!signedInUserId) return show({ isOn: false });
  const stored = storedLock(signedInUserId);
  if (!(await services().biometrics.security()).hasPasscode) await stored.clear();
  show({ isOn: (await stored.read()) !== null });
}

export function followAppState(appState: AppStateStatus) {
  if (appState !== 'inactive') isAway = appState === 'background';
  const { isOn, isLocked, leftAt, isPrompting } = useLock.getState();
  // The prompt itself sends the app to the background on Android, and makes it inactive on iOS.
  if (!isOn || (isPrompting && isLocked)) return;
  if (appState === 'background') useLock.setState({ leftAt: leftAt ?? thisMoment() });
  if (appState === 'active' && leftAt)
    useLock.setState({ leftAt: null, isLocked: isLocked || wasAwayTooLong(leftAt, thisMoment()) });
}

/** Asks for the device's biometrics or passcode. `unavailable` in a browser, and on a phone that has neither. */
export async function confirmOwner(): Promise<'passed' | 'refused' | 'unavailable'> {
  const { biometrics } = services();
  const { isLocked, isPrompting, failures } = useLock.getState();
  if (isPrompting) return 'refused';
  useLock.setState({ isPrompting: true });
  try {
    const security = await biometrics.security();
    if (!security.hasPasscode) return 'unavailable';
    const result = await biometrics.prompt({
      message: t('lock.prompt'),
      cancelLabel: t('common.cancel'),
      allowsPasscode: failures >= FAILURES_BEFORE_PASSCODE || security.biometrics !== 'ready',
    });
    if (result === 'passed')
      useLock.setState({ failures: 0, isLocked: false, ...(isLocked && { leftAt: absenceFromNow() }) });
    if (result === 'failed') useLock.setState({ failures: failures + 1 });
    if (result === 'lockedOut') useLock.setState({ failures: FAILURES_BEFORE_PASSCODE });
    return result === 'passed' ? 'passed' : 'refused';
  } finally {
    useLock.setState({ isPrompting: false });
  }
}

/** Resolves with whether the owner confirmed the change. */
export async function turnLock(isOn: boolean) {
  if ((await confirmOwner()) !== 'passed') return false;
  const stored = storedLock(currentMember().userId);
  await (isOn ? stored.write(true) : stored.clear());
  show({ isOn });
  return true;
}
