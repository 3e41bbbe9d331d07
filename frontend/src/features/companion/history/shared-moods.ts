import { COMPANION_LIMITS } from '@remanso/core/companion';
import type { SharedMood } from '@remanso/core/contracts';
import { localDateOf } from '@/lib/dates';
import { dayNumber } from '@/lib/day-number';
import { currentMember } from '@/store/session';

/** The last week's scores and tags. It reads only the entries' heads, so no note is even opened. */
export async function sharedMoods(): Promise<SharedMood[]> {
  const entries = await currentMember().records.heads('entry', { limit: COMPANION_LIMITS.moods });
  const today = dayNumber(localDateOf(new Date()));
  return entries
    .map(({ fields: { localDate, score, tags } }) => ({
      daysAgo: Math.max(0, today - dayNumber(localDate)),
      score,
      tags,
    }))
    .filter(({ daysAgo }) => daysAgo < COMPANION_LIMITS.moodDays);
}
