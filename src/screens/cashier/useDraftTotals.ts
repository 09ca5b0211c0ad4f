import {
  calculateOrderTotals,
  LIMITS,
  parseQuantity,
  parseRupiah,
  validateDiscount,
  type DiscountType,
} from '@kilau/domain';
import {useWatch} from 'react-hook-form';
import {selectBusiness} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {useCashier} from './CashierContext';

/** An empty field is no discount; unreadable text is `null`. */
export function parseDiscountValue(
  type: DiscountType,
  text: string,
): number | null {
  if (text.trim() === '') {
    return 0;
  }
  return type === 'percent'
    ? parseQuantity(text.replace('%', ''))
    : parseRupiah(text);
}

/** Prices the draft. An invalid discount counts as none while its field shows the error. */
export function useDraftTotals() {
  const {form, correctedOrder} = useCashier();
  const business = useAppSelector(selectBusiness);
  const [lines, type, discountText] = useWatch({
    control: form.control,
    name: ['lines', 'discountType', 'discountText'],
  });

  const value = parseDiscountValue(type, discountText);
  const discount = {
    type,
    value: value === null || validateDiscount(type, value) ? 0 : value,
  };
  const rounding = correctedOrder?.rounding ?? {
    mode: business.roundingMode,
    multiple: business.roundingMultiple,
  };
  const totals = calculateOrderTotals({lines, discount, rounding});
  return {
    pricedOrder: {lines, discount, rounding, ...totals},
    isOverLimit: Math.max(totals.subtotal, totals.total) > LIMITS.orderTotal,
  };
}
