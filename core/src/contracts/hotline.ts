import * as z from 'zod';
import { HOTLINE_LIMITS as LIMITS } from '../hotline-upkeep';
import { dialableNumber, HOTLINE_CHANNELS } from '../hotlines';
import { wholeNumber } from './content-fields';
import { calendarDate, contentId, country, text, translatable } from './fields';

const line = z.object({
  id: contentId,
  country,
  name: translatable(LIMITS.name),
  /** The number as it is printed. */
  phone: text(1, LIMITS.phone),
  /** The number as it is dialled: a string, since it can start with 0. International digits for WhatsApp. */
  dial: z
    .string('required')
    .overwrite((typed) => dialableNumber(typed) ?? typed)
    .regex(/^[+*#]?\d{2,15}$/, 'invalid'),
  channel: z.enum(HOTLINE_CHANNELS),
  menuOption: text(1, LIMITS.menuOption).nullable(),
  smsKeyword: text(1, LIMITS.smsKeyword).nullable(),
  /** Local time. Null when the line does not state its hours. */
  hours: translatable(LIMITS.hours).nullable(),
  languages: z.array(z.string().regex(/^[a-z]{2}$/)).max(LIMITS.languages, 'too_many'),
  region: translatable(LIMITS.region).nullable(),
  isEmergency: z.boolean(),
  /** Lower comes first within a country. */
  priority: wholeNumber(LIMITS.priority),
  sources: z.array(text(1, LIMITS.source)).max(LIMITS.sources, 'too_many'),
  /** The day someone last reached the line, if anyone has. */
  confirmedOn: calendarDate.refine((day) => day >= '2000', 'invalid').nullable(),
});

const significantDigits = (number: string) => number.normalize('NFKC').replace(/\D/g, '').replace(/^0+/, '');

/** Editing only one of the two numbers would show members one line and ring another. */
export const hotline = line.refine(({ phone, dial }) => dial.endsWith(significantDigits(phone)), {
  path: ['dial'],
  error: 'dial_differs',
});
export type Hotline = z.infer<typeof hotline>;
