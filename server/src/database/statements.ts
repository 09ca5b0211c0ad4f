// Prepared statements for the sync path, where building and planning a query
// with Kysely would cost more than running it.
import {createHash} from 'node:crypto';
import type pg from 'pg';
import type {Transaction} from './connection';

export type Statement<Row> = (
  transaction: Transaction,
  ...values: unknown[]
) => Promise<Row[]>;

/** Each connection prepares `text` on its first use. */
export function defineStatement<Row extends pg.QueryResultRow = never>(
  text: string,
): Statement<Row> {
  const name = createHash('sha1').update(text).digest('hex').slice(0, 12);
  return async ({client}, ...values) =>
    (await client.query<Row>({name, text, values})).rows;
}

export function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/**
 * Selects columns under their field names. A field that ends in `At` is a
 * timestamp, formatted as `toISOString` does so that it is the same inside JSON.
 */
export function toSelectList(fields: readonly string[]): string {
  return fields
    .map(field => {
      const column = toColumnName(field);
      return field.endsWith('At')
        ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${field}"`
        : `${column} AS "${field}"`;
    })
    .join(', ');
}

/** An expression whose value is the rows of `query` as a JSON array. */
export function toJsonArray(query: string): string {
  return `array_to_json(ARRAY(SELECT to_json(item) FROM (${query}) AS item))`;
}

/** Selects the visible rows among `ids`, tombstones included. */
export function defineFinder<Row extends {id: string}>(
  table: string,
  fields: readonly (keyof Row & string)[],
): (transaction: Transaction, ids: string[]) => Promise<Row[]> {
  const selectRows = defineStatement<Row>(
    `SELECT ${toSelectList(fields)} FROM ${table} WHERE id = ANY ($1)`,
  );
  return async (transaction, ids) =>
    ids.length === 0 ? [] : selectRows(transaction, ids);
}
