import {allocatePayments, type Order} from '@kilau/domain';
import type {OrderListName} from '../../database/bookTables';
import type {Transaction} from '../../database/connection';
import {
  defineStatement,
  toJsonArray,
  toSelectList,
} from '../../database/statements';
import {ORDER_COLUMNS, ORDER_LISTS} from './columns';

function toListExpression(name: OrderListName): string {
  const {table, columns} = ORDER_LISTS[name];
  return toJsonArray(
    `SELECT ${toSelectList(columns)} FROM ${table}
     WHERE order_id = orders.id ORDER BY list_index`,
  );
}

// A line's optional fields are absent, not null.
const selectOrders = defineStatement<Order>(`
  SELECT ${toSelectList(ORDER_COLUMNS)},
    json_build_object('type', discount_type, 'value', discount_value) AS discount,
    json_build_object('mode', rounding_mode, 'multiple', rounding_multiple) AS rounding,
    json_strip_nulls(${toListExpression('lines')}) AS lines,
    ${toListExpression('payments')} AS payments,
    ${toListExpression('reversals')} AS reversals,
    ${toListExpression('refunds')} AS refunds,
    ${toListExpression('statusEvents')} AS "statusEvents"
  FROM orders WHERE id = ANY ($1)`);

/** Returns the visible orders among `ids`, in the sequence of `ids`. */
export async function findOrders(
  transaction: Transaction,
  ids: string[],
): Promise<Order[]> {
  if (ids.length === 0) {
    return [];
  }
  const ordersById = new Map<string, Order>();
  for (const order of await selectOrders(transaction, ids)) {
    order.payments = allocatePayments(order);
    ordersById.set(order.id, order);
  }
  return ids.flatMap(id => ordersById.get(id) ?? []);
}
