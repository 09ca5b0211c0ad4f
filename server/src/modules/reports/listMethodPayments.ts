import {getRevenuePayments} from '@kilau/domain';
import type {Transaction} from '../../database/connection';
import {getNextCursor, limitToPage} from '../../database/paging';
import {findCustomers} from '../customers/repository';
import {findOrders} from '../orders/repository';
import type {MethodPaymentPage, MethodPaymentQuery} from './schemas';

/**
 * Pages through the payment rows and keeps those that count as revenue, so a
 * page can be shorter than `limit` without being the last.
 */
export async function listMethodPayments(
  transaction: Transaction,
  filter: MethodPaymentQuery,
): Promise<MethodPaymentPage> {
  const rows = await limitToPage(
    transaction.query
      .selectFrom('payments')
      .select(['id', 'businessDate', 'paidAt as timestamp', 'orderId'])
      .where(where =>
        where.and({method: filter.method, branchId: filter.branch}),
      ),
    {table: 'payments', timestampColumn: 'paidAt'},
    filter,
  ).execute();
  const orders = await findOrders(
    transaction,
    rows.map(row => row.orderId),
  );
  const customers = await findCustomers(
    transaction,
    orders.map(order => order.customerId),
  );

  const customerNames = new Map(customers.map(({id, name}) => [id, name]));
  const revenuePayments = new Map(
    orders
      .flatMap(order =>
        getRevenuePayments(order).map(payment => ({
          ...payment,
          orderId: order.id,
          orderNumber: order.orderNumber,
          branchId: order.branchId,
          customerName: customerNames.get(order.customerId) ?? '',
        })),
      )
      .map(payment => [payment.id, payment]),
  );
  return {
    payments: rows.flatMap(row => revenuePayments.get(row.id) ?? []),
    cursor: getNextCursor(rows, filter.limit),
  };
}
