import {
  findReversal,
  getRevenuePayments,
  getTakenAmount,
  type Order,
  type Payment,
  type PaymentMethod,
  type Refund,
} from '@kilau/domain';
import type {ReportQuery} from '../../reports/schemas';
import type {ExportContext, Reader} from '../context';
import {findCustomerOrders, generateKeyBatches} from '../repository';
import {createTable, WIDE, type Table} from '../table';
import type {ExportText} from '../text/en';
import {getOrderColumns} from './orderColumns';

interface LedgerEntry {
  type: keyof ExportText['entryTypes'];
  businessDate: string;
  method: PaymentMethod;
  amount: number;
  /** Adds up to what the drawer or the bank account gained. */
  movedAmount: number;
  /** Adds up to the report's revenue. */
  revenue?: number;
  excessAmount?: number;
  recordedAt: string;
  recordedBy: string;
  reason?: string;
}

/** The range's payments, each followed by its reversal, and then its refunds. */
export function createPaymentTable(
  context: ExportContext,
  range: ReportQuery,
): Table {
  const {read, text, getLocalTime, getMemberName} = context;
  const {columns} = text;
  return createTable(generateEntryBatches(read, range), [
    [columns.date, ({entry}) => ({date: entry.businessDate})],
    ...getOrderColumns(context),
    [columns.type, ({entry}) => text.entryTypes[entry.type], WIDE],
    [columns.method, ({entry}) => text.methods[entry.method]],
    [columns.amount, ({entry}) => entry.amount],
    [columns.moneyMoved, ({entry}) => entry.movedAmount],
    [columns.revenue, ({entry}) => entry.revenue ?? 0],
    [columns.excess, ({entry}) => entry.excessAmount || null],
    [
      columns.recordedAt,
      ({entry, order}) => getLocalTime(entry.recordedAt, order.branchId),
    ],
    [columns.recordedBy, ({entry}) => getMemberName(entry.recordedBy)],
    [columns.note, ({entry}) => entry.reason ?? null, WIDE],
  ]);
}

async function* generateEntryBatches(read: Reader, range: ReportQuery) {
  for (const tableName of ['payments', 'refunds'] as const) {
    for await (const keys of generateKeyBatches(read, tableName, range)) {
      const orders = await read(transaction =>
        findCustomerOrders(transaction, keys),
      );
      yield keys.flatMap(({id, parentId}) => {
        const item = orders.get(parentId);
        return item
          ? getEntries(item.order, id).map(entry => ({...item, entry}))
          : [];
      });
    }
  }
}

/** `recordId` is the id of one of the order's payments or refunds. */
function getEntries(order: Order, recordId: string): LedgerEntry[] {
  const payment = order.payments.find(({id}) => id === recordId);
  return payment
    ? getPaymentEntries(order, payment)
    : order.refunds.filter(({id}) => id === recordId).map(getRefundEntry);
}

function getPaymentEntries(order: Order, payment: Payment): LedgerEntry[] {
  const {businessDate, method} = payment;
  const amount = getTakenAmount(payment);
  // Carried money changed hands once, as the corrected order's payment.
  const isCarried = payment.carriedFromPaymentId !== null;
  const entries: LedgerEntry[] = [
    {
      type: isCarried ? 'carried' : 'payment',
      businessDate,
      method,
      amount,
      movedAmount: isCarried ? 0 : amount,
      revenue: getRevenuePayments(order).includes(payment) ? payment.amount : 0,
      excessAmount: payment.excessAmount,
      recordedAt: payment.paidAt,
      recordedBy: payment.receivedBy,
    },
  ];
  const reversal = findReversal(order, payment.id);
  if (reversal) {
    entries.push({
      type: 'reversal',
      businessDate,
      method,
      amount,
      movedAmount: -amount,
      recordedAt: reversal.reversedAt,
      recordedBy: reversal.reversedBy,
      reason: reversal.reason,
    });
  }
  return entries;
}

function getRefundEntry(refund: Refund): LedgerEntry {
  return {
    type: 'refund',
    businessDate: refund.businessDate,
    method: refund.method,
    amount: refund.amount,
    movedAmount: -refund.amount,
    recordedAt: refund.refundedAt,
    recordedBy: refund.refundedBy,
  };
}
