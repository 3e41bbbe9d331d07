import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedFile } from '@/lib/ports/files';
import { services } from '@/lib/services';
import { currentMember } from '@/store/session';
import { readJournal } from './readers/read-journal';
import type { ImportedEntry } from './readers/reading';
import { storeEntries, type MoodMapping } from './store-entries';

/** Picks a file and reads it. Nothing is stored yet. */
export function useFileReading() {
  const read = useMutation({
    gcTime: 0,
    mutationFn: (file: PickedFile) => readJournal(file).finally(() => file.release()),
  });
  // Apart from the reading, so that the screen is not busy while the picker is open.
  const pick = useMutation({
    mutationFn: () => services().files.pick(),
    onSuccess: (file) => file && read.mutate(file),
  });
  return {
    reading: read.data,
    isReading: read.isPending,
    error: pick.error ?? read.error,
    choose: () => pick.mutate(),
    putAside: read.reset,
  };
}

export function useStoring(entries: ImportedEntry[]) {
  const [done, setDone] = useState(0);
  const { mutate, isPending, data, error } = useMutation({
    gcTime: 0,
    mutationFn: (mapping: MoodMapping) => storeEntries(currentMember().records, entries, mapping, setDone),
  });
  return { start: mutate, isStoring: isPending, done, added: data, error };
}
