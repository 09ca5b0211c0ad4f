import {addDays, type Customer, type Order} from '@kilau/domain';
import {sql} from 'kysely';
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
  orders: {parentColumn: 'id', sortOrder: sql`created_at, id`},
  expenses: {parentColumn: 'id', sortOrder: sql`created_at, id`},
  // A carried or replacement payment has its original's time, and follows it.
  payments: {
    parentColumn: 'order_id',
    sortOrder: sql`paid_at, carried_from_payment_id NULLS FIRST, list_index, id`,
  },
  refunds: {parentColumn: 'order_id', sortOrder: sql`refunded_at, id`},
};
type KeyTableName = keyof typeof KEY_SOURCES;

/** Yields the keys of the records in `range`, oldest first, in batches. */
export async function* generateKeyBatches(
  read: Reader,
  tableName: KeyTableName,
  range: ReportQuery,
): AsyncGenerator<RecordKey[]> {
  let from = range.from;
  while (from <= range.to) {
    const keys = await read(transaction =>
      listKeysOfFirstDay(transaction, tableName, {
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
  tableName: KeyTableName,
  {from, to, branch}: ReportQuery,
): Promise<RecordKey[]> {
  const {parentColumn, sortOrder} = KEY_SOURCES[tableName];
  const table = sql.table(tableName);
  const isInBranch = branch ? sql`branch_id = ${branch}` : sql`true`;
  const {rows} = await sql<RecordKey>`
    SELECT id, ${sql.ref(parentColumn)} AS parent_id, business_date FROM ${table}
    WHERE ${isInBranch} AND business_date = (
      SELECT min(business_date) FROM ${table}
      WHERE ${isInBranch} AND business_date BETWEEN ${from} AND ${to}
    )
    ORDER BY ${sortOrder}`.execute(query);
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
