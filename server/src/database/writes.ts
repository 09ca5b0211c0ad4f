import type {Transaction} from './connection';
import {defineStatement, toColumnName, type Statement} from './statements';

/** A change to one table. `executeWrites` combines several into one statement. */
export interface Write {
  /** An INSERT, an UPDATE or the SELECT of a function. `$1` is `rows` as JSON. */
  sql: string;
  rows: readonly unknown[];
}

type WriteBuilder<Row> = (rows: readonly Row[]) => Write;

function defineWrite<Row>(
  fields: readonly (keyof Row & string)[],
  sql: string,
): WriteBuilder<Row> {
  const columns = fields.map(field => ({field, name: toColumnName(field)}));
  function toColumnValues(row: Row) {
    const values: Record<string, unknown> = {};
    for (const {field, name} of columns) {
      // An absent key is NULL too, and costs PostgreSQL nothing to parse.
      values[name] = row[field] ?? undefined;
    }
    return values;
  }
  return rows => ({sql, rows: rows.map(toColumnValues)});
}

/** Inserts rows of the current business. */
export function defineInsert<Row>(
  table: string,
  fields: readonly (keyof Row & string)[],
): WriteBuilder<Row> {
  const columns = fields.map(toColumnName).join(', ');
  return defineWrite(
    fields,
    `INSERT INTO ${table} (business_id, ${columns})
     SELECT (SELECT current_business_id()), ${columns}
     FROM json_populate_recordset(NULL::${table}, $1)`,
  );
}

/** Updates rows of the current business, matched by `id`. */
export function defineUpdate<Row extends {id: string}>(
  table: string,
  fields: readonly (keyof Row & string)[],
): WriteBuilder<Row> {
  const assignments = fields
    .map(toColumnName)
    .map(column => `${column} = source.${column}`)
    .join(', ');
  // The ANY condition keeps the planner from scanning the whole business.
  return defineWrite(
    ['id', ...fields],
    `WITH source AS (SELECT * FROM json_populate_recordset(NULL::${table}, $1))
     UPDATE ${table} SET ${assignments} FROM source
     WHERE ${table}.id = source.id
       AND ${table}.id = ANY (ARRAY(SELECT id FROM source))`,
  );
}

function combineWrites(writes: Write[]): string {
  const clauses = writes.map(
    ({sql}, index) =>
      `write_${index} AS (${sql.replace('$1', () => `$${index + 1}`)})`,
  );
  // PostgreSQL runs a SELECT in a WITH clause only if its result is read.
  const calls = writes.flatMap(({sql}, index) =>
    sql.startsWith('SELECT') ? `(TABLE write_${index})` : [],
  );
  return `WITH ${clauses.join(', ')} SELECT ${calls.join(', ')}`;
}

const statementsByText = new Map<string, Statement<never>>();

/**
 * Sends the writes that have rows as one prepared statement. Foreign keys are
 * checked at its end, so their sequence does not matter.
 */
export function executeWrites(
  transaction: Transaction,
  allWrites: Write[],
): Promise<unknown> {
  const writes = allWrites.filter(write => write.rows.length > 0);
  if (writes.length === 0) {
    return Promise.resolve();
  }
  const text = combineWrites(writes);
  const statement = statementsByText.get(text) ?? defineStatement(text);
  statementsByText.set(text, statement);
  return statement(
    transaction,
    ...writes.map(write => JSON.stringify(write.rows)),
  );
}
