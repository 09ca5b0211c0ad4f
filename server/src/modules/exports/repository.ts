import {addDays, type Customer, type Order} from '@kilau/domain';
import {sql, type RawBuilder} from 'kysely';
import {splitIntoBatches} from '../../database/batches';
import type {Transaction} from '../../database/connection';
import {findCustomers} from '../customers/repository';
import {findOrders} from '../orders/repository';
import type {ReportQuery} from '../reports/schemas';
import type {Reader} from './context';

export interface RecordKey {
  id: string;
  /** The record to load: a payment's or refund's order, otherwise `id`. */
  parentId: string;
  businessDate: string;
}

export interface CustomerOrder {
  order: Order;
  customer: Customer | undefined;
  replacedOrderNumber: string | null;
}

const KEY_SOURCES = {
  orders: sql`
    SELECT id, id AS parent_id, branch_id, business_date, created_at AS sort_time, 0 AS list_index FROM orders`,
  expenses: sql`
    SELECT id, id AS parent_id, branch_id, business_date, created_at AS sort_time, 0 AS list_index FROM expenses`,
  payments: sql`
    SELECT id, order_id AS parent_id, branch_id, business_date, paid_at AS sort_time, list_index FROM payments`,
  refunds: sql`
    SELECT id, order_id AS parent_id, branch_id, business_date, refunded_at AS sort_time, list_index FROM refunds`,
};

/** Yields the keys of the records in `range`, oldest first, in batches. */
export async function* generateKeyBatches(
  read: Reader,
  sourceName: keyof typeof KEY_SOURCES,
  range: ReportQuery,
): AsyncGenerator<RecordKey[]> {
  let from = range.from;
  while (from <= range.to) {
    const keys = await read(transaction =>
      listKeysOfFirstDay(transaction, KEY_SOURCES[sourceName], {
        ...range,
        from,
      }),
    );
    if (!keys[0]) {
      return;
    }
    yield* splitIntoBatches(keys);
    from = addDays(keys[0].businessDate, 1);
  }
}

/** Lists the earliest date of the range that has any record. */
async function listKeysOfFirstDay(
  {query}: Transaction,
  source: RawBuilder<unknown>,
  {from, to, branch}: ReportQuery,
): Promise<RecordKey[]> {
  const isInBranch = branch ? sql`branch_id = ${branch}` : sql`true`;
  const {rows} = await sql<RecordKey>`
    SELECT id, parent_id, business_date FROM (${source}) AS source
    WHERE ${isInBranch} AND business_date = (
      SELECT min(business_date) FROM (${source}) AS source
      WHERE ${isInBranch} AND business_date BETWEEN ${from} AND ${to}
    )
    ORDER BY sort_time, list_index, id`.execute(query);
  return rows;
}

/** Returns the orders of `keys` by id, in the sequence of `keys`. */
export async function findCustomerOrders(
  transaction: Transaction,
  keys: RecordKey[],
): Promise<Map<string, CustomerOrder>> {
  const orders = await findOrders(
    transaction,
    keys.map(key => key.parentId),
  );
  const customers = await findCustomers(
    transaction,
    orders.map(order => order.customerId),
  );
  const replacedOrders = await findOrders(
    transaction,
    orders.flatMap(order => order.replacesOrderId ?? []),
  );
  const customersById = new Map(
    customers.map(customer => [customer.id, customer]),
  );
  return new Map(
    orders.map(order => [
      order.id,
      {
        order,
        customer: customersById.get(order.customerId),
        replacedOrderNumber:
          replacedOrders.find(({id}) => id === order.replacesOrderId)
            ?.orderNumber ?? null,
      },
    ]),
  );
}

export async function* generateOrderBatches(
  read: Reader,
  range: ReportQuery,
): AsyncGenerator<CustomerOrder[]> {
  for await (const keys of generateKeyBatches(read, 'orders', range)) {
    const orders = await read(transaction =>
      findCustomerOrders(transaction, keys),
    );
    yield [...orders.values()];
  }
}

/** Yields every customer that is not deleted, by name. */
export async function* generateCustomerBatches(
  read: Reader,
): AsyncGenerator<Customer[]> {
  const keys = await read(({query}) =>
    query
      .selectFrom('customers')
      .select('id')
      .where('deleted', '=', false)
      .orderBy('searchName')
      .execute(),
  );
  for (const ids of splitIntoBatches(keys.map(key => key.id))) {
    const customers = await read(transaction =>
      findCustomers(transaction, ids),
    );
    yield customers.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  }
}
