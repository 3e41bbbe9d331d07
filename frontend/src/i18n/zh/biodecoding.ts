import type { Catalogue } from '../catalogue';

export const biodecoding: Catalogue['biodecoding'] = {};
