import { PHONE_RETURN_URL } from '@remanso/core/account';
import { modelName, osName } from 'expo-device';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { Identity } from '@/lib/ports/identity';
import { nativeApple } from './native-apple';

export const identity: Identity = {
  // The model rather than the device's name, which often holds its owner's.
  describeDevice: async () => ({ kind: 'app', name: modelName ?? osName ?? '' }),
  returnUrl: () => PHONE_RETURN_URL,
  async authorize(url) {
    const result = await openAuthSessionAsync(url, PHONE_RETURN_URL);
    return result.type === 'success' ? result.url : null;
  },
  handBack() {},
  nativeApple: Platform.OS === 'ios' ? nativeApple : undefined,
};
