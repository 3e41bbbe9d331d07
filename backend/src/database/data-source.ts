import { DataSource, DefaultNamingStrategy, type DataSourceOptions } from 'typeorm';
import { MIGRATIONS } from '../migrations';
import type { Settings } from '../settings/settings';
import { needsTls } from '../settings/tls';

class SnakeCaseColumns extends DefaultNamingStrategy {
  override columnName(property: string, custom: string | undefined) {
    return custom ?? property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  }
}

export const databaseOptions = (settings: Settings): DataSourceOptions => ({
  type: 'postgres',
  url: settings.DATABASE_URL,
  ssl: needsTls(settings.DATABASE_URL, settings),
  poolSize: settings.DATABASE_POOL_SIZE,
  connectTimeoutMS: 10_000,
  applicationName: 'remanso',
  installExtensions: false,
  parseInt8: true,
  namingStrategy: new SnakeCaseColumns(),
  migrations: MIGRATIONS,
});

/** Brings the schema up to date, and returns the names of the migrations it ran. */
export async function migrate(settings: Settings): Promise<string[]> {
  const database = await new DataSource(databaseOptions(settings)).initialize();
  try {
    return (await database.runMigrations()).map((migration) => migration.name);
  } finally {
    await database.destroy();
  }
}
