import { isCalendarDay, shiftDay } from '@remanso/core/journal/calendar';
import { FileRefusal } from './reading';

const NUMERIC_DATE = /^(\d{4}|\d\d?)[-/.年] ?(\d\d?)[-/.月] ?(\d{4}|\d\d?)[日.]?(?:$|[ t])/i;
const NAMED_MONTH_DATE = /^(\d\d?)?\W*([a-z]{3})[a-z]*\W*(\d\d?)?\W+(\d{4}|\d\d)$/;
const MONTHS = 'jan ene,feb,mar,apr abr,may,jun,jul,aug ago,sep,oct,nov,dec dic'.split(',');
/** A date cell that has lost its format is saved as the number of days since this one. */
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const TIME = /^(\D*)(\d\d?)(?:[:.h](\d\d)(?::\d\d)?)?(\D*)$/;
const BEFORE_NOON = /^(am|上午|早上|清晨|凌晨)$/;
const AFTER_NOON = /^(pm|下午|傍晚|晚上)$/;

const twoDigits = (value: string | number) => String(value).padStart(2, '0');

function fullYear(year: string) {
  if (year.length !== 2) return year;
  return `${2000 + Number(year) > new Date().getFullYear() + 1 ? 19 : 20}${year}`;
}

export type DateOrder = 'dayFirst' | 'monthFirst';

function yearMonthDay(text: string, order: DateOrder) {
  const [, dayBefore, month, dayAfter, year] = NAMED_MONTH_DATE.exec(text.replace(/ de /g, ' ')) ?? [];
  if (month)
    return [year, String(MONTHS.findIndex((names) => names.includes(month)) + 1), dayBefore ?? dayAfter];
  const [, a, b, c] = NUMERIC_DATE.exec(text) ?? [];
  if (a?.length === 4) return [a, b, c];
  return order === 'dayFirst' ? [c, b, a] : [c, a, b];
}

/** A date as Daylio or a spreadsheet writes it, as `yyyy-MM-dd`. Null if there is no such day. */
export function readDate(written: string, order: DateOrder) {
  const text = written.normalize('NFKC').toLowerCase();
  if (/^\d{5}$/.test(text)) return shiftDay(SPREADSHEET_DAY_ZERO, Number(text));
  const [year = '', month = '', day = ''] = yearMonthDay(text, order);
  const date = `${fullYear(year)}-${twoDigits(month)}-${twoDigits(day)}`;
  return isCalendarDay(date) ? date : null;
}

/**
 * Whether a spreadsheet wrote 3/4/2026 with the day or the month first. A day past the 12th tells, and so does
 * Daylio's own wording of the date, such as "4 March". With neither, the file is refused rather than guessed at.
 */
export function findDateOrder(dates: { written: string; worded: string }[]): DateOrder {
  let leaning = 0;
  let doubtful: string | undefined;
  for (const { written, worded } of dates.filter(({ written }) => !/^\d{4}/.test(written))) {
    const [, a, b] = (NUMERIC_DATE.exec(written) ?? []).map(Number);
    if (!a || !b || a === b) continue;
    const wordedDay = Number(/^\D*(\d\d?)\D*$/.exec(worded)?.[1] ?? /(\d\d?)日/.exec(worded)?.[1]);
    const isDay = (number: number) => (Math.max(a, b) > 12 ? number > 12 : number === wordedDay);
    leaning += Number(isDay(a)) - Number(isDay(b));
    if (Math.min(a, b) <= 12) doubtful ??= written;
  }
  if (leaning === 0 && doubtful) throw new FileRefusal('ambiguousDates', doubtful);
  return leaning > 0 ? 'dayFirst' : 'monthFirst';
}

function hourOfDay(hour: number, partOfDay: string) {
  if (!partOfDay) return hour;
  if (partOfDay === '中午') return hour < 10 ? hour + 12 : hour;
  if (partOfDay === '晚上' && hour === 12) return 0;
  if (AFTER_NOON.test(partOfDay)) return hour < 12 ? hour + 12 : hour;
  return BEFORE_NOON.test(partOfDay) && hour <= 12 ? hour % 12 : NaN;
}

/** A 12 or 24-hour time in English, Spanish or Chinese, as `HH:mm`. Null if it is none. */
export function readTime(written: string) {
  const parts = TIME.exec(written.normalize('NFKC').toLowerCase());
  if (!parts) return null;
  const [, before = '', hours, minutes, after = ''] = parts;
  const partOfDay = (before + after).replace(/[\s.]/g, '');
  if (!minutes && !partOfDay) return null;
  const hour = hourOfDay(Number(hours), partOfDay);
  return hour < 24 && Number(minutes ?? 0) < 60 ? `${twoDigits(hour)}:${minutes ?? '00'}` : null;
}
