import type { Catalogue } from '../catalogue';

export const admin: Catalogue['admin'] = {
  refusals: {},
  fieldProblems: {},
};
