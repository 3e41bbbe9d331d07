import type { ReminderTone } from '@remanso/core/content';
import { addDays } from 'date-fns/addDays';
import { localDateOf } from '@/lib/dates';

/** Someone too low to open the app still hears from it for a month. iOS keeps at most 64. */
const DAYS_AHEAD = 30;
export const MOOD_DAYS = 3;

export interface Reminder {
  /** Epoch milliseconds. */
  at: number;
  localDate: string;
  text: string;
}

/** From the mean score of today and the two calendar days before it. */
export function toneFor(entries: { score: number; localDate: string }[], now: Date): ReminderTone {
  const since = localDateOf(addDays(now, 1 - MOOD_DAYS));
  const scores = entries.filter(({ localDate }) => localDate >= since).map(({ score }) => score);
  if (scores.length === 0) return 'neutral';
  const mean = scores.reduce((sum, score) => sum + score) / scores.length;
  if (mean < 2.5) return 'gentle';
  return mean > 3.5 ? 'upbeat' : 'neutral';
}

interface Wish {
  now: Date;
  /** HH:mm on the member's wall clock. */
  time: string;
  texts: string[];
  /** The newest reminder that has already been shown. */
  last?: Reminder;
}

/** One a day from the next occurrence on. Texts are drawn at random, all before any returns, and never twice running. */
export function planReminders({ now, time, texts, last }: Wish): Reminder[] {
  const plan: Reminder[] = [];
  let unused: string[] = [];
  for (let day = 0; plan.length < DAYS_AHEAD; day++) {
    const localDate = localDateOf(addDays(now, day));
    const at = new Date(`${localDate}T${time}:00`).getTime();
    if (at <= now.getTime() || localDate === last?.localDate) continue;

    const previous = (plan.at(-1) ?? last)?.text;
    if (unused.length === 0) unused = texts;
    const choices = unused.filter((text) => text !== previous);
    const text = choices[Math.floor(Math.random() * choices.length)]!;
    unused = unused.filter((other) => other !== text);
    plan.push({ at, localDate, text });
  }
  return plan;
}
