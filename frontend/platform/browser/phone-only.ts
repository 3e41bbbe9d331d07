import type { Biometrics } from '@/lib/ports/biometrics';
import type { Notifier } from '@/lib/ports/notifier';

// A browser can neither guard the app with biometrics nor remind while closed. Settings says so.

const needsPhone = () => Promise.reject(new Error('This needs the phone app.'));

export const biometrics: Biometrics = {
  security: async () => ({ biometrics: 'needsPhone', hasPasscode: false }),
  prompt: needsPhone,
  coverInSwitcher: async () => {},
};

export const notifier: Notifier = {
  permission: async () => 'needsPhone',
  requestPermission: async () => 'needsPhone',
  openSettings: needsPhone,
  schedule: needsPhone,
  cancel: async () => {},
  onTap: () => () => {},
};
