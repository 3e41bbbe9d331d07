import type { DataSource, EntityManager } from 'typeorm';

/** A transaction that waits for others of the same name, in any process. For rules that span several rows. */
export const inTurn = <Result>(
  database: DataSource,
  name: string,
  work: (manager: EntityManager) => Promise<Result>,
) =>
  database.transaction(async (manager) => {
    await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [name]);
    return work(manager);
  });
