import isoCountries from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import { countryNames } from '../countries';
import { account } from './account';
import { admin } from './admin';
import { biodecoding } from './biodecoding';
import { common } from './common';
import { community } from './community';
import { companion } from './companion';
import { crisis } from './crisis';
import { data } from './data';
import { diet } from './diet';
import { exercises } from './exercises';
import { journal } from './journal';
import { journalImport } from './journal-import';
import { lock } from './lock';
import { moderation } from './moderation';
import { problems } from './problems';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { safetyPlan } from './safety-plan';
import { shell } from './shell';
import { therapists } from './therapists';

export const en = {
  account,
  admin,
  biodecoding,
  common,
  community,
  companion,
  crisis,
  data,
  diet,
  exercises,
  journal,
  journalImport,
  lock,
  moderation,
  problems,
  recovery,
  reminders,
  safetyPlan,
  shell,
  therapists,
  countries: countryNames(isoCountries, { CN: 'China', TW: 'Taiwan', US: 'United States' }),
};
