import type { SealedCache } from '@/lib/cache/sealed-cache';

const HOUR_MS = 3_600_000;
const REMIND_AFTER_MS = 2 * HOUR_MS;
const BREAK_MS = HOUR_MS;
const NAME = 'companion.talk';

/** Notes a reply, and says whether it completes two more hours of talk. An hour's break starts again. */
export function isAiReminderDue(cache: Pick<SealedCache, 'transaction'>, now = Date.now()) {
  return cache.transaction(async (tx) => {
    const talk = await tx.get<{ since: number; latest: number }>(NAME);
    const since = talk && Math.abs(now - talk.latest) < BREAK_MS ? talk.since : now;
    const isDue = now - since >= REMIND_AFTER_MS;
    tx.set(NAME, { since: isDue ? now : since, latest: now });
    return isDue;
  });
}
