import { randomUUID } from 'node:crypto';
import { sampleTherapist } from '../../dev/seed/therapists';

const meal = {
  slot: 'lunch',
  name: { en: 'Bean soup' },
  moodAim: { en: 'Warm' },
  ingredients: { en: 'Beans' },
  allergens: [],
};

const SAMPLES = {
  therapists: (name) => sampleTherapist('sample', { name }),
  hotlines: (en) => ({
    country: 'MX',
    name: { en },
    phone: '555 0100',
    dial: '5550100',
    channel: 'call',
    menuOption: null,
    smsKeyword: null,
    hours: null,
    languages: ['es'],
    region: null,
    isEmergency: false,
    priority: 500,
    sources: ['https://example.com'],
    confirmedOn: null,
  }),
  exercises: (en) => ({
    category: 'meditation',
    title: { en },
    summary: { en: 'A pause.' },
    minutes: 1,
    pattern: null,
    steps: [{ text: { en: 'Sit.' }, seconds: 60 }],
  }),
  mealPlans: (en) => ({
    period: 'daily',
    title: { en },
    summary: { en: 'One pot.' },
    days: [{ day: 1, meals: [meal] }],
  }),
  biodecoding: (en) => ({
    bodyArea: 'neck',
    signal: { en },
    theme: { en: 'Rest.' },
    questions: [{ en: 'What would help?' }],
  }),
  reminderTexts: (text) => ({ language: 'en', tone: 'neutral', text }),
};

/** A valid new item of any kind, called `title`. */
export const sampleItem = (kind, title = 'Sample', changes = {}) => ({
  ...SAMPLES[kind](title),
  id: randomUUID(),
  ...changes,
});
