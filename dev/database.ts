import { randomBytes } from 'node:crypto';
import { SetupError } from '@remanso/backend/settings/settings';
import pg from 'pg';

const WRONG_LOGIN = ['28P01', '28000'];

function addressOf(name?: string) {
  const url = URL.parse(process.env.DATABASE_URL ?? '');
  if (!url) throw new SetupError('Set DATABASE_URL to an address like the one in dev/defaults.env.');
  if (name) url.pathname = name;
  return url;
}

async function administer(sql: string, values?: string[]) {
  const url = addressOf('postgres');
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect().catch(({ code }: { code: string }) => {
    throw new SetupError(
      WRONG_LOGIN.includes(code)
        ? `PostgreSQL refused the user "${url.username}": put the right user and password in DATABASE_URL.`
        : `PostgreSQL does not answer at ${url.host}: start it (\`docker compose up -d\` will do), or point DATABASE_URL at yours.`,
    );
  });
  return client.query(sql, values).finally(() => client.end());
}

/** Creates the database that DATABASE_URL names, unless it is there. */
export async function ensureDevDatabase() {
  const url = addressOf();
  const name = decodeURIComponent(url.pathname.slice(1));
  const { rowCount } = await administer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (!rowCount) await administer(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  return url.href;
}

/** An empty database beside the development one, for one test file or benchmark. */
export async function createScratchDatabase() {
  const name = `remanso_scratch_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name}`);
  return { url: addressOf(name).href, drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
