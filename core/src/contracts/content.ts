import * as z from 'zod';
import {
  ALLERGENS,
  BODY_AREAS,
  CONTENT_LIMITS as LIMITS,
  EXERCISE_CATEGORIES,
  MEAL_SLOTS,
  PLAN_DAYS,
  PLAN_PERIODS,
  REMINDER_TONES,
  type OfflineKind,
} from '../content';
import { rows, wholeNumber } from './content-fields';
import { contentId, language, text, translatable } from './fields';
import { hotline } from './hotline';

export const exercise = z
  .object({
    id: contentId,
    category: z.enum(EXERCISE_CATEGORIES),
    title: translatable(LIMITS.title),
    summary: translatable(LIMITS.summary),
    minutes: wholeNumber(LIMITS.minutes),
    /** Seconds of each phase. An exercise with a pattern repeats it; any other plays its steps. */
    pattern: z
      .object({
        in: wholeNumber(LIMITS.breathSeconds),
        hold: wholeNumber(LIMITS.holdSeconds),
        out: wholeNumber(LIMITS.breathSeconds),
      })
      .nullable(),
    steps: z
      .array(z.object({ text: translatable(LIMITS.stepText), seconds: wholeNumber(LIMITS.stepSeconds) }))
      .max(LIMITS.steps, 'too_many'),
  })
  .refine(({ pattern, steps }) => pattern !== null || steps.length > 0, {
    path: ['steps'],
    error: 'required',
  });
export type Exercise = z.infer<typeof exercise>;

const meal = z.object({
  slot: z.enum(MEAL_SLOTS),
  name: translatable(LIMITS.mealName),
  moodAim: translatable(LIMITS.moodAim),
  ingredients: translatable(LIMITS.ingredients),
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length, 'too_many'),
});
export type Meal = z.infer<typeof meal>;

const meals = rows(meal, MEAL_SLOTS.length).refine(
  (day) => new Set(day.map(({ slot }) => slot)).size === day.length,
  'repeated_slot',
);

const mealPlan = z
  .object({
    id: contentId,
    period: z.enum(PLAN_PERIODS),
    title: translatable(LIMITS.title),
    summary: translatable(LIMITS.summary),
    /** Numbered by their place in the list. */
    days: rows(z.object({ day: z.int(), meals }), PLAN_DAYS.monthly).overwrite((days) =>
      days.map((day, index) => ({ ...day, day: index + 1 })),
    ),
  })
  .refine(({ period, days }) => days.length === PLAN_DAYS[period], {
    path: ['days'],
    error: 'days_of_period',
  });
export type MealPlan = z.infer<typeof mealPlan>;

const biodecodingEntry = z.object({
  id: contentId,
  bodyArea: z.enum(BODY_AREAS),
  signal: translatable(LIMITS.signal),
  theme: translatable(LIMITS.theme),
  questions: rows(translatable(LIMITS.question), LIMITS.questions),
});
export type BiodecodingEntry = z.infer<typeof biodecodingEntry>;

export const reminderText = z.object({
  id: contentId,
  language,
  tone: z.enum(REMINDER_TONES),
  text: text(1, LIMITS.reminderText),
});
export type ReminderText = z.infer<typeof reminderText>;

export const offlineContent = {
  hotlines: hotline,
  exercises: exercise,
  mealPlans: mealPlan,
  biodecoding: biodecodingEntry,
  reminderTexts: reminderText,
};
export type { OfflineKind };
export type OfflineItem<Kind extends OfflineKind> = z.infer<(typeof offlineContent)[Kind]>;

export const offlineKind = z.object(offlineContent).keyof();

export interface ContentList<Kind extends OfflineKind> {
  edition: string;
  count: number;
  items: OfflineItem<Kind>[];
}

/** An edited list that may replace a device's copy: whole, valid, and for hotlines never empty. */
export const editedList = <Kind extends OfflineKind>(kind: Kind) =>
  z
    .object({
      edition: z.hex().min(1),
      count: z.int().min(kind === 'hotlines' ? 1 : 0),
      items: z.array(offlineContent[kind]),
    })
    .refine(({ count, items }) => items.length === count) as z.ZodType<ContentList<Kind>>;
