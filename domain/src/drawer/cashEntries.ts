import {sumBy} from '../money/arithmetic';
import {findReversal, getTakenAmount} from '../orders/payments';
import {compareText} from '../text/compare';
import type {CashEntry, DrawerEvent, Expense} from '../types/cash';
import {CASH_ENTRY_KINDS} from '../types/enums';
import type {Order} from '../types/order';

export interface DatedCashEntry extends CashEntry {
  /**
   * Decides the entry's shift. Undoing a mistake moves no cash, so a reversal or
   * an expense void has the time of the entry that it cancels.
   */
  occurredAt: string;
  memberId: string;
  /** The order, expense or drawer event that the entry belongs to. */
  recordId: string;
}

function getOrderEntries(order: Order): DatedCashEntry[] {
  const recordId = order.id;
  const entries: DatedCashEntry[] = [];
  for (const payment of order.payments.filter(
    ({method}) => method === 'cash',
  )) {
    const amount = getTakenAmount(payment);
    const occurredAt = payment.paidAt;
    // Carried cash entered the drawer once, as the corrected order's payment.
    if (payment.carriedFromPaymentId === null) {
      entries.push({
        id: payment.id,
        kind: 'payment',
        amount,
        occurredAt,
        memberId: payment.receivedBy,
        recordId,
      });
    }
    const reversal = findReversal(order, payment.id);
    if (reversal) {
      entries.push({
        id: reversal.id,
        kind: 'reversal',
        amount: -amount,
        occurredAt,
        memberId: reversal.reversedBy,
        recordId,
      });
    }
  }
  for (const refund of order.refunds.filter(({method}) => method === 'cash')) {
    entries.push({
      id: refund.id,
      kind: 'refund',
      amount: -refund.amount,
      occurredAt: refund.refundedAt,
      memberId: refund.refundedBy,
      recordId,
    });
  }
  return entries;
}

function getExpenseEntries({
  id,
  amount,
  method,
  createdAt,
  createdBy,
  voided,
}: Expense): DatedCashEntry[] {
  if (method !== 'cash') {
    return [];
  }
  const entry: DatedCashEntry = {
    id,
    kind: 'expense',
    amount: -amount,
    occurredAt: createdAt,
    memberId: createdBy,
    recordId: id,
  };
  return voided
    ? [
        entry,
        {
          ...entry,
          id: voided.id,
          kind: 'expenseVoid',
          amount,
          memberId: voided.voidedBy,
        },
      ]
    : [entry];
}

function getDrawerEventEntries({
  id,
  kind,
  amount,
  createdAt,
  createdBy,
}: DrawerEvent): DatedCashEntry[] {
  if (kind !== 'cashIn' && kind !== 'cashOut') {
    return [];
  }
  const signedAmount = kind === 'cashIn' ? amount : -amount;
  return [
    {
      id,
      kind,
      amount: signedAmount,
      occurredAt: createdAt,
      memberId: createdBy,
      recordId: id,
    },
  ];
}

/** Every cash movement in one branch's records, earliest first. */
export function getCashEntries(records: {
  orders: readonly Order[];
  expenses: readonly Expense[];
  drawerEvents: readonly DrawerEvent[];
}): DatedCashEntry[] {
  return [
    ...records.orders.flatMap(getOrderEntries),
    ...records.expenses.flatMap(getExpenseEntries),
    ...records.drawerEvents.flatMap(getDrawerEventEntries),
  ].sort((a, b) => compareText(a.occurredAt, b.occurredAt));
}

/** The sum of each kind that occurs in `entries`. */
export function sumEntriesByKind(
  entries: readonly CashEntry[],
): Pick<CashEntry, 'kind' | 'amount'>[] {
  return CASH_ENTRY_KINDS.flatMap(kind => {
    const entriesOfKind = entries.filter(entry => entry.kind === kind);
    return entriesOfKind.length === 0
      ? []
      : [{kind, amount: sumBy(entriesOfKind, entry => entry.amount)}];
  });
}
