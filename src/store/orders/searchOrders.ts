import {isOpenStatus, type Order} from '@kilau/domain';

import {type CustomerEntry, getSearchTerm} from '../customers/customerEntry';
import {getValue, type ShardedMap} from '../records/shardedMap';

export interface OrderSearchIndex {
  orders: readonly Order[];
  /** The `searchText` of each order's customer, at the order's index. */
  customerTexts: readonly string[];
}

/** The lookups cost more than the matching, so keystrokes share them. */
export function createSearchIndex(
  orders: readonly Order[],
  customersById: ShardedMap<CustomerEntry>,
): OrderSearchIndex {
  const customerTexts = orders.map(
    order => getValue(customersById, order.customerId)?.searchText ?? '',
  );
  return {orders, customerTexts};
}

function findMatches({orders, customerTexts}: OrderSearchIndex, text: string) {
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
      customerTexts[index]?.includes(term) ||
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
    (isOpenStatus(order.status) ? openOrders : closedOrders).push(order);
  }
  return openOrders.concat(closedOrders);
}
