import type { RefreshRequest, Tokens } from '@remanso/core/contracts';
import { secretSlot } from '../secrets';
import { services } from '../services';
import { randomHex } from '../vault/box';
import { ApiError } from './api-error';
import { exchange } from './transport';

/** Read from the secure store at each use, since another browser tab may have rotated them. */
export const storedTokens = secretSlot<Tokens & { userId: string; attempt?: string }>('tokens');

/** Outlasts a sign-out, so that a stranger on the same network cannot use up this device's tries to sign in. */
export const storedDevicePass = secretSlot<string>('device-pass');

type RefusalHandler = (userId: string, refusal: ApiError) => Promise<void>;
let handleRefusal: RefusalHandler | undefined;

/** Names what happens when the server definitely refuses the refresh token. Nothing else ends a session. */
export function onSessionRefused(handler: RefusalHandler) {
  handleRefusal = handler;
}

async function refuse(userId: string, refusal: ApiError): Promise<never> {
  await handleRefusal?.(userId, refusal);
  throw refusal;
}

/** Refuses tokens that belong to someone else, as after another member signed in from a second tab. */
export async function tokensOf(userId: string): Promise<Tokens> {
  const tokens = await storedTokens.read();
  return tokens?.userId === userId ? tokens : refuse(userId, new ApiError('session_ended'));
}

/** The stored tokens, named with one attempt that every retry and every tab then shares. */
const withAttempt = () =>
  services().storage.exclusive(async () => {
    const stored = await storedTokens.read();
    if (!stored || stored.attempt) return stored;
    const named = { ...stored, attempt: randomHex(16) };
    await storedTokens.write(named);
    return named;
  });

async function rotate(userId: string, rejectedToken: string): Promise<string> {
  const { accessToken, refreshToken } = await tokensOf(userId);
  if (accessToken !== rejectedToken) return accessToken;
  // While this waits, another tab may rotate the tokens, or the member may sign out or in.
  const isCurrent = async () => (await storedTokens.read())?.refreshToken === refreshToken;

  const attempt = (await withAttempt())?.attempt;
  try {
    if (await isCurrent()) {
      const request: RefreshRequest = { refreshToken, attempt };
      const { data } = await exchange<Tokens>({ method: 'POST', url: '/auth/refresh', data: request });
      await services().storage.exclusive(async () => {
        if (await isCurrent()) await storedTokens.write({ ...data, userId });
      });
    }
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) throw error;
    if (await isCurrent()) return refuse(userId, error);
  }
  return (await tokensOf(userId)).accessToken;
}

let rotation: Promise<string> | undefined;

/** A fresh access token in place of one the server rejected. Parallel callers share one refresh. */
export const renewAccess = (userId: string, rejectedToken: string) =>
  (rotation ??= rotate(userId, rejectedToken).finally(() => (rotation = undefined)));
