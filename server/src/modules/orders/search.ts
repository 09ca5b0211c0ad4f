import {normalizeSearchText} from '@kilau/domain';
import {sql, type Expression, type SqlBool} from 'kysely';
import type {Transaction} from '../../database/connection';

const ORDER_NUMBER_START = /^BR\d/i;
const PHONE_NUMBER_START = /^\+?\d[\d\s-]*$/;

/** The form in which customer_search_terms holds a phone number or a name. */
function toSearchTerm(search: string): string {
  return PHONE_NUMBER_START.test(search)
    ? search.replace(/\D/g, '').replace(/^(0|(?=8))/, '62')
    : normalizeSearchText(search);
}

/**
 * A condition on `orders`. The customers are found first, so that the planner
 * knows whether to read the orders of a few or to filter the newest orders.
 */
export async function createSearchCondition(
  {client}: Transaction,
  search: string,
): Promise<Expression<SqlBool>> {
  if (ORDER_NUMBER_START.test(search)) {
    return sql`order_number ^@ ${search.toUpperCase()}`;
  }
  const {rows} = await client.query<{ids: string}>(
    'SELECT ARRAY(SELECT customer_id FROM customer_search_terms WHERE term ^@ $1)::text AS ids',
    [toSearchTerm(search)],
  );
  return sql`customer_id = ANY (${rows[0]?.ids}::uuid[])`;
}
