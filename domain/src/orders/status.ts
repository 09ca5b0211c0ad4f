import {
  PROGRESS_STATUSES,
  type OrderStatus,
  type ProgressStatus,
} from '../types/enums';
import type {Order, StatusEvent} from '../types/order';

export function isOpenStatus(status: OrderStatus): boolean {
  return status !== 'delivered' && status !== 'void';
}

/** The statuses that an order in `status` may move to, nearest first. */
export function getLaterStatuses(status: OrderStatus): ProgressStatus[] {
  return status === 'void'
    ? []
    : PROGRESS_STATUSES.slice(PROGRESS_STATUSES.indexOf(status) + 1);
}

export function findStatusEvent(
  order: Pick<Order, 'statusEvents'>,
  status: OrderStatus,
): StatusEvent | undefined {
  return order.statusEvents.find(event => event.toStatus === status);
}
