import type { SyncRecord } from '@remanso/core/contracts';
import type { Vault } from '../vault/vault';

const PARAGRAPH_BREAK = '\n\n';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Loses nothing from either side: texts are joined, lists united, and objects merged field by field. */
function keepBoth(theirs: unknown, ours: unknown): unknown {
  if (typeof theirs === 'string' && typeof ours === 'string') {
    if (theirs.includes(ours)) return theirs;
    if (ours.includes(theirs)) return ours;
    // A paragraph that neither side changed is kept once.
    const kept = new Set(theirs.split(PARAGRAPH_BREAK));
    const added = ours.split(PARAGRAPH_BREAK).filter((paragraph) => !kept.has(paragraph));
    return [theirs, ...added].join(PARAGRAPH_BREAK);
  }
  if (Array.isArray(theirs) && Array.isArray(ours)) {
    return [...new Map([...theirs, ...ours].map((item: unknown) => [JSON.stringify(item), item])).values()];
  }
  if (isObject(theirs) && isObject(ours)) {
    const names = Object.keys({ ...theirs, ...ours });
    return Object.fromEntries(names.map((name) => [name, keepBoth(theirs[name], ours[name])]));
  }
  return ours ?? theirs;
}

/**
 * Settles two edits made without sight of each other. An edit outlives a deletion, and both texts are kept.
 * Null when a text cannot be opened here, so that the two cannot become one record.
 */
export function mergeRecords(theirs: SyncRecord, ours: SyncRecord, vault: Vault): SyncRecord | null {
  if (!ours.fields) return theirs;
  if (!theirs.sealed || !ours.sealed || theirs.sealed === ours.sealed)
    return { ...ours, sealed: ours.sealed ?? theirs.sealed };

  const [theirText, ourText] = [theirs.sealed, ours.sealed].map(
    (sealed) => vault.open(ours.id, sealed).content,
  );
  if (!theirText || !ourText) return null;
  return { ...ours, sealed: vault.seal(ours.id, keepBoth(theirText, ourText) as object) };
}
