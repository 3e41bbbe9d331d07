import isoCountries from 'i18n-iso-countries/langs/zh.json' with { type: 'json' };
import type { Catalogue } from '../catalogue';
import { countryNames } from '../countries';
import { account } from './account';
import { common } from './common';
import { companion } from './companion';
import { crisis } from './crisis';
import { journal } from './journal';
import { problems } from './problems';
import { shell } from './shell';

export const zh: Catalogue = {
  account,
  common,
  companion,
  crisis,
  journal,
  problems,
  shell,
  countries: countryNames(isoCountries, { HK: '香港', MO: '澳门', TW: '台湾' }),
};
