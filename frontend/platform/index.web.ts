import type { Services } from '@/lib/services';
import { files } from './browser/files';
import { loadFonts } from './browser/fonts';
import { identity } from './browser/identity';
import { openLink } from './browser/links';
import { biometrics, notifier } from './browser/phone-only';
import { secrets } from './browser/secrets';
import { storage } from './browser/storage';
import { onWake } from './browser/wake';
import { sharedServices } from './shared';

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
  openLink,
};
