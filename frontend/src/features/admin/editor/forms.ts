import {
  ALLERGENS,
  BODY_AREAS,
  CONTENT_LIMITS,
  EXERCISE_CATEGORIES,
  MEAL_SLOTS,
  PLAN_DAYS,
  PLAN_PERIODS,
  REMINDER_TONES,
  type ContentKind,
} from '@remanso/core/content';
import type { ContentItem, Meal } from '@remanso/core/contracts';
import { HOTLINE_LIMITS } from '@remanso/core/hotline-upkeep';
import { HOTLINE_CHANNELS } from '@remanso/core/hotlines';
import { LANGUAGES } from '@remanso/core/languages';
import { MODALITIES, SPECIALTIES, SPOKEN_LANGUAGES, THERAPIST_LIMITS } from '@remanso/core/therapists';
import type { FieldSpec } from '../fields/field-spec';

interface Form<Kind extends ContentKind> {
  blank: { [Name in Exclude<keyof ContentItem<Kind>, 'id'>]: ContentItem<Kind>[Name] | '' };
  /** The fields of each card, from the top. */
  cards: (FieldSpec & { name: keyof ContentItem<Kind> })[][];
}

const BLANK_TEXT = { en: '' };
const BLANK_STEP = { text: BLANK_TEXT, seconds: 30 };

const nextMeal = (meals: Partial<Meal>[]): Meal => ({
  slot: MEAL_SLOTS.find((slot) => meals.every((meal) => meal.slot !== slot)) ?? 'snack',
  name: BLANK_TEXT,
  moodAim: BLANK_TEXT,
  ingredients: BLANK_TEXT,
  allergens: [],
});

const nextDay = (days: unknown[]) => ({ day: days.length + 1, meals: [nextMeal([])] });

const therapists: Form<'therapists'> = {
  blank: {
    name: '',
    credentials: BLANK_TEXT,
    about: null,
    licenseNumber: '',
    licenseRegion: '',
    countries: [],
    languages: [],
    specialties: [],
    modality: 'online',
    feeMin: '',
    feeMax: '',
    currency: '',
    contactUrl: null,
    messagingUrl: null,
    phone: null,
  },
  cards: [
    [
      { type: 'text', name: 'name' },
      { type: 'text', name: 'licenseNumber', keys: 'code' },
      { type: 'text', name: 'licenseRegion' },
      { type: 'translatable', name: 'credentials', limit: THERAPIST_LIMITS.credentials },
    ],
    [
      { type: 'countries', name: 'countries' },
      { type: 'choices', name: 'languages', options: SPOKEN_LANGUAGES },
      { type: 'choices', name: 'specialties', options: SPECIALTIES },
      { type: 'choice', name: 'modality', options: MODALITIES },
    ],
    [
      { type: 'number', name: 'feeMin' },
      { type: 'number', name: 'feeMax' },
      { type: 'text', name: 'currency', keys: 'code', example: 'MXN, USD, CNY…' },
    ],
    [
      { type: 'text', name: 'contactUrl', keys: 'link', example: 'https://…', isOptional: true },
      { type: 'text', name: 'messagingUrl', keys: 'link', example: 'https://…', isOptional: true },
      { type: 'text', name: 'phone', keys: 'phone', example: '+…', isOptional: true },
    ],
    [{ type: 'translatable', name: 'about', limit: THERAPIST_LIMITS.about, isOptional: true }],
  ],
};

const hotlines: Form<'hotlines'> = {
  blank: {
    country: '',
    name: BLANK_TEXT,
    phone: '',
    dial: '',
    channel: 'call',
    menuOption: null,
    smsKeyword: null,
    hours: null,
    languages: [],
    region: null,
    isEmergency: false,
    priority: 1000,
    sources: [],
    confirmedOn: null,
  },
  cards: [
    [
      { type: 'country', name: 'country' },
      { type: 'text', name: 'phone', keys: 'code' },
      { type: 'text', name: 'dial', keys: 'phone' },
      { type: 'translatable', name: 'name', limit: HOTLINE_LIMITS.name },
    ],
    [
      { type: 'confirmation', name: 'confirmedOn' },
      { type: 'lines', name: 'sources' },
    ],
    [
      { type: 'switch', name: 'isEmergency' },
      { type: 'choice', name: 'channel', options: HOTLINE_CHANNELS },
      { type: 'text', name: 'menuOption', keys: 'code', isOptional: true },
      { type: 'text', name: 'smsKeyword', keys: 'code', isOptional: true },
      { type: 'number', name: 'priority', range: HOTLINE_LIMITS.priority },
    ],
    [
      { type: 'translatable', name: 'hours', limit: HOTLINE_LIMITS.hours, isOptional: true },
      { type: 'translatable', name: 'region', limit: HOTLINE_LIMITS.region, isOptional: true },
      { type: 'choices', name: 'languages', options: SPOKEN_LANGUAGES },
    ],
  ],
};

