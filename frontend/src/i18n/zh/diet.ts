import type { Catalogue } from '../catalogue';

export const diet: Catalogue['diet'] = {};
