import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { MoodScore } from '@remanso/core/journal';
import { v4 } from 'uuid';
import { createPacer } from '@/lib/pacer';
import type { RecordStore } from '@/lib/records/record-store';
import type { RecordDraft } from '@/lib/records/record-types';
import type { Vault } from '@/lib/vault/vault';
import type { ImportedEntry } from './readers/reading';

/** Sealing one batch holds up the screen, so it is kept small by count and by the length of its notes. */
const BATCH = { entries: 50, characters: 20_000 };

/** The score that the member gave each mood name. */
export type MoodMapping = ReadonlyMap<string, MoodScore>;

/**
 * Gives the same content the same id on each of the member's devices, which all hold their oldest key.
 * To the server such an id is as random as any other. Twin rows in one file are told apart by their count.
 */
function contentIds({ keys: [oldest] }: Vault) {
  if (!oldest) throw new Error('The vault holds no key.');
  const idKey = hmac(sha256, oldest.key, utf8ToBytes('remanso import ids 1'));
  const seen = new Map<string, number>();
  return (identity: string) => {
    const twins = seen.get(identity) ?? 0;
    seen.set(identity, twins + 1);
    const id = v4({ random: hmac(sha256, idKey, utf8ToBytes(`${twins} ${identity}`)).slice(0, 16) });
    return { id, isTwin: twins > 0 };
  };
}

function toDraft(
  { identity, original, localDate, localTime, mood, tags, note }: ImportedEntry,
  mapping: MoodMapping,
  idOf: ReturnType<typeof contentIds>,
): RecordDraft<'entry'> {
  const score = typeof mood === 'string' ? mapping.get(mood) : mood;
  if (!score) throw new Error('A mood name has no score.');
  const { id, isTwin } = idOf(identity);
  // Other apps name no zone, so the device's stands in. It decides only the order, never the day.
  const at = new Date(Math.min(new Date(`${localDate}T${localTime}`).getTime(), Date.now())).toISOString();
  return {
    id,
    at,
    ...(!isTwin && original),
    fields: { score, tags, localDate, localTime },
    content: { note },
  };
}

/** Adds the entries that the journal has never held, and resolves with their number. Safe to stop and repeat. */
export async function storeEntries(
  records: RecordStore,
  entries: ImportedEntry[],
  mapping: MoodMapping,
  onProgress: (done: number) => void,
) {
  // Entries that are close in time share a page of the journal's list, so each batch rewrites few pages.
  const newestFirst = [...entries].sort(
    (a, b) => Number(a.localDate < b.localDate) - Number(a.localDate > b.localDate),
  );
  const idOf = contentIds(records.vault);
  const pace = createPacer();
  let batch: RecordDraft<'entry'>[] = [];
  let characters = 0;
  let added = 0;
  for (const [index, entry] of newestFirst.entries()) {
    batch.push(toDraft(entry, mapping, idOf));
    characters += entry.note.length;
    if (batch.length < BATCH.entries && characters < BATCH.characters && index < entries.length - 1) continue;
    added += await records.addNew('entry', batch);
    onProgress(index + 1);
    [batch, characters] = [[], 0];
    await pace();
  }
  return added;
}
