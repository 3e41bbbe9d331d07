export const LANGUAGES = ['en', 'es', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Text that members read. English is required; a blank translation counts as missing. */
export interface Translatable {
  en: string;
  es?: string;
  zh?: string;
}

export function inLanguage(text: Translatable, language: Language): { text: string; isFallback: boolean } {
  const own = text[language];
  return own?.trim() ? { text: own, isFallback: false } : { text: text.en, isFallback: language !== 'en' };
}
