// Calendar days are `yyyy-MM-dd` text. Arithmetic on them is done in UTC, where no day is short or long.

const midnightOf = (day: string) => new Date(`${day}T00:00:00Z`);

export function shiftDay(day: string, days: number) {
  const date = midnightOf(day);
  date.setUTCDate(date.getUTCDate() + days);
  return date.toISOString().slice(0, 10);
}

export const isCalendarDay = (text: string) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(midnightOf(text).getTime()) && shiftDay(text, 0) === text;

/** From 0 for Monday to 6 for Sunday. */
export const weekdayOf = (day: string) => (midnightOf(day).getUTCDay() + 6) % 7;

export const daysFrom = (first: string, count: number) =>
  Array.from({ length: count }, (_, index) => shiftDay(first, index));

/** Both ends are included. */
export interface DaySpan {
  first: string;
  last: string;
}

export const spanEnding = (last: string, days: number): DaySpan => ({
  first: shiftDay(last, 1 - days),
  last,
});

export const spanOfYear = (year: number): DaySpan => ({ first: `${year}-01-01`, last: `${year}-12-31` });
