import './device/polyfills';
import { openURL } from 'expo-linking';
import type { Services } from '@/lib/services';
import { loadFonts } from './device/fonts';
import { secrets } from './device/secrets';
import { storage } from './device/storage';
import { onWake } from './device/wake';
import { sharedServices } from './shared';

/** The real adapters on a phone. `index.web.ts` has a browser's. */
export const platformServices: Services = {
  ...sharedServices,
  secrets,
  storage,
  loadFonts,
  onWake,
  // canOpenURL is false for phone numbers on Android although dialling works, so it is not asked.
  openLink: async (url) => void (await openURL(url)),
};
