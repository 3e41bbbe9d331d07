export const COMPANION_LIMITS = {
  message: 2000,
  reply: 4000,
  history: 20,
  messagesPerDay: 60,
  frameBytes: 384 * 1024,
} as const;

export const COMPANION_PATH = '/companion';

/** The socket's close code when its token is missing, expired or revoked. */
export const CLOSE_UNAUTHENTICATED = 4401;
