import isoCountries from 'i18n-iso-countries/langs/zh.json' with { type: 'json' };
import type { Catalogue } from '../catalogue';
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

export const zh: Catalogue = {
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
  countries: countryNames(isoCountries, { HK: '香港', MO: '澳门', TW: '台湾' }),
};
