import type { MoodScore, Tag } from '@remanso/core/journal';
import { localDateOf, localTimeOf } from '@/lib/dates';
import { newId } from '@/lib/ids';
import type { OpenRecord } from '@/lib/records/record-types';
import { currentMember } from '@/store/session';

export interface EntryValues {
  score: MoodScore;
  tags: Tag[];
  note: string;
  /** Left out, a new entry is dated now, and an old one keeps the date it was made on. */
  moment?: Date;
}

export function saveEntry({ score, tags, note, moment }: EntryValues, old?: OpenRecord<'entry'>) {
  const chosen = moment ?? new Date();
  const { at, localDate, localTime } =
    old && !moment
      ? { at: old.at, ...old.fields }
      : { at: chosen.toISOString(), localDate: localDateOf(chosen), localTime: localTimeOf(chosen) };
  return currentMember().records.save('entry', {
    id: old?.id ?? newId(),
    at,
    fields: { score, tags, localDate, localTime },
    content: !old || old.state === 'open' ? { note } : undefined,
    basedOn: old?.version,
  });
}
