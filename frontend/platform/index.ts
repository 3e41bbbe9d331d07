import './device/polyfills';
import { openURL } from 'expo-linking';
import type { Services } from '@/lib/services';
import { biometrics } from './device/biometrics';
import { files, removeSharedFiles } from './device/files';
import { loadFonts } from './device/fonts';
import { identity } from './device/identity';
import { notifier } from './device/notifier';
import { secrets } from './device/secrets';
import { storage } from './device/storage';
import { onWake } from './device/wake';
import { sharedServices } from './shared';

removeSharedFiles();

/** The real adapters on a phone. `index.web.ts` has a browser's. */
export const platformServices: Services = {
  ...sharedServices,
  secrets,
  storage,
  files,
  biometrics,
  notifier,
  identity,
  loadFonts,
  onWake,
  // canOpenURL is false for phone numbers on Android although dialling works, so it is not asked.
  openLink: async (url) => void (await openURL(url)),
};
