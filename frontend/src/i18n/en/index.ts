import isoCountries from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import { countryNames } from '../countries';
import { account } from './account';
import { common } from './common';
import { companion } from './companion';
import { crisis } from './crisis';
import { journal } from './journal';
import { problems } from './problems';
import { shell } from './shell';

export const en = {
  account,
  common,
  companion,
  crisis,
  journal,
  problems,
  shell,
  countries: countryNames(isoCountries, { CN: 'China', TW: 'Taiwan', US: 'United States' }),
};
