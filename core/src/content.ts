export const EXERCISE_CATEGORIES = ['breathing', 'meditation', 'gratitude', 'selfcare'] as const;
export type ExerciseCategory = (typeof EXERCISE_CATEGORIES)[number];

export const PLAN_PERIODS = ['daily', 'weekly', 'monthly'] as const;
export type PlanPeriod = (typeof PLAN_PERIODS)[number];
export const PLAN_DAYS: Record<PlanPeriod, number> = { daily: 1, weekly: 7, monthly: 30 };

/** In the order of a day. */
export const MEAL_SLOTS = ['breakfast', 'lunch', 'snack', 'dinner'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const ALLERGENS = [
  'gluten',
  'milk',
  'egg',
  'fish',
  'shellfish',
  'peanut',
  'treeNut',
  'soy',
  'sesame',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const BODY_AREAS = [
  'head',
  'face',
  'neck',
  'chest',
  'belly',
  'back',
  'arms',
  'legs',
  'skin',
  'whole',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const REMINDER_TONES = ['gentle', 'neutral', 'upbeat'] as const;
export type ReminderTone = (typeof REMINDER_TONES)[number];

export const CONTENT_REFUSALS = {} as const;
export const CONTENT_FIELD_PROBLEMS = [] as const;
