import type { DeviceSecurity } from '@/lib/ports/biometrics';
import type { NotifyPermission } from '@/lib/ports/notifier';

/** The stand-in phone's own state. Change it from the browser's console, through `localStorage.standInPhone`. */
interface Phone extends DeviceSecurity {
  permission: NotifyPermission;
  /** What the member will answer when asked for permission. */
  answer: NotifyPermission;
  scheduled: { time: string; text: string }[];
}

const NEW_PHONE: Phone = {
  biometrics: 'ready',
  hasPasscode: true,
  permission: 'undecided',
  answer: 'granted',
  scheduled: [],
};

export const phone = (): Phone => ({
  ...NEW_PHONE,
  ...JSON.parse(localStorage.getItem('standInPhone') ?? '{}'),
});

export const changePhone = (changes: Partial<Phone>) =>
  localStorage.setItem('standInPhone', JSON.stringify({ ...phone(), ...changes }));
