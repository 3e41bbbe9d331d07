import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import type { Services } from '@/lib/services';
import { safeApiUrl } from './api-address';
import { openSocket } from './socket';

/** The adapters that are the same on a phone and in a browser. */
export const sharedServices = {
  apiUrl: () => safeApiUrl(Constants.expoConfig?.extra?.apiUrl),
  // Not getRandomBytes, which can fall back to Math.random.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  openSocket,
} satisfies Partial<Services>;
