import { COMPANION_LIMITS } from '@remanso/core/companion';
import type { CardsShownRequest } from '@remanso/core/contracts';
import { Mutex } from 'async-mutex';
import { useEffect } from 'react';
import { api } from '@/lib/api/client';
import { useShowsRisk } from '@/lib/use-shows-risk';
import { useIsOnline } from '@/store/connection';
import { currentMember } from '@/store/session';

const TYPING_PAUSE_MS = 400;
const UNREPORTED = 'companion.unreportedCards';
const reporting = new Mutex();

/** Adds to the server's count of cards shown. Those shown offline wait on the device. */
async function reportCards(shown: number) {
  const { cache } = currentMember();
  const waiting = shown + ((await cache.get<number>(UNREPORTED)) ?? 0);
  if (waiting === 0) return;
  await cache.set(UNREPORTED, waiting);
  const report: CardsShownRequest = { count: Math.min(waiting, COMPANION_LIMITS.cardsPerReport) };
  await api.post('/companion/crisis-cards', report);
  await cache.set(UNREPORTED, waiting - report.count);
}

const reportQuietly = (shown: number) =>
  void reporting.runExclusive(() => reportCards(shown)).catch(() => undefined);

/** Whether a draft that cannot be sent shows risk, so that its writer gets the Crisis card all the same. */
export function useDraftCard(unsendable: string) {
  const showsRisk = useShowsRisk(unsendable, TYPING_PAUSE_MS);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (showsRisk) reportQuietly(1);
  }, [showsRisk]);

  useEffect(() => {
    if (isOnline) reportQuietly(0);
  }, [isOnline]);

  return showsRisk && unsendable !== '';
}
