import type { Seeder } from './seed';

export const seedTherapists: Seeder = async () => {};
