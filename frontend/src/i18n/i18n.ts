import type { Language } from '@remanso/core/languages';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { services } from '@/lib/services';
import type { Catalogue } from './catalogue';
import { en } from './en';

const CATALOGUES: Record<Language, () => Promise<Catalogue>> = {
  en: async () => en,
  es: async () => (await import('./es')).es,
  zh: async () => (await import('./zh')).zh,
};

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native draws text, never markup.
  interpolation: { escapeValue: false },
});

let wanted: Language;

/** Fetches a language's words and font, then switches. If they cannot be had, English and the system font serve. */
export async function applyLanguage(language: Language) {
  wanted = language;
  const [catalogue] = await Promise.allSettled([CATALOGUES[language](), services().loadFonts(language)]);
  if (catalogue.status === 'fulfilled' && !i18next.hasResourceBundle(language, 'translation')) {
    i18next.addResourceBundle(language, 'translation', catalogue.value);
  }
  if (wanted === language) await i18next.changeLanguage(language);
}
