import { COMPANION_LIMITS } from '@remanso/core/companion';
import type { SharedMood } from '@remanso/core/contracts';
import { localDateOf } from '@/lib/dates';
import { currentMember } from '@/store/session';

const DAY_MS = 86_400_000;

/** The last week's scores and tags. It reads only the entries' heads, so no note is even opened. */
export async function sharedMoods(): Promise<SharedMood[]> {
  const entries = await currentMember().records.heads('entry', { limit: COMPANION_LIMITS.moods });
  // A bare date parses as midnight in UTC, where every day is as long as the next.
  const today = Date.parse(localDateOf(new Date()));
  return entries
    .map(({ fields: { localDate, score, tags } }) => ({
      daysAgo: Math.max(0, (today - Date.parse(localDate)) / DAY_MS),
      score,
      tags,
    }))
    .filter(({ daysAgo }) => daysAgo < COMPANION_LIMITS.moodDays);
}
