import type { Catalogue } from '../catalogue';

export const recovery: Catalogue['recovery'] = {};
