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
  /** Accepts an amount of 0, which records no payment. */
  allowZero?: boolean;
}

/**
 * What the customer hands over. It starts as the exact balance in cash, and
 * does not follow a later `balance`: the cashier may already hold the money.
 */
export function useTender({balance, allowZero = false}: TenderOptions) {
  const format = useFormat();
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [text, setText] = useState(() => format.number(balance));
  const tenderedAmount = parseRupiah(text);
  // Only cash can be overpaid, because only cash gives change.
  const error = validateAmount(
    tenderedAmount,
    allowZero ? 0 : 1,
    method === 'cash' ? undefined : balance,
  );
  const setAmount = (amount: number) => setText(format.number(amount));

  function selectMethod(selectedMethod: PaymentMethod) {
    setMethod(selectedMethod);
    // Banknotes chosen for cash make no sense for another method.
    if (selectedMethod !== 'cash' && (tenderedAmount ?? 0) > balance) {
      setAmount(balance);
    }
  }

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
    setText,
    setAmount,
    selectMethod,
  };
}

export type Tender = ReturnType<typeof useTender>;
