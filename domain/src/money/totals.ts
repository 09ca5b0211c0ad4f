import type {PaymentState} from '../types/enums';
import type {Discount, OrderTotals, Rounding} from '../types/order';
import {divideHalfUp, sumBy, toHundredths} from './arithmetic';

export interface PricedQuantity {
  quantity: number;
  unitPrice: number;
}

export function calculateLineTotal({
  quantity,
  unitPrice,
}: PricedQuantity): number {
  return divideHalfUp(toHundredths(quantity) * unitPrice, 100);
}

function calculateDiscountAmount(subtotal: number, discount: Discount): number {
  const amount =
    discount.type === 'percent'
      ? divideHalfUp(subtotal * toHundredths(discount.value), 100 * 100)
      : discount.value;
  return Math.min(amount, subtotal);
}

export function applyRounding(
  amount: number,
  {mode, multiple}: Rounding,
): number {
  switch (mode) {
    case 'off':
      return amount;
    case 'up':
      return Math.ceil(amount / multiple) * multiple;
    case 'down':
      return Math.floor(amount / multiple) * multiple;
  }
}

export function calculateOrderTotals(order: {
  lines: readonly PricedQuantity[];
  discount: Discount;
  rounding: Rounding;
}): OrderTotals {
  const subtotal = sumBy(order.lines, calculateLineTotal);
  const discountAmount = calculateDiscountAmount(subtotal, order.discount);
  const baseAmount = subtotal - discountAmount;
  const total = applyRounding(baseAmount, order.rounding);
  return {
    subtotal,
    discountAmount,
    roundingAdjustment: total - baseAmount,
    total,
  };
}

export function getPaymentState(order: {
  total: number;
  paidAmount: number;
}): PaymentState {
  if (order.paidAmount >= order.total) {
    return 'paid';
  }
  return order.paidAmount === 0 ? 'unpaid' : 'partial';
}
