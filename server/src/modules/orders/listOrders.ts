import {isOpenStatus, normalizeSearchText} from '@kilau/domain';
import {sql, type ExpressionBuilder} from 'kysely';
import type {MemberTransaction} from '../../database/database';
import {getNextCursor, limitToPage} from '../../database/paging';
import type {Tables} from '../../database/tables';
import {findCustomers} from '../customers/repository';
import {findOrders} from './repository';
import type {OrderQuery} from './schemas';

type OrderExpressions = ExpressionBuilder<Tables, 'orders'>;

const ORDER_NUMBER_START = /^BR\d/i;
const PHONE_NUMBER_START = /^\+?\d[\d\s-]*$/;

function toSearchTerm(search: string): string {
  return PHONE_NUMBER_START.test(search)
    ? search.replace(/\D/g, '').replace(/^(0|(?=8))/, '62')
    : normalizeSearchText(search);
}

function matchSearch(where: OrderExpressions, search: string) {
  if (ORDER_NUMBER_START.test(search)) {
    return sql<boolean>`order_number ^@ ${search.toUpperCase()}`;
  }
  const customerIds = where
    .selectFrom('customerSearchTerms')
    .select('customerId')
    .where(sql<boolean>`term ^@ ${toSearchTerm(search)}`);
  return where('customerId', 'in', customerIds);
}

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
  const query = transaction.query
    .selectFrom('orders')
    .select(['id', 'businessDate', 'createdAt as timestamp', 'customerId'])
    .where(where =>
      where.and([
        where.and({branchId, customerId, status, trackingToken}),
        ...(isOnlyUnsettled ? [where('isSettled', '=', false)] : []),
        ...(paymentState ? [matchPaymentState(where, paymentState)] : []),
        ...(search ? [matchSearch(where, search)] : []),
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
