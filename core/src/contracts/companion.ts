import * as z from 'zod';
import { COMPANION_LIMITS } from '../companion';
import { id, language, text } from './fields';

export const authFrame = z.object({ type: z.literal('auth'), token: z.string().max(200) });

const pastMessage = z.object({
  role: z.enum(['user', 'assistant']),
  content: text(1, COMPANION_LIMITS.reply),
});
export type PastMessage = z.infer<typeof pastMessage>;

export const userMessageFrame = z.object({
  type: z.literal('user_message'),
  turnId: id,
  conversationId: id,
  text: text(1, COMPANION_LIMITS.message),
  history: z.array(pastMessage).max(COMPANION_LIMITS.history),
  language,
});
export type UserMessageFrame = z.infer<typeof userMessageFrame>;

export type ClientFrame = z.infer<typeof authFrame> | UserMessageFrame;

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'delta'; turnId: string; text: string }
  | { type: 'done' | 'limit'; turnId: string }
  | { type: 'error'; turnId?: string; code: 'invalid' | 'unavailable' };
