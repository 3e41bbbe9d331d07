import type {
  EntityManager,
  EntityTarget,
  FindOptionsWhere,
  ObjectLiteral,
  QueryDeepPartialEntity,
  Repository,
} from 'typeorm';

/** Inserts a row unless it is there already, and says whether it was new. */
export async function insertOnce<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Row>,
  row: QueryDeepPartialEntity<Row>,
) {
  const insert = manager.createQueryBuilder().insert().into(entity).values(row);
  const { raw } = await insert.orIgnore().returning('1').updateEntity(false).execute();
  return (raw as unknown[]).length > 0;
}

/** Deletes a row and gives it. Of callers who race, only one gets it. */
export async function takeOnce<Row extends ObjectLiteral>(
  table: Repository<Row>,
  where: FindOptionsWhere<Row>,
) {
  const row = await table.findOneBy(where);
  return row && (await table.delete(where)).affected ? row : null;
}
