export const COMPANION_LIMITS = {
  message: 2000,
  reply: 4000,
  title: 60,
  history: 20,
  moodDays: 7,
  moods: 21,
  messagesPerDay: 60,
  /** How often one message can be answered again before it counts as a new one. */
  freeRetries: 3,
  turnSeconds: 180,
  /** How long a member's turn stays locked after the process that held it has died. */
  lockSeconds: 10,
  signInSeconds: 10,
  frameBytes: 384 * 1024,
  framesPerMinute: 600,
  bufferedBytes: 256 * 1024,
  socketsPerMember: 8,
  cardsPerReport: 20,
} as const;

export const COMPANION_PATH = '/companion';

/** The socket's close code when its token is missing, expired or revoked. */
export const CLOSE_UNAUTHENTICATED = 4401;
/** The close code of a member's oldest socket when they open one too many. It should not reconnect by itself. */
export const CLOSE_REPLACED = 4409;
export const CLOSE_TOO_FAST = 4429;

export const SAFETY_PLAN_OFFER = 'safety-plan';

/** What the companion can offer as a card: the safety plan, or an exercise by its id. */
export type Offer =
  typeof SAFETY_PLAN_OFFER | 'long-exhale' | 'five-senses' | 'body-scan' | 'three-good-things' | 'wind-down';
