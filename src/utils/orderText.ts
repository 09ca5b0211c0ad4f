import type {Discount, OrderLine} from '@kilau/domain';
import {i18n} from '../i18n';
import type {Formatter} from './formatter';

/** `3.5 kg × Rp8,000` or `2 × Rp25,000` */
export function formatLinePrice(line: OrderLine, format: Formatter): string {
  const quantity =
    line.unit === 'item'
      ? format.number(line.quantity)
      : format.quantity(line.quantity, line.unit);
  return `${quantity} × ${format.rupiah(line.unitPrice)}`;
}

/** Explains a billed quantity that is not simply what the cashier entered. */
export function formatLineMeasurement(
  line: OrderLine,
  format: Formatter,
): string | null {
  const t = i18n.getFixedT(format.language);
  if (line.dimensions) {
    return t('cashier.line.dimensions', {
      length: format.number(line.dimensions.length),
      width: format.number(line.dimensions.width),
    });
  }
  if (line.measuredQuantity !== undefined) {
    return t('cashier.line.minimumApplied', {
      measured: format.quantity(line.measuredQuantity, line.unit),
      billed: format.quantity(line.quantity, line.unit),
    });
  }
  return null;
}

/** `Discount` or `Discount 10%` */
export function formatDiscountLabel(
  discount: Discount,
  format: Formatter,
): string {
  const label = i18n.getFixedT(format.language)('common.discount');
  return discount.type === 'percent'
    ? `${label} ${format.number(discount.value)}%`
    : label;
}
