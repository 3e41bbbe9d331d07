import type { Translatable } from '../languages';

/** One text in every language, for tables where a row per text reads best. */
export type Wording = readonly [en: string, es: string, zh: string];

export const worded = ([en, es, zh]: readonly [...Wording, ...unknown[]]): Required<Translatable> => ({
  en,
  es,
  zh,
});
