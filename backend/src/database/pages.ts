import { COMMUNITY_LIMITS } from '@remanso/core/community';
import type { CommunityPage } from '@remanso/core/contracts';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { queryPrepared } from './prepared';

type Query = SelectQueryBuilder<ObjectLiteral>;

/** Ask for one row more than `size`: that row shows whether there is a next page. */
export function cutPage<Row, Cursor>(found: Row[], size: number, cursorOf: (row: Row) => Cursor) {
  const last = found.length > size && found[size - 1];
  return { rows: found.slice(0, size), next: last ? cursorOf(last) : null };
}

/** One page of a community or moderation list. `cursor` is the SQL for a row's place in the query's order. */
export async function readPage<Item>(query: Query, cursor: string): Promise<CommunityPage<Item>> {
  query.addSelect(`CAST(${cursor} AS text)`, 'cursor').limit(COMMUNITY_LIMITS.page + 1);
  const found = await queryPrepared<{ cursor: string }>(
    query.dataSource.manager,
    ...query.getQueryAndParameters(),
  );
  const { rows, next } = cutPage(found, COMMUNITY_LIMITS.page, (row) => row.cursor);
  return { items: rows.map(({ cursor, ...item }) => item as Item), next };
}

export function readPageBy<Item>(query: Query, column: string, order: 'ASC' | 'DESC', after?: string) {
  if (after) query.andWhere(`${column} ${order === 'ASC' ? '>' : '<'} :after`, { after });
  return readPage<Item>(query.orderBy(column, order), column);
}
