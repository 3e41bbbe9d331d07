import type { Version } from '@remanso/core/sync';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { readKept, useKeeper } from '@/lib/kept-values';
import { queryClient } from '@/lib/query-client';
import type { Entry, EntryValues } from './entry-rules';

/** What the member has changed and not yet saved. */
export interface Draft extends Partial<Omit<EntryValues, 'moment'>> {
  at?: string;
  /** The version that the changes began from, so that text which has arrived since is kept beside them. */
  basedOn?: Version;
}

const nameOf = (entryId = 'new') => `entry-draft.${entryId}`;
const HAS_DRAFT = ['has-entry-draft'];

export const readDraft = async (entryId?: string) => (await readKept<Draft>(nameOf(entryId))) ?? null;

/** Whether a new entry was begun and not saved. */
export const useHasWaitingDraft = () =>
  useQuery({ queryKey: HAS_DRAFT, queryFn: async () => (await readDraft()) !== null, gcTime: 0 }).data;

/** The form's changes, kept sealed on the device as they are made, so that closing the app loses none. */
export function useDraft(entry: Entry | undefined, first: Draft) {
  const [draft, setDraft] = useState(first);
  const keeper = useKeeper<Draft>(nameOf(entry?.id));

  async function keep(next?: Draft) {
    if ((await keeper.keep(next)) && !entry) queryClient.setQueryData(HAS_DRAFT, next !== undefined);
  }

  return {
    draft,
    /** The device refused the draft, so leaving now would lose it. */
    isUnkept: keeper.isUnkept,
    change(change: Draft) {
      const next = { basedOn: entry?.version, ...draft, ...change };
      setDraft(next);
      const isWorthKeeping = entry || next.note || next.tags?.length;
      void keep(isWorthKeeping ? next : undefined);
    },
    startOver(from: Draft) {
      setDraft(from);
      void keep();
    },
    forget: () => keep(),
  };
}
