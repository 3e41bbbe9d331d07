import isoCountries from 'i18n-iso-countries/langs/es.json' with { type: 'json' };
import type { Catalogue } from '../catalogue';
import { countryNames } from '../countries';
import { account } from './account';
import { common } from './common';
import { companion } from './companion';
import { crisis } from './crisis';
import { journal } from './journal';
import { problems } from './problems';
import { shell } from './shell';

export const es: Catalogue = {
  account,
  common,
  companion,
  crisis,
  journal,
  problems,
  shell,
  countries: countryNames(isoCountries, { KR: 'Corea del Sur' }),
};
