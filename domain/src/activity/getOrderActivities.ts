import {getBalance, getTakenAmount} from '../orders/payments';
import type {Order} from '../types/order';
import {createDetails} from './createDetails';
import type {
  ActivityDetails,
  ActivityKind,
  BranchActivityDetails,
} from './types';

/** `previous` is undefined for a new order; `replacement` is its correction. */
export function getOrderActivities(
  order: Order,
  previous: Order | undefined,
  replacement: Order | undefined,
): BranchActivityDetails[] {
  return previous
    ? [
        ...getStatusActivities(order, previous, replacement),
        ...getMoneyActivities(order, previous),
      ]
    : getPricingActivities(order);
}

function getPricingActivities(order: Order): BranchActivityDetails[] {
  const activities = order.lines
    .filter(line => (line.listPrice ?? line.unitPrice) !== line.unitPrice)
    .map(line =>
      createOrderDetails('priceChanged', order, {
        amount: line.unitPrice,
        referenceAmount: line.listPrice,
        subject: line.serviceName,
      }),
    );
  if (order.discountAmount > 0) {
    activities.push(
      createOrderDetails('discountGiven', order, {
        amount: order.discountAmount,
      }),
    );
  }
  return activities;
}

function getStatusActivities(
  order: Order,
  previous: Order,
  replacement: Order | undefined,
): BranchActivityDetails[] {
  const note = order.voidReason ?? '';
  const balance = getBalance(order);
  if (replacement) {
    return [
      createOrderDetails('orderCorrected', order, {
        amount: replacement.total,
        referenceAmount: order.total,
        note,
      }),
    ];
  }
  if (order.status === previous.status) {
    return [];
  }
  if (order.status === 'void') {
    return [
      createOrderDetails('orderVoided', order, {amount: order.total, note}),
    ];
  }
  if (order.status === 'delivered' && balance > 0) {
    return [createOrderDetails('unpaidHandover', order, {amount: balance})];
  }
  return [];
}

function getMoneyActivities(
  order: Order,
  previous: Order,
): BranchActivityDetails[] {
  const refunds = order.refunds
    .slice(previous.refunds.length)
    .map(({amount, method}) =>
      createOrderDetails('refundPaid', order, {amount, subject: method}),
    );
  const reversals = order.reversals
    .slice(previous.reversals.length)
    .flatMap(({paymentId, reason}) =>
      order.payments
        .filter(payment => payment.id === paymentId)
        .map(payment =>
          createOrderDetails('paymentReversed', order, {
            amount: getTakenAmount(payment),
            subject: payment.method,
            note: reason,
          }),
        ),
    );
  return [...refunds, ...reversals];
}

function createOrderDetails(
  kind: ActivityKind,
  order: Order,
  fields: Partial<ActivityDetails>,
): BranchActivityDetails {
  return createDetails(kind, {
    ...fields,
    branchId: order.branchId,
    orderId: order.id,
    orderNumber: order.orderNumber,
  });
}
