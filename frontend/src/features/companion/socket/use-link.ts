import { COMPANION_PATH } from '@remanso/core/companion';
import type { CompanionStatus } from '@remanso/core/contracts';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '@/lib/api/client';
import { renewAccess, tokensOf } from '@/lib/api/tokens';
import { queryClient } from '@/lib/query-client';
import { services } from '@/lib/services';
import { useIsOnline } from '@/store/connection';
import { currentMember } from '@/store/session';
import { Link } from './link';

type Availability = CompanionStatus['state'] | 'offline';

const STATUS_KEY = ['companion', 'status'];
const RECHECK_MS = 60_000;

export const recheckStatus = () => void queryClient.invalidateQueries({ queryKey: STATUS_KEY });

function linkOf(userId: string) {
  return new Link({
    open: (events) =>
      services().openSocket(services().apiUrl().replace(/^http/, 'ws') + COMPANION_PATH, events),
    token: async (rejected) =>
      rejected ? renewAccess(userId, rejected) : (await tokensOf(userId)).accessToken,
  });
}

/** Keeps the socket up while the chat is mounted, and says whether a message could be sent now. */
export function useLink() {
  const [link] = useState(() => linkOf(currentMember().userId));
  const [isLost, setIsLost] = useState(false);
  const isOnline = useIsOnline();
  const status = useQuery({
    queryKey: STATUS_KEY,
    queryFn: () => api.get<CompanionStatus>('/companion/status'),
    refetchInterval: ({ state }) => state.data?.state !== 'open' && RECHECK_MS,
  });

  useEffect(() => {
    const stopListening = link.listen(({ type }) => {
      if (type === 'ready' || type === 'lost') setIsLost(type === 'lost');
      if (type === 'ready') recheckStatus();
    });
    const stopWaking = services().onWake(() => link.wake());
    link.wake();
    return () => {
      stopListening();
      stopWaking();
      link.close();
    };
  }, [link]);

  useEffect(() => {
    if (isOnline) link.wake();
  }, [isOnline, link]);

  const availability: Availability = isLost || !isOnline ? 'offline' : (status.data?.state ?? 'open');
  return { link, availability };
}
