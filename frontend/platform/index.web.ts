import type { Services } from '@/lib/services';
import { loadFonts } from './browser/fonts';
import { openLink } from './browser/links';
import { secrets } from './browser/secrets';
import { storage } from './browser/storage';
import { onWake } from './browser/wake';
import { sharedServices } from './shared';

export const platformServices: Services = {
  ...sharedServices,
  secrets,
  storage,
  loadFonts,
  onWake,
  openLink,
};
