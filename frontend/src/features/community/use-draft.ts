import { useQuery } from '@tanstack/react-query';
import { currentMember } from '@/store/session';

export interface Draft<Values> {
  saved?: Values;
  /** Undefined removes the draft. */
  save(values: Values | undefined): Promise<void>;
}

async function openDraft<Values>(name: string): Promise<Draft<Values>> {
  const { cache } = currentMember();
  try {
    return { saved: await cache.get<Values>(name), save: (values) => cache.set(name, values) };
  } catch (error) {
    // The member can still write and send, but what could not be read is not written over.
    return { save: () => Promise.reject(error) };
  }
}

/** Unsent text, sealed on this device together with its id, so that a retry after a restart still posts once. */
export const useDraft = <Values>(name: string) =>
  useQuery({
    queryKey: ['community-draft', name],
    queryFn: () => openDraft<Values>(`community-draft.${name}`),
    staleTime: Infinity,
    gcTime: 0,
  });
