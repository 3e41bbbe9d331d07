import type { ContentKind } from '@remanso/core/content';
import { editableContent, type ContentItem, type KeptItem } from '@remanso/core/contracts';
import type { Translatable } from '@remanso/core/languages';
import type { EntityManager } from 'typeorm';
import { BiodecodingEntryEntity } from './entities/biodecoding-entry.entity';
import { ExerciseEntity } from './entities/exercise.entity';
import { HotlineEntity } from './entities/hotline.entity';
import { MealPlanEntity } from './entities/meal-plan.entity';
import { ReminderTextEntity } from './entities/reminder-text.entity';
import { TherapistEntity } from './entities/therapist.entity';

export const ITEM_ENTITIES = {
  therapists: TherapistEntity,
  hotlines: HotlineEntity,
  exercises: ExerciseEntity,
  mealPlans: MealPlanEntity,
  biodecoding: BiodecodingEntryEntity,
  reminderTexts: ReminderTextEntity,
};
export type ItemRow = InstanceType<(typeof ITEM_ENTITIES)[ContentKind]>;

export const tableOf = (manager: EntityManager, kind: ContentKind) =>
  manager.getRepository<ItemRow>(ITEM_ENTITIES[kind]);

export const currentRows = (manager: EntityManager, kind: ContentKind) =>
  tableOf(manager, kind).find({ where: { removed: false }, order: { ordinal: 'ASC' } });

/** Only the fields of the kind's contract leave the server. */
export const toItem = <Kind extends ContentKind>(kind: Kind, row: ItemRow) =>
  Object.fromEntries(
    Object.entries(row).filter(([field]) => field in editableContent[kind].shape),
  ) as ContentItem<Kind>;

export const toKeptItem = (kind: ContentKind, row: ItemRow): KeptItem => ({
  item: toItem(kind, row),
  version: row.version,
  ...(row instanceof TherapistEntity &&
    row.verifiedAt && { verification: { at: row.verifiedAt.toISOString(), by: row.verifierAlias } }),
});

/** What the history calls an item. */
export function titleOf(row: ItemRow): Translatable {
  if (row instanceof TherapistEntity) return { en: row.name };
  if (row instanceof ReminderTextEntity) return { en: row.text };
  if (row instanceof BiodecodingEntryEntity) return row.signal;
  // Many lines share a name, such as "Emergency services".
  if (row instanceof HotlineEntity) {
    const names = Object.entries(row.name).filter(([, name]) => name);
    return {
      ...row.name,
      ...Object.fromEntries(
        names.map(([language, name]) => [language, `${name} · ${row.country} ${row.phone}`]),
      ),
    };
  }
  return row.title;
}
