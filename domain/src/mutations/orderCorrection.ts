import {sumBy} from '../money/arithmetic';
import {
  getActivePayments,
  getHeldAmount,
  getTakenAmount,
  settleOrder,
} from '../orders/payments';
import {canCorrectOrder} from '../orders/permissions';
import {findStatusEvent} from '../orders/status';
import type {Order, Payment} from '../types/order';
import {deriveId} from './deriveId';
import type {MutationEnvelope, MutationHandler} from './handler';
import {requireOrder} from './lookups';
import {prepareOrder} from './orderCreation';
import {markVoid, moveToStatus} from './orderStatus';
import {assertPermitted, MutationRejection} from './rejection';

/** Copies the money still held, earliest payment first, with its date and method. */
function carryPayments(original: Order, replacementId: string): Payment[] {
  let remainingAmount = Math.max(0, getHeldAmount(original));
  return getActivePayments(original)
    .map(payment => {
      const amount = Math.min(getTakenAmount(payment), remainingAmount);
      remainingAmount -= amount;
      return {
        ...payment,
        id: deriveId(payment.id, replacementId),
        amount,
        excessAmount: 0,
        carriedFromPaymentId: payment.id,
      };
    })
    .filter(payment => payment.amount > 0);
}

/** A correction changes the bill, not how far the washing has progressed. */
function carryProgress(
  original: Order,
  replacement: Order,
  envelope: MutationEnvelope,
): Order {
  const event = findStatusEvent(original, original.status);
  if (!event || original.status === 'received' || original.status === 'void') {
    return replacement;
  }
  const id = deriveId(event.id, replacement.id);
  return {
    ...moveToStatus(replacement, original.status, {...envelope, id}),
    rackLocation: original.rackLocation,
  };
}

export const correctOrder: MutationHandler<'order.correct'> = (
  mutation,
  context,
) => {
  const {id, payload} = mutation;
  if (context.getOrder(id)) {
    return {};
  }
  const original = requireOrder(context, payload.orderId);
  if (original.replacedByOrderId !== null) {
    throw new MutationRejection(
      'order_already_corrected',
      `Order ${original.id} is already corrected`,
    );
  }
  const voided = markVoid(original, payload.reason, {
    ...mutation,
    id: deriveId(id, original.id),
  });
  assertPermitted(
    canCorrectOrder(context.uploader, original, context.business),
    'correct this order',
  );
  if (payload.replacement.branchId !== original.branchId) {
    throw new MutationRejection(
      'invalid_mutation',
      `replacement.branchId: expected ${original.branchId}`,
    );
  }

  const {order, customers, services} = prepareOrder(
    mutation,
    payload.replacement,
    context,
  );
  const payments = carryPayments(original, id);
  const replacedOrder = {
    ...voided,
    replacedByOrderId: id,
    carriedAmount: sumBy(payments, getTakenAmount),
    updatedAt: mutation.occurredAt,
  };
  const replacement = settleOrder({
    ...carryProgress(original, order, mutation),
    replacesOrderId: original.id,
    payments,
  });
  return {orders: [replacedOrder, replacement], customers, services};
};
