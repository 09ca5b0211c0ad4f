import {
  calculateTender,
  parseRupiah,
  validateAmount,
  type PaymentMethod,
} from '@kilau/domain';
import {useState} from 'react';
import {useFormat} from '../../context/FormatContext';

interface TenderOptions {
  balance: number;
  method: PaymentMethod;
  /** Accepts an amount of 0, which records no payment. */
  allowZero?: boolean;
}

/** The amount that the customer hands over. It starts as the exact balance. */
export function useTender({balance, method, allowZero = false}: TenderOptions) {
  const format = useFormat();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? format.number(balance);
  const tenderedAmount = parseRupiah(text);
  // Only cash can be overpaid, because only cash gives change.
  const error = validateAmount(
    tenderedAmount,
    allowZero ? 0 : 1,
    method === 'cash' ? undefined : balance,
  );

  return {
    balance,
    method,
    text,
    tenderedAmount,
    error,
    /** The amount to record and the change, or `null` while the text is invalid. */
    result:
      tenderedAmount === null || error
        ? null
        : calculateTender(balance, tenderedAmount),
    /** `null` returns to the exact balance. */
    setText: setTypedText,
  };
}

export type Tender = ReturnType<typeof useTender>;
