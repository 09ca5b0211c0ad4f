import {LIMITS} from '../limits';
import {getLaterStatuses} from '../orders/status';
import type {OrderStatus} from '../types/enums';
import type {Order} from '../types/order';
import {
  validateLabel,
  validateReason,
  validateText,
} from '../validation/fields';
import type {MutationEnvelope, MutationHandler} from './handler';
import {requireOrder} from './lookups';
import {
  assertPermitted,
  assertValid,
  assertValidIfPresent,
  MutationRejection,
} from './rejection';

export function moveToStatus(
  order: Order,
  toStatus: OrderStatus,
  {id, memberId, occurredAt}: MutationEnvelope,
): Order {
  const event = {
    id,
    fromStatus: order.status,
    toStatus,
    changedBy: memberId,
    changedAt: occurredAt,
  };
  return {
    ...order,
    status: toStatus,
    statusEvents: [...order.statusEvents, event],
    updatedAt: occurredAt,
  };
}

/** Returns `order` itself when it is already void. */
export function markVoid(
  order: Order,
  reason: string,
  envelope: MutationEnvelope,
): Order {
  assertValid('reason', validateReason(reason));
  if (order.status === 'delivered') {
    throw new MutationRejection(
      'order_already_delivered',
      `Order ${order.id} is already delivered`,
    );
  }
  return order.status === 'void'
    ? order
    : {...moveToStatus(order, 'void', envelope), voidReason: reason};
}

export const changeStatus: MutationHandler<'status.change'> = (
  mutation,
  context,
) => {
  const {orderId, toStatus, rackLocation, collectorName} = mutation.payload;
  assertValidIfPresent('rackLocation', rackLocation, validateLabel);
  assertValidIfPresent('collectorName', collectorName, name =>
    validateText(name, LIMITS.nameLength),
  );
  const order = requireOrder(context, orderId);
  if (!getLaterStatuses(order.status).includes(toStatus)) {
    return {};
  }
  const movedOrder = {
    ...moveToStatus(order, toStatus, mutation),
    rackLocation: rackLocation ?? order.rackLocation,
    collectorName: collectorName ?? order.collectorName,
  };
  return {orders: [movedOrder]};
};

export const voidOrder: MutationHandler<'order.void'> = (mutation, context) => {
  assertPermitted(context.uploader.role === 'owner', 'void an order');
  const order = requireOrder(context, mutation.payload.orderId);
  const voidedOrder = markVoid(order, mutation.payload.reason, mutation);
  return voidedOrder === order ? {} : {orders: [voidedOrder]};
};
