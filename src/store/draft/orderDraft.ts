import type {DiscountType, OrderLine} from '@kilau/domain';

export const CASHIER_STEPS = [
  'customer',
  'services',
  'review',
  'payment',
] as const;
export type CashierStep = (typeof CASHIER_STEPS)[number];

/** An order being entered. Typed fields hold their text, valid or not. */
export interface OrderDraft {
  /** Chosen up front, so that saving the draft twice creates one order. */
  orderId: string;
  step: CashierStep;
  customerId: string | null;
  lines: OrderLine[];
  discountType: DiscountType;
  discountText: string;
  dueDate: string;
  dueTime: string;
  /** The due date and time last calculated from the services, to detect an edit. */
  suggestedDue: {dueDate: string; dueTime: string};
  pieceCount: string;
  fragrance: string;
  note: string;
  correctionReason: string;
}

export function createEmptyDraft(orderId: string, today: string): OrderDraft {
  const due = {dueDate: today, dueTime: ''};
  return {
    orderId,
    step: 'customer',
    customerId: null,
    lines: [],
    discountType: 'amount',
    discountText: '',
    ...due,
    suggestedDue: due,
    pieceCount: '',
    fragrance: '',
    note: '',
    correctionReason: '',
  };
}
