import type { Language } from '@remanso/core/languages';
import { lightFormat } from 'date-fns/lightFormat';

/** The calendar day and wall-clock time where the device is now. Records keep these, so travel moves nothing. */
export const localDateOf = (moment: Date) => lightFormat(moment, 'yyyy-MM-dd');
export const localTimeOf = (moment: Date) => lightFormat(moment, 'HH:mm');

export const LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-419', zh: 'zh-CN' };

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  monthAndDay: { month: 'short', day: 'numeric' },
  month: { month: 'short' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateAndTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;

// Making a formatter costs far more than using one.
const formatters: Record<string, Intl.DateTimeFormat> = {};
const formatter = (language: Language, style: Style) =>
  (formatters[`${language}.${style}`] ??= new Intl.DateTimeFormat(LOCALES[language], {
    ...STYLES[style],
    timeZone: 'UTC',
  }));

/** Words a wall-clock reading as it stands, whatever zone the device is in now. */
export const formatLocal = (language: Language, style: Style, localDate: string, localTime = '00:00') =>
  formatter(language, style).format(new Date(`${localDate}T${localTime}:00Z`));

export const formatMoment = (language: Language, style: Style, moment: Date) =>
  formatLocal(language, style, localDateOf(moment), localTimeOf(moment));
