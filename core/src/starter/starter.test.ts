import { describe, expect, test } from 'vitest';
import { BODY_AREAS, MEAL_SLOTS, REMINDER_TONES } from '../content';
import { offlineContent } from '../contracts/content';
import { LANGUAGES } from '../languages';
import { STARTER_BIODECODING } from './biodecoding';
import { STARTER_EXERCISES } from './exercises';
import { STARTER_HOTLINES } from './hotlines';
import { STARTER_MEAL_PLANS } from './meal-plans';
import { STARTER_REMINDER_TEXTS } from './reminder-texts';

const STARTER = {
  hotlines: STARTER_HOTLINES,
  exercises: STARTER_EXERCISES,
  mealPlans: STARTER_MEAL_PLANS,
  biodecoding: STARTER_BIODECODING,
  reminderTexts: STARTER_REMINDER_TEXTS,
};

/** Every text that a member reads in an item, however deep, as an object keyed by language. */
function textsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  if ('tone' in value) return [{ [value.language]: value.text }];
  return 'en' in value ? [value] : Object.values(value).flatMap(textsIn);
}

const matching = (items, patterns) =>
  textsIn(items).flatMap((text) =>
    Object.entries(text).flatMap(([language, words]) => (patterns[language].test(words) ? words : [])),
  );

describe.each(Object.keys(offlineContent))('starter %s', (kind) => {
  const items = STARTER[kind];

  test('meet their contract as they stand, each under its own id', () => {
    expect(items.length).toBeGreaterThan(0);
    for (const item of items) expect(offlineContent[kind].parse(item)).toEqual(item);
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  });

  test('are punctuated as each language asks', () => {
    expect(
      matching(items, {
        en: /['"¿¡，。]| {2}/,
        es: /^[^¿]*\?|^[^¡]*!|['"，。]| {2}/,
        zh: /\p{Script=Han}[,.?!:;()]|['"]/u,
      }),
    ).toEqual([]);
  });
});

test.each(['exercises', 'mealPlans', 'biodecoding'])(
  'every text of the %s is in all three languages',
  (kind) => {
    for (const { en, es, zh } of textsIn(STARTER[kind])) {
      expect(es, en).toMatch(/^\P{Script=Han}+$/u);
      expect(zh, en).toMatch(/^(?=.*\p{Script=Han})[^a-z]+$/iu);
      // Only a short name, such as "Huevos rancheros", is the same in English and Spanish.
      if (en.split(' ').length > 2) expect(es).not.toBe(en);
    }
  },
);

test('hotlines give their hours, regions and emergency services in all three languages', () => {
  // Other lines may go by a proper name, which is the same in every language.
  const facts = STARTER_HOTLINES.map(({ name, hours, region, isEmergency }) => [
    isEmergency && name,
    hours,
    region,
  ]);
  expect(textsIn(facts).filter(({ es, zh }) => !es || !zh)).toEqual([]);
});

test('there are three daily plans, three weekly and one of 30 days, with every meal of every day', () => {
  expect(STARTER_MEAL_PLANS.map(({ days }) => days.length)).toEqual([1, 1, 1, 7, 7, 7, 30]);
  for (const { meals } of STARTER_MEAL_PLANS.flatMap(({ days }) => days)) {
    expect(meals.map(({ slot }) => slot)).toEqual(MEAL_SLOTS);
  }
});

test('meal plans never speak of calories, weight, guilt or cures', () => {
  expect(
    matching(STARTER_MEAL_PLANS, {
      en: /\d|calori|weight|\bslim|\blean\b|\bfat|portion|guilt|cheat|detox|\bcure|\bheal|treatment|depress|serotonin/i,
      es: /\d|caloría|\bpeso|adelgaz|engord|grasa|porción|culpa|detox|\bcura|\bsan[ao]|saludable|depresi|serotonina/i,
      zh: /\d|卡路里|热量|体重|减肥|瘦|脂|罪恶|排毒|治愈|疗|健康|抑郁|血清素/,
    }),
  ).toEqual([]);
});

test('there are 40 biodecoding entries, over every body area', () => {
  expect(STARTER_BIODECODING).toHaveLength(40);
  expect(new Set(STARTER_BIODECODING.map(({ bodyArea }) => bodyArea))).toEqual(new Set(BODY_AREAS));
});

test('biodecoding names no cause, fault, cure or serious disease', () => {
  expect(
    matching(STARTER_BIODECODING, {
      en: /\bcause|because|due to|fault|blame|repress|\bcure|\bheal|cancer|tumor|diabet|asthma|disease/i,
      es: /causad|la causa|se debe|porque|culpa|reprim|\bcura|\bsana|cáncer|tumor|diabet|\basma|enfermedad/i,
      zh: /导致|引起|造成|是因为|根源|你的错|压抑|治|癌|瘤|哮喘|病/,
    }),
  ).toEqual([]);
});

test.each(LANGUAGES)('there are 12 different reminders for each tone in %s', (language) => {
  const own = STARTER_REMINDER_TEXTS.filter((reminder) => reminder.language === language);
  expect(own.map(({ tone }) => tone)).toEqual(REMINDER_TONES.flatMap((tone) => Array(12).fill(tone)));
  expect(new Set(own.map(({ text }) => text)).size).toBe(own.length);
});

test('no reminder shows a mood or health on a lock screen, or brings up an absence', () => {
  expect(
    matching(STARTER_REMINDER_TEXTS, {
      en: /\b(mood|feel|sad|low|anxi|happy|hard|tough|better|health|therap|miss|forg[eo]t|streak|haven’t|been a while)/i,
      es: /ánimo|\bsientes|trist|ansi|feliz|difícil|mejor|salud\b|terap|extrañ|olvid|racha|no has|hace (días|tiempo)/i,
      zh: /心情|情绪|难过|低落|焦虑|开心|辛苦|健康|心理|治疗|想你|忘|打卡|还没|好久/,
    }),
  ).toEqual([]);
});
