// Prepared statements for the sync path, where building and planning a query
// with Kysely would cost more than running it.
import {createHash} from 'node:crypto';
import type pg from 'pg';
import type {Transaction} from './connection';

type Statement<Row> = (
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

/**
 * Waits for writes that were sent together, and throws the error of the first
 * that failed. The later ones report only that the transaction is aborted.
 */
export async function waitForWrites(writes: Promise<void>[]): Promise<void> {
  for (const result of await Promise.allSettled(writes)) {
    if (result.status === 'rejected') {
      throw result.reason;
    }
  }
}

function toColumnName(field: string): string {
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

type RowWriter<Row> = (
  transaction: Transaction,
  rows: readonly Row[],
) => Promise<void>;

function defineWriter<Row>(
  fields: readonly (keyof Row & string)[],
  text: string,
): RowWriter<Row> {
  const writeRows = defineStatement(text);
  const columns = fields.map(field => ({field, name: toColumnName(field)}));
  function toColumnValues(row: Row) {
    const values: Record<string, unknown> = {};
    for (const {field, name} of columns) {
      // An absent key is NULL, and is not parsed.
      values[name] = row[field] ?? undefined;
    }
    return values;
  }
  return async (transaction, rows) => {
    if (rows.length > 0) {
      await writeRows(transaction, JSON.stringify(rows.map(toColumnValues)));
    }
  };
}

/** Inserts rows of the current business with one statement. */
export function defineInsert<Row>(
  table: string,
  fields: readonly (keyof Row & string)[],
): RowWriter<Row> {
  const columns = fields.map(toColumnName).join(', ');
  return defineWriter(
    fields,
    `INSERT INTO ${table} (business_id, ${columns})
     SELECT (SELECT current_business_id()), ${columns}
     FROM json_populate_recordset(NULL::${table}, $1)`,
  );
}

/** Updates rows of the current business, matched by `id`, with one statement. */
export function defineUpdate<Row extends {id: string}>(
  table: string,
  fields: readonly (keyof Row & string)[],
): RowWriter<Row> {
  const assignments = fields
    .map(toColumnName)
    .map(column => `${column} = source.${column}`)
    .join(', ');
  // The ANY condition makes the primary key drive the join.
  return defineWriter(
    ['id', ...fields],
    `WITH source AS (SELECT * FROM json_populate_recordset(NULL::${table}, $1))
     UPDATE ${table} SET ${assignments} FROM source
     WHERE ${table}.id = source.id
       AND ${table}.id = ANY (ARRAY(SELECT id FROM source))`,
  );
}
