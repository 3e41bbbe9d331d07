import type { Meal, MealPlan } from '@remanso/core/contracts';
import type { Translatable } from '@remanso/core/languages';
import { v5 } from 'uuid';
import { localDateOf } from '@/lib/dates';
import { newId } from '@/lib/ids';
import type { RecordStore } from '@/lib/records/record-store';
import { dateOfDay, type Following } from './schedule';

// Names are kept with the records, so that they stay readable after an admin removes the plan.
declare module '@/lib/records/record-types' {
  interface RecordContents {
    planStart: { title: Translatable };
    mealCheck: { name: Translatable };
  }
}

const TICK_NAMESPACE = '6f1d3c52-8a47-4b0e-9d35-2c7e51a9b804';

/** Null when the member follows no plan. If two devices each started one, both settle on the same. */
export async function readFollowing(records: RecordStore): Promise<Following | null> {
  const [start] = await records.list('planStart', { limit: 1 });
  if (!start) return null;
  return { planId: start.fields.planId, startedOn: start.fields.localDate, title: start.content?.title };
}

/** Starts `plan` today in place of any other. Null only stops. */
export async function follow(records: RecordStore, plan: MealPlan | null, now = new Date()) {
  const earlier = await records.heads('planStart');
  if (plan) {
    await records.save('planStart', {
      id: newId(),
      at: now.toISOString(),
      fields: { planId: plan.id, localDate: localDateOf(now) },
      content: { title: plan.title },
    });
  }
  await records.remove(earlier.map(({ id }) => id));
}

/** A tick is filed under its meal's date, whenever it was made, so that one day's ticks are one short read. */
const filedAt = (date: string) => `${date}T12:00:00.000Z`;

export async function readEatenSlots(records: RecordStore, { planId, startedOn }: Following, day: number) {
  const ticks = await records.heads('mealCheck', {
    from: filedAt(dateOfDay(startedOn, day)),
    before: filedAt(dateOfDay(startedOn, day + 1)),
  });
  return ticks
    .filter(({ fields }) => fields.done && fields.planId === planId && fields.day === day)
    .map(({ fields }) => fields.slot);
}

/** The id comes from the meal and its date, so every device ticks and unticks the same record. */
export function tick(
  records: RecordStore,
  { planId, startedOn }: Following,
  day: number,
  { slot, name }: Meal,
  done: boolean,
) {
  const localDate = dateOfDay(startedOn, day);
  return records.save('mealCheck', {
    id: v5([planId, localDate, day, slot].join('/'), TICK_NAMESPACE),
    at: filedAt(localDate),
    fields: { planId, day, slot, localDate, done },
    content: { name },
  });
}
