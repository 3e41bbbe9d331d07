import * as z from 'zod';
import { LANGUAGES } from '../languages';
import { countCharacters, normalizeEmail } from '../text';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Text that a person typed: trimmed, storable, and measured in code points. */
export const text = (min: number, max: number) =>
  z
    .string('required')
    .trim()
    .refine((value) => min === 0 || value !== '', 'required')
    .refine((value) => countCharacters(value) >= min, 'too_short')
    .refine((value) => countCharacters(value) <= max, 'too_long')
    .refine((value) => !UNSTORABLE.test(value), 'invalid');

export const translatable = (max: number) =>
  z.object({ en: text(1, max), es: text(0, max).optional(), zh: text(0, max).optional() });

export const id = z.uuid().toLowerCase();
/** Names a piece of content: a readable slug for starter content, a UUID for what admins add. */
export const contentId = z.string().regex(/^[a-z0-9-]{1,64}$/);
export const language = z.enum(LANGUAGES);
export const country = z.string('required').regex(/^[A-Z]{2}$/, 'required');
export const email = z.string('required').overwrite(normalizeEmail).max(254, 'email').check(z.email('email'));
export const clockTime = z.iso.time({ precision: -1 });
export const calendarDate = z.iso.date();
/** Exactly as `toISOString()` writes it, so that instants sort as text. */
export const instant = z.iso.datetime({ precision: 3 }).refine((value) => value >= '1000', 'invalid');

export const timeZone = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/)
  .refine((zone) => {
    try {
      new Intl.DateTimeFormat('en', { timeZone: zone });
      return true;
    } catch {
      return false;
    }
  }, 'invalid');
