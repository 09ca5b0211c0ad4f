import {calculateArea} from '../catalog/pricing';
import {LIMITS} from '../limits';
import {calculateLineTotal, calculateOrderTotals} from '../money/totals';
import type {OrderInput} from '../types/mutation';
import type {OrderDetails, OrderLine} from '../types/order';
import {
  validateAmount,
  validateDate,
  validateDimension,
  validateDiscount,
  validateInteger,
  validateLabel,
  validateName,
  validateNote,
  validatePieceCount,
  validateQuantity,
  validateRoundingMultiple,
  validateUnitPrice,
} from '../validation/fields';
import {
  assertCalculated,
  assertUnique,
  assertValid,
  assertValidIfPresent,
  MutationRejection,
} from './rejection';

function assertValidLine(line: OrderLine): void {
  assertValid('serviceName', validateName(line.serviceName));
  assertValid('quantity', validateQuantity(line.quantity, line.unit));
  assertValid('unitPrice', validateUnitPrice(line.unitPrice));
  assertValidIfPresent('listPrice', line.listPrice, validateUnitPrice);
  assertValidIfPresent('measuredQuantity', line.measuredQuantity, quantity =>
    validateQuantity(quantity, line.unit),
  );
  if (line.dimensions) {
    assertValid('dimensions.length', validateDimension(line.dimensions.length));
    assertValid('dimensions.width', validateDimension(line.dimensions.width));
    assertCalculated(
      'quantity',
      line.measuredQuantity ?? line.quantity,
      calculateArea(line.dimensions),
    );
  }
  assertCalculated('lineTotal', line.lineTotal, calculateLineTotal(line));
}

export function assertValidOrderDetails(details: Partial<OrderDetails>): void {
  assertValidIfPresent('note', details.note, validateNote);
  assertValidIfPresent('dueDate', details.dueDate, validateDate);
  assertValidIfPresent('dueAt', details.dueAt, dueAt =>
    validateDate(dueAt.slice(0, 10)),
  );
  assertValidIfPresent('pieceCount', details.pieceCount, validatePieceCount);
  assertValidIfPresent('fragrance', details.fragrance, validateLabel);
  assertValidIfPresent('rackLocation', details.rackLocation, validateLabel);
}

/** Checks the arithmetic against the order's own prices and rounding rule. */
export function assertValidOrderInput(input: OrderInput): void {
  assertValid('orderNumber', validateName(input.orderNumber));
  if (!/^[0-9a-f]{32}$/.test(input.trackingToken)) {
    throw new MutationRejection(
      'invalid_mutation',
      'trackingToken: expected 32 lowercase hex digits',
    );
  }
  assertValidOrderDetails(input);
  assertValid(
    'lines.length',
    validateInteger(input.lines.length, 1, LIMITS.orderLineCount),
  );
  assertUnique(
    'lines',
    input.lines.map(line => line.id),
  );
  input.lines.forEach(assertValidLine);
  assertValid(
    'discount.value',
    validateDiscount(input.discount.type, input.discount.value),
  );
  // The multiple has no effect while rounding is off.
  assertValid(
    'rounding.multiple',
    input.rounding.mode === 'off'
      ? validateAmount(input.rounding.multiple)
      : validateRoundingMultiple(input.rounding.multiple),
  );

  const totals = calculateOrderTotals(input);
  assertValid(
    'subtotal',
    validateAmount(totals.subtotal, 0, LIMITS.orderTotal),
  );
  assertValid('total', validateAmount(totals.total, 0, LIMITS.orderTotal));
  assertCalculated('subtotal', input.subtotal, totals.subtotal);
  assertCalculated(
    'discountAmount',
    input.discountAmount,
    totals.discountAmount,
  );
  assertCalculated(
    'roundingAdjustment',
    input.roundingAdjustment,
    totals.roundingAdjustment,
  );
  assertCalculated('total', input.total, totals.total);
}
