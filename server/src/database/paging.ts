import {sql, type SelectQueryBuilder} from 'kysely';
import type {PagePosition} from '../schemas/paging';

interface PageRequest {
  from?: string;
  to?: string;
  cursor?: PagePosition;
  limit: number;
}

/**
 * Limits `query` to one page of a date range, newest first. `table` has the
 * columns `id`, `businessDate` and `timestampColumn`.
 */
export function limitToPage<Database, Table extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, Table, Row>,
  {table, timestampColumn}: {table: Table & string; timestampColumn: string},
  {from, to, cursor, limit}: PageRequest,
): SelectQueryBuilder<Database, Table, Row> {
  const date = sql.ref(`${table}.businessDate`);
  const timestamp = sql.ref(`${table}.${timestampColumn}`);
  const id = sql.ref(`${table}.id`);

  let pageQuery = query;
  if (from) {
    pageQuery = pageQuery.where(date, '>=', from);
  }
  if (to) {
    pageQuery = pageQuery.where(date, '<=', to);
  }
  if (cursor) {
    pageQuery = pageQuery.where(
      sql<boolean>`(${date}, ${timestamp}, ${id}) < (${cursor.businessDate}, ${cursor.timestamp}, ${cursor.id})`,
    );
  }
  return pageQuery
    .orderBy(date, 'desc')
    .orderBy(timestamp, 'desc')
    .orderBy(id, 'desc')
    .limit(limit);
}

/** The cursor of the next page, or `null` when `rows` do not fill a page. */
export function getNextCursor(
  rows: PagePosition[],
  limit: number,
): string | null {
  const lastRow = rows[limit - 1];
  return lastRow
    ? `${lastRow.businessDate}_${lastRow.timestamp}_${lastRow.id}`
    : null;
}
