import type { Catalogue } from '../catalogue';

export const safetyPlan: Catalogue['safetyPlan'] = {};
