import { hash } from 'node:crypto';
import type { PoolClient, QueryResultRow } from 'pg';
import type { EntityManager } from 'typeorm';

const names = new Map<string, string>();

/**
 * Runs a statement that PostgreSQL plans once per connection. On the busiest routes, planning costs more
 * than running. Every value must be a parameter, since each distinct text is kept.
 */
export async function queryPrepared<Row extends QueryResultRow>(
  manager: EntityManager,
  text: string,
  values: unknown[],
) {
  if (!names.has(text)) names.set(text, hash('sha1', text));
  const runner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const client = (await runner.connect()) as PoolClient;
    return (await client.query<Row>({ name: names.get(text), text, values })).rows;
  } finally {
    if (!manager.queryRunner) await runner.release();
  }
}
