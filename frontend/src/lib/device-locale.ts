import { LANGUAGES, type Language } from '@remanso/core/languages';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ??
  'en';

/** Null for locales that name no country, such as `es-419` and `zh-Hans`. The app then asks. */
export const deviceCountry = () => getLocales()[0]?.regionCode?.match(/^[A-Z]{2}$/)?.[0] ?? null;

/** A zone without a name, such as a bare offset, is reported as UTC. */
export const deviceTimeZone = () =>
  getCalendars()[0]?.timeZone?.match(/^(?!Etc\/Unknown)[A-Za-z]+\/.+/)?.[0] ?? 'UTC';
