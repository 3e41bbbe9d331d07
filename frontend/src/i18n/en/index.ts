import isoCountries from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import { countryNames } from '../countries';
import { account } from './account';
import { admin } from './admin';
import { biodecoding } from './biodecoding';
import { common } from './common';
import { community } from './community';
import { companion } from './companion';
import { crisis } from './crisis';
import { diet } from './diet';
import { exercises } from './exercises';
import { journal } from './journal';
import { journalImport } from './journal-import';
import { moderation } from './moderation';
import { problems } from './problems';
import { recovery } from './recovery';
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
  diet,
  exercises,
  journal,
  journalImport,
  moderation,
  problems,
  recovery,
  safetyPlan,
  shell,
  therapists,
  countries: countryNames(isoCountries, { CN: 'China', TW: 'Taiwan', US: 'United States' }),
};
