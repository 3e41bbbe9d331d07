import type { Catalogue } from '../catalogue';

export const journalImport: Catalogue['journalImport'] = {};
