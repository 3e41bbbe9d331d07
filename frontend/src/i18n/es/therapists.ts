import type { Catalogue } from '../catalogue';

export const therapists: Catalogue['therapists'] = {};
