import pg from 'pg';
import { DataSource, DefaultNamingStrategy, type DataSourceOptions } from 'typeorm';
import { MIGRATIONS } from '../migrations';
import type { Settings } from '../settings/settings';
import { needsTls } from '../settings/tls';

class SnakeCaseColumns extends DefaultNamingStrategy {
  override columnName(property: string, custom: string | undefined) {
    return custom ?? property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  }
}

/**
 * While a connection passes from the pool to TypeORM neither listens for its errors, and one unheard error
 * would end the process. The query that uses the connection still fails, and is answered as usual.
 */
class HeardClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super(config);
    this.on('error', () => undefined);
  }
}

export const databaseOptions = (settings: Settings): DataSourceOptions => ({
  type: 'postgres',
  url: settings.DATABASE_URL,
  ssl: needsTls(settings.DATABASE_URL, settings),
  poolSize: settings.DATABASE_POOL_SIZE,
  connectTimeoutMS: 10_000,
  // The time-outs end requests on a connection that has gone silent without closing.
  extra: {
    Client: HeardClient,
    keepAlive: true,
    query_timeout: 60_000,
    idle_in_transaction_session_timeout: 60_000,
  },
  applicationName: 'remanso',
  installExtensions: false,
  parseInt8: true,
  namingStrategy: new SnakeCaseColumns(),
  migrations: MIGRATIONS,
});

/** Brings the schema up to date, and returns the names of the migrations it ran. They have no time limit. */
export async function migrate(settings: Settings): Promise<string[]> {
  const database = await new DataSource({ ...databaseOptions(settings), extra: {} }).initialize();
  try {
    return (await database.runMigrations()).map((migration) => migration.name);
  } finally {
    await database.destroy();
  }
}
