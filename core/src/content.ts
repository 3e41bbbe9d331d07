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

/** The kinds that ship in the app, and that it keeps up to date for offline use. */
export const OFFLINE_KINDS = ['hotlines', 'exercises', 'mealPlans', 'biodecoding', 'reminderTexts'] as const;
export type OfflineKind = (typeof OFFLINE_KINDS)[number];

export const CONTENT_KINDS = ['therapists', ...OFFLINE_KINDS] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

/** A kind's edition until its first edit. Each edit then gives it a random one, which no restored backup can repeat. */
export const STARTER_EDITION = 'starter';
export type Editions = Record<OfflineKind, string>;

/** The ETag of a set of editions. The app works it out from what it holds, so even its first request is conditional. */
export const editionsTag = (editions: Editions) =>
  `"${OFFLINE_KINDS.map((kind) => editions[kind]).join('.')}"`;

export const CONTENT_LIMITS = {
  itemsOfKind: 5000,
  /** A device stores a kind's list as one value. This is half of what Android can read back. */
  listBytes: 1_000_000,
  title: 60,
  summary: 240,
  minutes: [1, 60],
  breathSeconds: [1, 20],
  holdSeconds: [0, 20],
  steps: 40,
  stepText: 400,
  stepSeconds: [3, 900],
  mealName: 100,
  moodAim: 120,
  ingredients: 240,
  signal: 80,
  theme: 500,
  questions: 8,
  question: 240,
  reminderText: 140,
} as const;

export const CONTENT_REFUSALS = {
  edit_conflict: 409,
  content_full: 409,
  last_emergency_number: 409,
  last_reminder_text: 409,
  last_admin: 409,
} as const;

export const CONTENT_FIELD_PROBLEMS = [
  'out_of_range',
  'amount',
  'below_lowest_fee',
  'currency',
  'https_link',
  'phone_number',
  'needs_contact',
  'needed_to_verify',
  'dial_differs',
  'days_of_period',
  'repeated_slot',
  'unknown_alias',
] as const;
