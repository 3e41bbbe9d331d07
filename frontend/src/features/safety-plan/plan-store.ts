import type { Version } from '@remanso/core/sync';
import { newId } from '@/lib/ids';
import type { RecordStore } from '@/lib/records/record-store';
import type { LineContent, PlanLine, PlanStep } from './plan';

export type Wording = Pick<LineContent, 'text' | 'phone'>;

export const blankLine = (step: PlanStep): PlanLine => ({
  id: newId(),
  at: new Date().toISOString(),
  step,
  text: '',
  phone: '',
});

/** The lines in the order they were added, and whether any do not open on this device. */
export async function readPlan(records: RecordStore) {
  const stored = (await records.list('safetyPlan')).reverse();
  return {
    lines: stored.flatMap(({ id, at, content }): PlanLine[] => (content ? [{ id, at, ...content }] : [])),
    hasClosedLines: stored.some(({ state }) => state !== 'open'),
  };
}

export const saveLine = (records: RecordStore, { id, at, ...content }: PlanLine, basedOn?: Version) =>
  records.save('safetyPlan', { id, at, fields: {}, content, basedOn });

/**
 * Gives a function that saves each new wording of `line`, one call at a time. A blank wording removes it.
 * If another device rewords the line meanwhile, its words stay, and ours go on as a line of their own.
 */
export function lineWriter(records: RecordStore, line: PlanLine) {
  let seen = line;
  return async ({ text, phone }: Wording) => {
    const wording = { text: text.trim(), phone: phone.trim() };
    const isAsSeen = (other?: Wording) => other?.text === seen.text && other.phone === seen.phone;
    if (isAsSeen(wording)) return;

    const stored = await records.get('safetyPlan', seen.id);
    const next = { ...line, ...wording, id: !stored || isAsSeen(stored.content) ? seen.id : newId() };
    if (next.text || next.phone) await saveLine(records, next, stored?.version);
    else await records.remove([next.id]);
    seen = next;
  };
}
