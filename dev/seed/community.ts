import type { Seeder } from './seed';

export const seedCommunity: Seeder = async () => {};
