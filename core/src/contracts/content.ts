import * as z from 'zod';
import {
  ALLERGENS,
  BODY_AREAS,
  EXERCISE_CATEGORIES,
  MEAL_SLOTS,
  PLAN_DAYS,
  PLAN_PERIODS,
  REMINDER_TONES,
} from '../content';
import { contentId, language, text, translatable } from './fields';
import { hotline } from './hotline';

const rows = <Row extends z.ZodType>(row: Row, most: number) =>
  z.array(row).min(1, 'required').max(most, 'too_many');

export const exercise = z
  .object({
    id: contentId,
    category: z.enum(EXERCISE_CATEGORIES),
    title: translatable(60),
    summary: translatable(240),
    minutes: z.int().min(1).max(60),
    /** Seconds of each phase. An exercise with a pattern repeats it; any other plays its steps. */
    pattern: z
      .object({ in: z.int().min(1).max(20), hold: z.int().min(0).max(20), out: z.int().min(1).max(20) })
      .nullable(),
    steps: z
      .array(z.object({ text: translatable(400), seconds: z.int().min(3).max(900) }))
      .max(40, 'too_many'),
  })
  .refine(({ pattern, steps }) => pattern !== null || steps.length > 0, {
    path: ['steps'],
    error: 'required',
  });
export type Exercise = z.infer<typeof exercise>;

const meal = z.object({
  slot: z.enum(MEAL_SLOTS),
  name: translatable(100),
  moodAim: translatable(120),
  ingredients: translatable(240),
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length, 'too_many'),
});
export type Meal = z.infer<typeof meal>;

const meals = rows(meal, MEAL_SLOTS.length).refine(
  (day) => new Set(day.map(({ slot }) => slot)).size === day.length,
  'invalid',
);

export const mealPlan = z.object({
  id: contentId,
  period: z.enum(PLAN_PERIODS),
  title: translatable(60),
  summary: translatable(240),
  days: rows(z.object({ day: z.int().min(1).max(PLAN_DAYS.monthly), meals }), PLAN_DAYS.monthly),
});
export type MealPlan = z.infer<typeof mealPlan>;

export const biodecodingEntry = z.object({
  id: contentId,
  bodyArea: z.enum(BODY_AREAS),
  signal: translatable(80),
  theme: translatable(500),
  questions: rows(translatable(240), 8),
});
export type BiodecodingEntry = z.infer<typeof biodecodingEntry>;

export const reminderText = z.object({
  id: contentId,
  language,
  tone: z.enum(REMINDER_TONES),
  text: text(1, 140),
});
export type ReminderText = z.infer<typeof reminderText>;

/** The kinds that ship in the app, and that it keeps up to date for offline use. */
export const offlineContent = {
  hotlines: hotline,
  exercises: exercise,
  mealPlans: mealPlan,
  biodecoding: biodecodingEntry,
  reminderTexts: reminderText,
};
export type OfflineKind = keyof typeof offlineContent;
export type OfflineItem<Kind extends OfflineKind> = z.infer<(typeof offlineContent)[Kind]>;
