import {isOpenStatus} from '@kilau/domain';
import type {ExpressionBuilder} from 'kysely';
import type {MemberTransaction} from '../../database/database';
import {getNextCursor, limitToPage} from '../../database/paging';
import type {Tables} from '../../database/tables';
import {findCustomers} from '../customers/repository';
import {findOrders} from './repository';
import type {OrderQuery} from './schemas';
import {createSearchCondition} from './search';

type OrderExpressions = ExpressionBuilder<Tables, 'orders'>;

function matchPaymentState(
  where: OrderExpressions,
  paymentState: NonNullable<OrderQuery['paymentState']>,
) {
  if (paymentState === 'paid') {
    return where('paymentState', '=', 'paid');
  }
  return where.and([
    where('status', '!=', 'void'),
    paymentState === 'outstanding'
      ? where('paymentState', '!=', 'paid')
      : where('paymentState', '=', paymentState),
  ]);
}

export async function listOrders(
  transaction: MemberTransaction,
  filter: OrderQuery,
) {
  const {customerId, status, trackingToken, paymentState, search} = filter;
  // A policy does not drive an index, so an employee's branch is repeated here.
  const branchId = filter.branchId ?? transaction.member.branchId ?? undefined;
  // Implied by such a filter, and lets a partial index skip the history.
  const isOnlyUnsettled =
    (status && isOpenStatus(status)) ||
    (paymentState && paymentState !== 'paid');
  const searchCondition =
    search && (await createSearchCondition(transaction, search));
  const query = transaction.query
    .selectFrom('orders')
    .select(['id', 'businessDate', 'createdAt as timestamp', 'customerId'])
    .where(where =>
      where.and([
        where.and({branchId, customerId, status, trackingToken}),
        ...(isOnlyUnsettled ? [where('isSettled', '=', false)] : []),
        ...(paymentState ? [matchPaymentState(where, paymentState)] : []),
        ...(searchCondition ? [searchCondition] : []),
      ]),
    );
  const rows = await limitToPage(
    query,
    {table: 'orders', timestampColumn: 'createdAt'},
    filter,
  ).execute();

  const [orders, customers] = await Promise.all([
    findOrders(
      transaction,
      rows.map(row => row.id),
    ),
    findCustomers(
      transaction,
      rows.map(row => row.customerId),
    ),
  ]);
  return {orders, customers, cursor: getNextCursor(rows, filter.limit)};
}
