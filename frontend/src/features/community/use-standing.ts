import type { CommunityStanding } from '@remanso/core/contracts';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api } from '@/lib/api/client';

export const STANDING_KEY = ['community', 'standing'];

/** Kept fresh while its screen is in front, so that someone's worry reaches the author soon. */
export const useStanding = () =>
  useQuery({
    queryKey: STANDING_KEY,
    queryFn: () => api.get<CommunityStanding>('/community/standing'),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: 60_000,
  });
