import type { Tokens } from '@remanso/core/contracts';
import { secretSlot } from '../secrets';
import { ApiError } from './api-error';
import { exchange } from './transport';

/** Read from the secure store at each use, since another browser tab may have rotated them. */
export const storedTokens = secretSlot<Tokens & { userId: string }>('tokens');

type RefusalHandler = (refusal: ApiError) => Promise<void>;
let handleRefusal: RefusalHandler | undefined;

/** Names what happens when the server definitely refuses the refresh token. Nothing else ends a session. */
export function onSessionRefused(handler: RefusalHandler) {
  handleRefusal = handler;
}

async function refuse(refusal: ApiError): Promise<never> {
  await handleRefusal?.(refusal);
  throw refusal;
}

/** Refuses tokens that belong to someone else, as after another member signed in from a second tab. */
export async function tokensOf(userId: string): Promise<Tokens> {
  const tokens = await storedTokens.read();
  return tokens?.userId === userId ? tokens : refuse(new ApiError('session_ended'));
}

async function rotate(userId: string, rejectedToken: string): Promise<string> {
  const { accessToken, refreshToken } = await tokensOf(userId);
  if (accessToken !== rejectedToken) return accessToken;

  const { data } = await exchange<Tokens>({
    method: 'POST',
    url: '/auth/refresh',
    data: { refreshToken },
  }).catch((error: ApiError) => (error.status === 401 ? refuse(error) : Promise.reject(error)));
  // The member may have signed out while the answer was on its way.
  if ((await storedTokens.read())?.refreshToken === refreshToken)
    await storedTokens.write({ ...data, userId });
  return data.accessToken;
}

let rotation: Promise<string> | undefined;

/** A fresh access token in place of one the server rejected. Parallel callers share one refresh. */
export const renewAccess = (userId: string, rejectedToken: string) =>
  (rotation ??= rotate(userId, rejectedToken).finally(() => (rotation = undefined)));
