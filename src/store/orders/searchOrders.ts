import {isOpenStatus, type Order, ORDER_STATUSES} from '@kilau/domain';

import {type CustomerEntry, getSearchTerm} from '../customers/customerEntry';
import {getValues, type ShardedMap} from '../records/shardedMap';

const OPEN_STATUSES = new Set(ORDER_STATUSES.filter(isOpenStatus));

interface OrderSearchIndex {
  orders: readonly Order[];
  /** Each order's customer, at the order's index. */
  customers: readonly (CustomerEntry | undefined)[];
}

/** The lookups cost more than the matching, so keystrokes share them. */
export function createSearchIndex(
  orders: readonly Order[],
  customersById: ShardedMap<CustomerEntry>,
): OrderSearchIndex {
  const customers = getValues(customersById, orders, order => order.customerId);
  return {orders, customers};
}

function findMatches({orders, customers}: OrderSearchIndex, text: string) {
  const number = text.replace(/^#/, '').toUpperCase();
  // So few digits are the end of an order number. They also occur in its date
  // and in almost every phone number.
  if (/^\d{1,3}$/.test(number)) {
    return orders.filter(order => order.orderNumber.endsWith(number));
  }
  const term = getSearchTerm(text);
  const hasDigit = /\d/.test(number);
  const isSequenceNumber = /^\d{4}$/.test(number);
  return orders.filter(
    (order, index) =>
      customers[index]?.searchText.includes(term) ||
      (isSequenceNumber
        ? order.orderNumber.endsWith(number)
        : hasDigit && order.orderNumber.includes(number)),
  );
}

/** By order number, customer name or phone. Open orders come first. */
export function searchOrders(index: OrderSearchIndex, text: string): Order[] {
  const openOrders: Order[] = [];
  const closedOrders: Order[] = [];
  for (const order of findMatches(index, text)) {
    (OPEN_STATUSES.has(order.status) ? openOrders : closedOrders).push(order);
  }
  return openOrders.concat(closedOrders);
}
