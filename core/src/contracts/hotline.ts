import * as z from 'zod';
import { HOTLINE_CHANNELS } from '../hotlines';
import { calendarDate, contentId, country, text, translatable } from './fields';

export const hotline = z.object({
  id: contentId,
  country,
  name: translatable(120),
  /** The number as it is printed. */
  phone: text(1, 40),
  /** The number as it is dialled: a string, since it can start with 0. International digits for WhatsApp. */
  dial: z.string('required').regex(/^[+*#]?\d{2,15}$/, 'invalid'),
  channel: z.enum(HOTLINE_CHANNELS),
  menuOption: text(1, 10).nullable(),
  smsKeyword: text(1, 20).nullable(),
  /** Local time. Null when the line does not state its hours. */
  hours: translatable(120).nullable(),
  languages: z.array(z.string().regex(/^[a-z]{2}$/)).max(12, 'too_many'),
  region: translatable(80).nullable(),
  isEmergency: z.boolean(),
  /** Lower comes first within a country. */
  priority: z.int().min(0).max(10_000),
  sources: z.array(text(1, 500)).max(10, 'too_many'),
  /** The day someone last reached the line, if anyone has. */
  confirmedOn: calendarDate.nullable(),
});
export type Hotline = z.infer<typeof hotline>;
