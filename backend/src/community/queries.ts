import { COMMUNITY_LIMITS } from '@remanso/core/community';
import type { CommunityPage } from '@remanso/core/contracts';
import type {
  EntityManager,
  EntityTarget,
  ObjectLiteral,
  QueryDeepPartialEntity,
  SelectQueryBuilder,
} from 'typeorm';
import { queryPrepared } from '../database/prepared';

type Query = SelectQueryBuilder<ObjectLiteral>;

/** The SQL for each field of a response. Nothing else is selected, so nothing else can reach a client. */
export type Columns<Item> = Record<keyof Item, string>;

export const selectAs = (columns: Record<string, string>) =>
  Object.entries(columns).map(([name, sql]) => `${sql} AS "${name}"`);

/** One page of an ordered query. `cursor` is the SQL for a row's place in that order. */
export async function readPage<Item>(query: Query, cursor: string): Promise<CommunityPage<Item>> {
  const { page } = COMMUNITY_LIMITS;
  query.addSelect(`CAST(${cursor} AS text)`, 'cursor').limit(page + 1);
  const rows = await queryPrepared<{ cursor: string }>(
    query.dataSource.manager,
    ...query.getQueryAndParameters(),
  );
  return {
    items: rows.slice(0, page).map(({ cursor, ...item }) => item as Item),
    next: (rows.length > page && rows[page - 1]?.cursor) || null,
  };
}

export function readPageBy<Item>(query: Query, column: string, order: 'ASC' | 'DESC', after?: string) {
  if (after) query.andWhere(`${column} ${order === 'ASC' ? '>' : '<'} :after`, { after });
  return readPage<Item>(query.orderBy(column, order), column);
}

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
