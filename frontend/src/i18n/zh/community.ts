import type { Catalogue } from '../catalogue';

export const community: Catalogue['community'] = {
  refusals: {},
};
