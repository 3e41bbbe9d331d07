import type { Catalogue } from '../catalogue';

export const moderation: Catalogue['moderation'] = {};
