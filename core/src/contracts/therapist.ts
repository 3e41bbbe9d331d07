import * as z from 'zod';
import { dialableNumber } from '../hotlines';
import {
  MEETING_WAYS,
  MODALITIES,
  SPECIALTIES,
  SPOKEN_LANGUAGES,
  THERAPIST_LIMITS as LIMITS,
} from '../therapists';
import { rows } from './content-fields';
import { contentId, country, text, translatable } from './fields';

// A named host with no user name before it, so that a link cannot pose as another site's.
const HTTPS_LINK = /^https:\/\/([a-z\d-]+\.)+[a-z][a-z\d-]+(:\d{1,5})?([/?#]\S*)?$/i;

const httpsLink = text(1, LIMITS.link)
  .regex(HTTPS_LINK, 'https_link')
  .overwrite((link) => link.replace(/^https/i, 'https'));

/** With its country code, since members call from other countries too. */
const phoneNumber = text(1, LIMITS.phone).refine(
  (typed) => /^\+[1-9]\d{6}/.test(dialableNumber(typed) ?? ''),
  'phone_number',
);

const fee = z.number('amount').min(0, 'amount').max(LIMITS.fee, 'amount').multipleOf(0.01, 'amount');

const someOf = <Choice extends z.ZodType>(choice: Choice, most: number) =>
  rows(choice, most).overwrite((chosen) => [...new Set(chosen)]);

/** What an admin writes. Verification is a separate step, and no edit can grant it. */
export const therapist = z
  .object({
    id: contentId,
    name: text(1, LIMITS.name),
    credentials: translatable(LIMITS.credentials),
    about: translatable(LIMITS.about).nullable(),
    licenseNumber: text(0, LIMITS.licenseNumber),
    licenseRegion: text(0, LIMITS.licenseRegion),
    countries: someOf(country, LIMITS.countries),
    languages: someOf(z.enum(SPOKEN_LANGUAGES), SPOKEN_LANGUAGES.length),
    specialties: someOf(z.enum(SPECIALTIES), SPECIALTIES.length),
    modality: z.enum(MODALITIES),
    feeMin: fee,
    feeMax: fee,
    currency: z
      .string('currency')
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'currency'),
    contactUrl: httpsLink.nullable(),
    messagingUrl: httpsLink.nullable(),
    phone: phoneNumber.nullable(),
  })
  .refine(({ feeMin, feeMax }) => feeMin <= feeMax, { path: ['feeMax'], error: 'below_lowest_fee' })
  .refine(({ contactUrl, messagingUrl, phone }) => contactUrl ?? messagingUrl ?? phone, {
    path: ['contactUrl'],
    error: 'needs_contact',
  });
export type Therapist = z.infer<typeof therapist>;

/** A verified listing, as members get it. */
export interface ListedTherapist extends Therapist {
  verifiedAt: string;
}

export const directoryQuery = z
  .object({
    country,
    language: z.enum(SPOKEN_LANGUAGES),
    specialty: z.enum(SPECIALTIES),
    modality: z.enum(MEETING_WAYS),
    after: contentId,
  })
  .partial();
export type DirectoryQuery = z.infer<typeof directoryQuery>;

export interface DirectoryPage {
  therapists: ListedTherapist[];
  /** The `after` of the next page. */
  next: string | null;
}
