import {isOpenStatus, type Order} from '@kilau/domain';

import {createCustomerMatcher} from '../customers/createCustomerMatcher';
import type {CustomerEntry} from '../customers/customerEntry';
import {getValue, type ShardedMap} from '../records/shardedMap';

/** Fewer digits occur in almost every phone number. */
const MIN_PHONE_DIGIT_COUNT = 4;

function createNumberMatcher(text: string): (order: Order) => boolean {
  if (!/\d/.test(text)) {
    return () => false;
  }
  // A few digits are the end of the number, not a part of its date.
  return /^\d{1,4}$/.test(text)
    ? order => order.orderNumber.endsWith(text)
    : order => order.orderNumber.includes(text);
}

/** By order number, customer name or phone. Open orders come first. */
export function searchOrders(
  orders: readonly Order[],
  customersById: ShardedMap<CustomerEntry>,
  searchText: string,
): Order[] {
  const matchesNumber = createNumberMatcher(
    searchText.replace(/^#/, '').toUpperCase(),
  );
  const matchesCustomer = createCustomerMatcher(
    searchText,
    MIN_PHONE_DIGIT_COUNT,
  );
  const openOrders: Order[] = [];
  const closedOrders: Order[] = [];
  orders.forEach(order => {
    const entry = getValue(customersById, order.customerId);
    if (
      (entry !== undefined && matchesCustomer(entry)) ||
      matchesNumber(order)
    ) {
      (isOpenStatus(order.status) ? openOrders : closedOrders).push(order);
    }
  });
  return openOrders.concat(closedOrders);
}