const exercises: Form<'exercises'> = {
  blank: {
    category: 'meditation',
    title: BLANK_TEXT,
    summary: BLANK_TEXT,
    minutes: 3,
    pattern: null,
    steps: [],
  },
  cards: [
    [
      { type: 'choice', name: 'category', options: EXERCISE_CATEGORIES },
      { type: 'translatable', name: 'title', limit: CONTENT_LIMITS.title },
      { type: 'translatable', name: 'summary', limit: CONTENT_LIMITS.summary },
      { type: 'number', name: 'minutes', range: CONTENT_LIMITS.minutes },
    ],
    [
      {
        type: 'optionalGroup',
        name: 'pattern',
        blank: { in: 4, hold: 0, out: 6 },
        fields: [
          { type: 'number', name: 'in', range: CONTENT_LIMITS.breathSeconds },
          { type: 'number', name: 'hold', range: CONTENT_LIMITS.holdSeconds },
          { type: 'number', name: 'out', range: CONTENT_LIMITS.breathSeconds },
        ],
      },
    ],
    [
      {
        type: 'rows',
        name: 'steps',
        most: CONTENT_LIMITS.steps,
        blank: () => BLANK_STEP,
        fields: [
          { type: 'translatable', name: 'text', limit: CONTENT_LIMITS.stepText },
          { type: 'number', name: 'seconds', range: CONTENT_LIMITS.stepSeconds },
        ],
      },
    ],
  ],
};

const meals: FieldSpec = {
  type: 'rows',
  name: 'meals',
  most: MEAL_SLOTS.length,
  blank: nextMeal,
  fields: [
    { type: 'choice', name: 'slot', options: MEAL_SLOTS },
    { type: 'translatable', name: 'name', limit: CONTENT_LIMITS.mealName },
    { type: 'translatable', name: 'moodAim', limit: CONTENT_LIMITS.moodAim },
    { type: 'translatable', name: 'ingredients', limit: CONTENT_LIMITS.ingredients },
    { type: 'choices', name: 'allergens', options: ALLERGENS },
  ],
};

const mealPlans: Form<'mealPlans'> = {
  blank: { period: 'daily', title: BLANK_TEXT, summary: BLANK_TEXT, days: [nextDay([])] },
  cards: [
    [
      { type: 'choice', name: 'period', options: PLAN_PERIODS },
      { type: 'translatable', name: 'title', limit: CONTENT_LIMITS.title },
      { type: 'translatable', name: 'summary', limit: CONTENT_LIMITS.summary },
    ],
    [{ type: 'rows', name: 'days', most: PLAN_DAYS.monthly, blank: nextDay, fields: [meals] }],
  ],
};

const biodecoding: Form<'biodecoding'> = {
  blank: { bodyArea: 'whole', signal: BLANK_TEXT, theme: BLANK_TEXT, questions: [BLANK_TEXT] },
  cards: [
    [
      { type: 'choice', name: 'bodyArea', options: BODY_AREAS },
      { type: 'translatable', name: 'signal', limit: CONTENT_LIMITS.signal },
      { type: 'translatable', name: 'theme', limit: CONTENT_LIMITS.theme },
    ],
    [
      {
        type: 'rows',
        name: 'questions',
        most: CONTENT_LIMITS.questions,
        blank: () => BLANK_TEXT,
        fields: [{ type: 'translatable', name: 'text', limit: CONTENT_LIMITS.question, isWholeRow: true }],
      },
    ],
  ],
};

const reminderTexts: Form<'reminderTexts'> = {
  blank: { language: 'en', tone: 'neutral', text: '' },
  cards: [
    [
      { type: 'choice', name: 'language', options: LANGUAGES },
      { type: 'choice', name: 'tone', options: REMINDER_TONES },
      { type: 'paragraph', name: 'text', limit: CONTENT_LIMITS.reminderText },
    ],
  ],
};

export const FORMS: Record<ContentKind, { blank: object; cards: FieldSpec[][] }> = {
  therapists,
  hotlines,
  exercises,
  mealPlans,
  biodecoding,
  reminderTexts,
};
