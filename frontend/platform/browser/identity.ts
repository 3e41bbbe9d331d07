import { PROVIDER_RETURN_PATH } from '@remanso/core/account';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import type { Identity } from '@/lib/ports/identity';

const returnUrl = () => window.location.origin + PROVIDER_RETURN_PATH;

export const identity: Identity = {
  async describeDevice() {
    // It brings a parser of user agents, which only signing in needs.
    const device = await import('expo-device').catch(() => null);
    return { kind: 'browser', name: device?.osName ?? '' };
  },
  returnUrl,
  async authorize(url) {
    const result = await openAuthSessionAsync(url, returnUrl());
    return result.type === 'success' ? result.url : null;
  },
  handBack: () => void maybeCompleteAuthSession(),
};
