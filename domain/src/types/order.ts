import type {VersionedRecord} from './business';
import type {
  DiscountType,
  OrderStatus,
  PaymentMethod,
  PaymentState,
  RoundingMode,
  TemplateStatus,
  Unit,
} from './enums';

// Amounts are integer rupiah. Fields ending in `At` are ISO 8601 UTC timestamps
// with milliseconds, in `Date` are YYYY-MM-DD, and in `By` are member ids.

export interface Discount {
  type: DiscountType;
  value: number;
}

export interface Rounding {
  mode: RoundingMode;
  multiple: number;
}

/** In metres. */
export interface Dimensions {
  length: number;
  width: number;
}

export interface OrderLine {
  id: string;
  serviceId: string;
  serviceName: string;
  unit: Unit;
  /** The billed quantity. */
  quantity: number;
  unitPrice: number;
  lineTotal: number;
  /** Present when the weight was below the service's minimum. */
  measuredQuantity?: number;
  /** Present on an `m2` line. */
  dimensions?: Dimensions;
  /** Present when the cashier changed `unitPrice`. */
  listPrice?: number;
}

export interface OrderTotals {
  subtotal: number;
  discountAmount: number;
  roundingAdjustment: number;
  total: number;
}

export interface Payment {
  id: string;
  /** The part that counts towards the order's total, and as revenue. */
  amount: number;
  /** The part that was taken beyond the balance. */
  excessAmount: number;
  method: PaymentMethod;
  receivedBy: string;
  paidAt: string;
  businessDate: string;
  /** The payment of a corrected order that this one carries over. */
  carriedFromPaymentId: string | null;
}

/** Cancels a payment that was entered by mistake. The payment stays listed. */
export interface PaymentReversal {
  id: string;
  paymentId: string;
  reason: string;
  reversedBy: string;
  reversedAt: string;
}

export interface Refund {
  id: string;
  amount: number;
  method: PaymentMethod;
  refundedBy: string;
  refundedAt: string;
  businessDate: string;
}

export interface StatusEvent {
  id: string;
  /** `null` on the event that records the order's creation. */
  fromStatus: OrderStatus | null;
  toStatus: OrderStatus;
  changedBy: string;
  changedAt: string;
}

/** The last time that a message was opened from the template for `status`. */
export interface OpenedMessage {
  status: TemplateStatus;
  openedAt: string;
}

/** The fields that can be edited after the order is saved. */
export interface OrderDetails {
  note: string;
  dueDate: string;
  /** Set when the order has a due time, as an express order does. */
  dueAt: string | null;
  pieceCount: number | null;
  fragrance: string | null;
  rackLocation: string | null;
}

export interface Order extends VersionedRecord, OrderTotals, OrderDetails {
  orderNumber: string;
  branchId: string;
  customerId: string;
  lines: OrderLine[];
  discount: Discount;
  rounding: Rounding;
  trackingToken: string;
  businessDate: string;
  createdBy: string;
  createdAt: string;
  updatedAt: string;
  status: OrderStatus;
  paidAmount: number;
  paymentState: PaymentState;
  /** Append-only, in the sequence that the server applied them. */
  payments: Payment[];
  reversals: PaymentReversal[];
  refunds: Refund[];
  statusEvents: StatusEvent[];
  openedMessages: OpenedMessage[];
  /** The name of the person who collected the order, as typed. */
  collectorName: string | null;
  voidReason: string | null;
  replacesOrderId: string | null;
  replacedByOrderId: string | null;
  /** The money that moved to the order `replacedByOrderId`. */
  carriedAmount: number;
}
