import {LIMITS} from '../limits';
import {findReversal, settleOrder} from '../orders/payments';
import {canReversePayment} from '../orders/permissions';
import type {MutationContext, PaymentInput} from '../types/mutation';
import type {Order, Payment} from '../types/order';
import {
  validateInteger,
  validatePositiveAmount,
  validateReason,
} from '../validation/fields';
import type {MutationEnvelope, MutationHandler} from './handler';
import {getBranchDate, requireOrder} from './lookups';
import {
  assertPermitted,
  assertUnique,
  assertValid,
  MutationRejection,
} from './rejection';

function hasPayment(order: Order, paymentId: string): boolean {
  return order.payments.some(payment => payment.id === paymentId);
}

function appendPayment(
  order: Order,
  {id, amount, method}: PaymentInput,
  {
    receivedBy,
    paidAt,
    businessDate,
  }: Pick<Payment, 'receivedBy' | 'paidAt' | 'businessDate'>,
): Order {
  assertValid('amount', validatePositiveAmount(amount));
  const payment = {
    id,
    amount,
    excessAmount: 0,
    method,
    receivedBy,
    paidAt,
    businessDate,
    carriedFromPaymentId: null,
  };
  return settleOrder({...order, payments: [...order.payments, payment]});
}

/** Always accepts the money. What the order does not need becomes excess. */
export function takePayment(
  order: Order,
  input: PaymentInput,
  {memberId, occurredAt}: MutationEnvelope,
  context: MutationContext,
): Order {
  return appendPayment({...order, updatedAt: occurredAt}, input, {
    receivedBy: memberId,
    paidAt: occurredAt,
    businessDate: getBranchDate(context, order.branchId, occurredAt),
  });
}

export const createPayment: MutationHandler<'payment.create'> = (
  mutation,
  context,
) => {
  const {id, payload} = mutation;
  const order = requireOrder(context, payload.orderId);
  return hasPayment(order, id)
    ? {}
    : {orders: [takePayment(order, {...payload, id}, mutation, context)]};
};

export const splitPayment: MutationHandler<'payment.split'> = (
  mutation,
  context,
) => {
  const {method, allocations} = mutation.payload;
  assertValid(
    'allocations.length',
    validateInteger(allocations.length, 1, LIMITS.splitPaymentOrderCount),
  );
  assertUnique(
    'allocations',
    allocations.flatMap(({id, orderId}) => [id, orderId]),
  );
  const orders = allocations.flatMap(({id, orderId, amount}) => {
    const order = requireOrder(context, orderId);
    return hasPayment(order, id)
      ? []
      : [takePayment(order, {id, amount, method}, mutation, context)];
  });
  return {orders};
};

export const reversePayment: MutationHandler<'payment.reverse'> = (
  {id, memberId, occurredAt, payload},
  context,
) => {
  const {paymentId, reason, replacement} = payload;
  assertValid('reason', validateReason(reason));
  const order = requireOrder(context, payload.orderId);
  const payment = order.payments.find(candidate => candidate.id === paymentId);
  if (!payment) {
    throw new MutationRejection(
      'payment_not_found',
      `Payment ${paymentId} does not exist`,
    );
  }
  const earlierReversal = findReversal(order, paymentId);
  if (earlierReversal) {
    if (earlierReversal.id === id || !replacement) {
      return {};
    }
    throw new MutationRejection(
      'payment_already_reversed',
      `Payment ${paymentId} is already reversed`,
    );
  }
  if (order.replacedByOrderId !== null) {
    throw new MutationRejection(
      'order_already_corrected',
      `The payments of order ${order.id} moved to order ${order.replacedByOrderId}`,
    );
  }
  const businessDate = getBranchDate(context, order.branchId, occurredAt);
  assertPermitted(
    canReversePayment(context.uploader, payment, businessDate),
    `reverse payment ${paymentId}`,
  );

  const reversal = {
    id,
    paymentId,
    reason,
    reversedBy: memberId,
    reversedAt: occurredAt,
  };
  const reversedOrder = {
    ...order,
    reversals: [...order.reversals, reversal],
    updatedAt: occurredAt,
  };
  if (!replacement) {
    return {orders: [settleOrder(reversedOrder)]};
  }
  assertUnique('replacement.id', [
    replacement.id,
    ...order.payments.map(existing => existing.id),
  ]);
  // The money changed hands at the original time, so the replacement keeps it.
  return {orders: [appendPayment(reversedOrder, replacement, payment)]};
};

/** Always accepted, even beyond the refund due, because the money has left. */
export const createRefund: MutationHandler<'refund.create'> = (
  {id, memberId, occurredAt, payload},
  context,
) => {
  assertValid('amount', validatePositiveAmount(payload.amount));
  const order = requireOrder(context, payload.orderId);
  if (order.refunds.some(refund => refund.id === id)) {
    return {};
  }
  const refund = {
    id,
    amount: payload.amount,
    method: payload.method,
    refundedBy: memberId,
    refundedAt: occurredAt,
    businessDate: getBranchDate(context, order.branchId, occurredAt),
  };
  return {
    orders: [
      {...order, refunds: [...order.refunds, refund], updatedAt: occurredAt},
    ],
  };
};
