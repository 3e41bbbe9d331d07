import * as z from 'zod';
import { COMPANION_LIMITS, type Offer } from '../companion';
import { JOURNAL_LIMITS, MOOD_SCORES, TAGS } from '../journal';
import { id, language, text } from './fields';

const pastMessage = z.object({
  role: z.enum(['user', 'assistant']),
  content: text(1, COMPANION_LIMITS.reply),
});
export type PastMessage = z.infer<typeof pastMessage>;

/** It holds no free text, so nothing that a client writes can reach the system prompt. */
const sharedMood = z.object({
  daysAgo: z.int().min(0).lt(COMPANION_LIMITS.moodDays),
  score: z.literal(MOOD_SCORES),
  tags: z.array(z.enum(TAGS)).max(JOURNAL_LIMITS.tags),
});
export type SharedMood = z.infer<typeof sharedMood>;

/** The length is checked first, so that an enormous list is refused without reading its items. */
const listOf = <Item extends z.ZodType>(item: Item, most: number) =>
  z.array(z.any()).max(most).pipe(z.array(item));

export const aboutTurn = z.object({ turnId: id });

const userMessageFrame = aboutTurn.extend({
  type: z.literal('user_message'),
  conversationId: id,
  text: text(1, COMPANION_LIMITS.message),
  history: listOf(pastMessage, COMPANION_LIMITS.history),
  language,
  moods: listOf(sharedMood, COMPANION_LIMITS.moods).optional(),
  isRetry: z.boolean().optional(),
});
export type UserMessageFrame = z.infer<typeof userMessageFrame>;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(200) }),
  z.object({ type: z.literal('ping') }),
  aboutTurn.extend({ type: z.literal('stop') }),
  userMessageFrame,
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export type TurnProgress =
  { type: 'delta'; text: string } | { type: 'crisis' } | { type: 'offer'; offer: Offer };

export type TurnEnding =
  | { type: 'done'; isCutOff?: true }
  | { type: 'limit' }
  | { type: 'error'; code: 'invalid' | 'busy' | 'rate_limited' | 'turned_off' | 'unavailable' };

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  // Only the answer to a frame that named no turn lacks the id.
  | ((TurnProgress | TurnEnding) & { turnId?: string });

export interface CompanionStatus {
  state: 'open' | 'limit' | 'off';
}

export const cardsShownRequest = z.object({ count: z.int().min(1).max(COMPANION_LIMITS.cardsPerReport) });
export type CardsShownRequest = z.infer<typeof cardsShownRequest>;

export interface CardsOfDay {
  day: string;
  shown: number;
}

/** Checked only on the device, since a title reaches the server sealed. */
export const conversationTitle = z.object({ title: text(1, COMPANION_LIMITS.title) });
