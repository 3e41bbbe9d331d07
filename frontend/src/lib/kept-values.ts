import { useQuery } from '@tanstack/react-query';
import { useCallback, useId, useRef, useState } from 'react';
import { currentMember } from '@/store/session';
import { UNREADABLE } from './cache/sealed-cache';

// Drafts and small choices, sealed on this device so that closing the app loses none.

/** Never fails, since nothing may keep a member from writing. A value that does not open is moved aside. */
export const readKept = <Value>(name: string) =>
  currentMember()
    .cache.transaction(async (tx) => {
      const [value] = await tx.getMany<Value>([name]);
      if (value !== UNREADABLE) return value;
      tx.set(name, undefined);
    })
    .catch(() => undefined);

export interface Kept<Value> {
  name: string;
  value?: Value;
}

/** What was kept when the screen opened. Undefined until it has been read. */
export function useKept<Value>(name: string): Kept<Value> | undefined {
  return useQuery({
    queryKey: ['kept', name, useId()],
    queryFn: async () => ({ name, value: await readKept<Value>(name) }),
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

/**
 * `keep` stores a value, or removes it when given none, and resolves with whether that now stands on disk.
 * `isUnkept` says that the device refused the newest value.
 */
export function useKeeper<Value>(name: string) {
  const [{ cache }] = useState(currentMember);
  const [isUnkept, setIsUnkept] = useState(false);
  const newest = useRef(0);

  const keep = useCallback(
    async (value?: Value) => {
      const turn = ++newest.current;
      const [{ status }] = await Promise.allSettled([
        // When typing outruns the disk, only the newest of the waiting values is written.
        cache.transaction(async (tx) => turn === newest.current && tx.set(name, value)),
      ]);
      if (turn !== newest.current) return false;
      setIsUnkept(status === 'rejected' && value !== undefined);
      return status === 'fulfilled';
    },
    [cache, name],
  );
  return { keep, isUnkept };
}
