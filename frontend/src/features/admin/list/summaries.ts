import type { ContentKind } from '@remanso/core/content';
import type { ContentItem, KeptItem } from '@remanso/core/contracts';
import { fieldsOf } from '@remanso/core/differences';
import { isDue } from '@remanso/core/hotline-upkeep';
import { inLanguage, type Language, type Translatable } from '@remanso/core/languages';
import { foldForSearch } from '@remanso/core/text';
import type { TFunction } from 'i18next';
import { formatLocal, localDateOf } from '@/lib/dates';
import { missingLanguages } from '../missing-languages';
import { wordChoice } from '../wording';

/** Work that an item is waiting for. */
export const NEEDS = ['unverified', 'due', 'untranslated'] as const;
export type Need = (typeof NEEDS)[number];

interface Outline {
  title: Translatable;
  facts: string[];
  /** A check that it lacks. */
  lacks?: 'unverified' | 'due';
  /** Words for a check that it has passed. */
  passed?: string;
}

type Outliner<Kind extends ContentKind> = (
  item: ContentItem<Kind>,
  context: { t: TFunction; language: Language; isVerified: boolean },
) => Outline;

const OUTLINERS: { [Kind in ContentKind]: Outliner<Kind> } = {
  therapists: ({ name, countries, modality }, { t, isVerified }) => ({
    title: { en: name },
    facts: [
      ...countries.map((country) => wordChoice(t, 'country', country)),
      t(`therapists.modalities.${modality}`),
    ],
    ...(isVerified ? { passed: t('therapists.verified') } : { lacks: 'unverified' }),
  }),
  hotlines: ({ name, country, phone, channel, confirmedOn }, { t, language }) => ({
    title: name,
    facts: [wordChoice(t, 'country', country), phone, t(`admin.channels.${channel}`)],
    ...(confirmedOn && !isDue({ confirmedOn }, localDateOf(new Date()))
      ? { passed: t('admin.confirmation.on', { date: formatLocal(language, 'date', confirmedOn) }) }
      : { lacks: 'due' }),
  }),
  exercises: ({ title, category, minutes }, { t }) => ({
    title,
    facts: [t(`exercises.categories.${category}`), t('admin.list.minutes', { minutes })],
  }),
  mealPlans: ({ title, period }, { t }) => ({ title, facts: [t(`diet.periods.${period}`)] }),
  biodecoding: ({ signal, bodyArea }, { t }) => ({
    title: signal,
    facts: [t(`biodecoding.areas.${bodyArea}`)],
  }),
  reminderTexts: ({ text, language, tone }, { t }) => ({
    title: { en: text },
    facts: [t(`crisis.languages.${language}`), t(`admin.tones.${tone}`)],
  }),
};

/** An item as its list shows, filters and searches it. */
export function summarize<Kind extends ContentKind>(
  t: TFunction,
  language: Language,
  kind: Kind,
  { item, verification }: KeptItem<Kind>,
) {
  const { title, facts, lacks, passed } = OUTLINERS[kind](item, {
    t,
    language,
    isVerified: Boolean(verification),
  });
  const missing = missingLanguages(item);
  return {
    id: item.id,
    title: inLanguage(title, language).text,
    detail: facts.join(' · '),
    lacks,
    passed,
    missing,
    searchText: foldForSearch([...facts, ...fieldsOf({ ...item, id: null }).values()].join('\n')),
  };
}
export type Summary = ReturnType<typeof summarize>;

export const hasNeed = (summary: Summary, need: Need | null) =>
  need === null || summary.lacks === need || (need === 'untranslated' && summary.missing.length > 0);
