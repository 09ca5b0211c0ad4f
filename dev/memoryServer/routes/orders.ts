import {
  buildReport,
  canAccessBranch,
  compareText,
  getBalance,
  getExpenseContributions,
  getOrderContributions,
  normalizeSearchText,
  sumContributions,
  type Customer,
  type Order,
} from '@kilau/domain';

import {
  HttpError,
  requireMember,
  requireOwner,
  requireRecord,
  type RouteRequest,
  type Routes,
} from '../route';
import {saveRecord} from '../state';

const DEFAULT_PAGE_SIZE = 50;
const EXACT_FILTERS = [
  'branchId',
  'customerId',
  'status',
  'trackingToken',
] as const;

function matchesFilters(order: Order, query: RouteRequest['query']) {
  const {paymentState, from, to} = query;
  return (
    EXACT_FILTERS.every(name => !query[name] || query[name] === order[name]) &&
    (!from || order.businessDate >= from) &&
    (!to || order.businessDate <= to) &&
    (paymentState === 'outstanding'
      ? getBalance(order) > 0
      : !paymentState || paymentState === order.paymentState)
  );
}

function matchesSearch(order: Order, customer?: Customer, search = '') {
  const text = `${order.orderNumber} ${customer?.name} ${customer?.phone ?? ''}`;
  return ` ${normalizeSearchText(text)}`.includes(
    ` ${normalizeSearchText(search)}`,
  );
}

export const orderRoutes: Routes = {
  'GET /orders'(request) {
    const {query} = request;
    const {tenant, member} = requireMember(request);
    const matches = [...tenant.orders.values()]
      .filter(
        order =>
          canAccessBranch(member, order.branchId) &&
          matchesFilters(order, query) &&
          matchesSearch(
            order,
            tenant.customers.get(order.customerId),
            query.search,
          ),
      )
      .sort((left, right) => compareText(right.createdAt, left.createdAt));
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
    const orders = matches.slice(startIndex, endIndex);
    return {
      orders,
      customers: [...tenant.customers.values()].filter(({id}) =>
        orders.some(order => order.customerId === id),
      ),
      cursor: endIndex < matches.length ? String(endIndex) : null,
    };
  },

  'GET /orders/:id'(request) {
    const {tenant, member} = requireMember(request);
    const order = tenant.orders.get(request.id);
    if (!order || !canAccessBranch(member, order.branchId)) {
      throw new HttpError(404, 'order_not_found');
    }
    return order;
  },

  'DELETE /customers/:id'(request) {
    const {tenant} = requireMember(request);
    const {customers} = tenant;
    const customer = requireRecord(customers, request.id, 'customer_not_found');
    if (customer.hasOrders) {
      throw new HttpError(409, 'customer_has_orders');
    }
    return saveRecord(tenant, customers, {...customer, deleted: true});
  },

  'GET /reports'(request) {
    const tenant = requireOwner(request);
    const {from = '', to = '', branch} = request.query;
    const contributions = [
      ...[...tenant.orders.values()].flatMap(getOrderContributions),
      ...[...tenant.expenses.values()].flatMap(getExpenseContributions),
    ].filter(
      ({date, branchId}) =>
        date >= from && date <= to && (!branch || branch === branchId),
    );
    return buildReport({
      from,
      to,
      sums: sumContributions(contributions),
      branches: [...tenant.branches.values()],
      members: [...tenant.members.values()],
      services: [...tenant.services.values()],
    });
  },
};
