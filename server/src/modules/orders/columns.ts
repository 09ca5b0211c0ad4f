import type {Order} from '@kilau/domain';
import type {OrderListName} from '../../database/bookTables';

export const MUTABLE_ORDER_COLUMNS = [
  'version',
  'updatedAt',
  'status',
  'paidAmount',
  'paymentState',
  'carriedAmount',
  'note',
  'dueDate',
  'dueAt',
  'pieceCount',
  'fragrance',
  'rackLocation',
  'collectorName',
  'openedMessages',
  'voidReason',
  'replacedByOrderId',
] as const;

/** The columns that are fields of an `Order`. */
export const ORDER_COLUMNS = [
  'id',
  'orderNumber',
  'branchId',
  'customerId',
  'trackingToken',
  'subtotal',
  'discountAmount',
  'roundingAdjustment',
  'total',
  'businessDate',
  'createdBy',
  'createdAt',
  'replacesOrderId',
  ...MUTABLE_ORDER_COLUMNS,
] as const;

export const ORDER_LISTS: {
  [Name in OrderListName]: {
    table: string;
    columns: (keyof Order[Name][number] & string)[];
  };
} = {
  lines: {
    table: 'order_lines',
    columns: [
      'id',
      'serviceId',
      'serviceName',
      'unit',
      'quantity',
      'unitPrice',
      'lineTotal',
      'measuredQuantity',
      'dimensions',
      'listPrice',
    ],
  },
  payments: {
    table: 'payments',
    columns: [
      'id',
      'amount',
      'excessAmount',
      'method',
      'receivedBy',
      'paidAt',
      'businessDate',
      'carriedFromPaymentId',
    ],
  },
  reversals: {
    table: 'payment_reversals',
    columns: ['id', 'paymentId', 'reason', 'reversedBy', 'reversedAt'],
  },
  refunds: {
    table: 'refunds',
    columns: [
      'id',
      'amount',
      'method',
      'refundedBy',
      'refundedAt',
      'businessDate',
    ],
  },
  statusEvents: {
    table: 'status_events',
    columns: ['id', 'fromStatus', 'toStatus', 'changedBy', 'changedAt'],
  },
};
