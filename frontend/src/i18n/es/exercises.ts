import type { Catalogue } from '../catalogue';

export const exercises: Catalogue['exercises'] = {};
