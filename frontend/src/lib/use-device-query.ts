import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { services } from './services';

/** Something the member can change in the system's settings, so it is read again when they come back. */
export function useDeviceQuery<Result>(name: string, read: () => Promise<Result>) {
  const { data, refetch } = useQuery({ queryKey: ['device', name], queryFn: read, staleTime: 0 });
  useEffect(() => services().onWake(() => void refetch()), [refetch]);
  return { data, refetch };
}
