import type { MoodScore, Tag } from '@remanso/core/journal';
import { foldForSearch } from '@remanso/core/text';
import { createPacer } from '@/lib/pacer';
import type { RecordStore } from '@/lib/records/record-store';
import type { Entry } from '../entry/entry-rules';

const SCANNED_PER_STEP = 400;
const OPENED_AT_ONCE = 40;

export interface Search {
  /** Every word must be in the note or in a tag's name. Words match anywhere, as Chinese has no spaces. */
  text: string;
  tag: Tag | null;
  /** Empty means any. */
  scores: MoodScore[];
}

/** Looks through the entries older than `before` until it has a screenful or has done a fair share of work. */
export async function searchStep(
  records: RecordStore,
  { text, tag, scores }: Search,
  nameOf: (tag: Tag) => string,
  before?: string,
): Promise<{ found: Entry[]; next?: string }> {
  const words = foldForSearch(text).split(/\s+/);
  const hasWords = ({ content, fields }: Entry) => {
    const searched = foldForSearch([content?.note, ...fields.tags.map(nameOf)].join(' '));
    return words.every((word) => searched.includes(word));
  };

  const pace = createPacer();
  const heads = await records.heads('entry', { before, limit: SCANNED_PER_STEP });
  const candidates = heads.filter(
    ({ fields }) =>
      (!tag || fields.tags.includes(tag)) && (scores.length === 0 || scores.includes(fields.score)),
  );
  const found: Entry[] = [];
  for (let start = 0; start < candidates.length; start += OPENED_AT_ONCE) {
    await pace();
    const batch = candidates.slice(start, start + OPENED_AT_ONCE);
    found.push(...(await records.open(batch)).filter(hasWords));
    if (found.length >= OPENED_AT_ONCE) return { found, next: batch.at(-1)?.key };
  }
  return { found, next: heads[SCANNED_PER_STEP - 1]?.key };
}
