import { daysFrom, shiftDay, spanEnding, type DaySpan } from '@remanso/core/journal/calendar';
import type { RecordStore } from '@/lib/records/record-store';

/** Entries are stored by instant but belong to the day where they were made, which is at most this far off. */
const ZONE_SLACK_DAYS = 2;

/** The entries of these calendar days, newest first, without opening any text. */
export async function headsIn(records: RecordStore, { first, last }: DaySpan) {
  const near = await records.heads('entry', {
    from: shiftDay(first, -ZONE_SLACK_DAYS),
    before: shiftDay(last, ZONE_SLACK_DAYS + 1),
  });
  return near.filter(({ fields }) => fields.localDate >= first && fields.localDate <= last);
}

/** The last `count` days and their entries. After a flight eastward over the date line, they can end tomorrow. */
export async function recentDays(records: RecordStore, today: string, count: number) {
  const tomorrow = shiftDay(today, 1);
  const near = (await headsIn(records, spanEnding(tomorrow, count + 1))).map((head) => head.fields);
  const { first } = spanEnding(
    near.some(({ localDate }) => localDate === tomorrow) ? tomorrow : today,
    count,
  );
  return { days: daysFrom(first, count), entries: near.filter(({ localDate }) => localDate >= first) };
}
