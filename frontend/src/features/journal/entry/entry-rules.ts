import { JOURNAL_LIMITS, type MoodScore, type Tag } from '@remanso/core/journal';
import { countCharacters } from '@remanso/core/text';
import { localDateOf, localTimeOf } from '@/lib/dates';
import { newId } from '@/lib/ids';
import type { OpenRecord, RecordDraft } from '@/lib/records/record-types';

export type Entry = OpenRecord<'entry'>;

export interface EntryValues {
  score: MoodScore;
  tags: Tag[];
  note: string;
  /** Left out, a new entry is dated now, and an old one keeps the date it was made on. */
  moment?: Date;
}

/** A note that came in longer than anyone may type, by import or by a merge, can be edited but not grow. */
export const noteLimitOf = (old?: Entry) =>
  Math.max(JOURNAL_LIMITS.note, countCharacters(old?.content?.note ?? ''));

function momentProblem(moment: Date): 'tooEarly' | 'inFuture' | undefined {
  if (moment.getFullYear() < JOURNAL_LIMITS.firstYear) return 'tooEarly';
  return moment > new Date() ? 'inFuture' : undefined;
}

/** Which fields stand in the way of saving. */
export const problemsOf = ({ score, note = '', moment }: Partial<EntryValues>, old?: Entry) => ({
  score: !score,
  note: countCharacters(note) > noteLimitOf(old),
  moment: moment && momentProblem(moment),
});

export function toRecord({ score, tags, note, moment }: EntryValues, old?: Entry): RecordDraft<'entry'> {
  const chosen = moment ?? new Date();
  const { at, localDate, localTime } =
    old && !moment
      ? { at: old.at, ...old.fields }
      : { at: chosen.toISOString(), localDate: localDateOf(chosen), localTime: localTimeOf(chosen) };
  return {
    id: old?.id ?? newId(),
    at,
    fields: { score, tags, localDate, localTime },
    content: !old || old.state === 'open' ? { note } : undefined,
    basedOn: old?.version,
  };
}
