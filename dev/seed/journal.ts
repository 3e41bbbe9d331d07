import type { Seeder } from './seed';

export const seedJournal: Seeder = async () => {};
