import type {
  Branch,
  Mutation,
  OrderInput,
  OrderStatus,
  PaymentInput,
} from '@kilau/domain';
import assert from 'node:assert/strict';

import {deriveId} from '../../../domain/src/mutations/deriveId';
import {
  getHeldTotal,
  getPaymentsUpTo,
  type LedgerOrder,
  STATUS_RANKS,
  sumAmounts,
  updatePaidAmount,
} from './LedgerOrder';

interface LedgerExpense {
  branchId: string;
  amount: number;
  isCash: boolean;
  isVoided: boolean;
}

/**
 * The books that should result from what the phones reported as saved. It takes
 * only the commit order from the server, and no business rule from `domain/`.
 */
export class Ledger {
  /** Saved on a phone and not yet committed. */
  readonly uncommittedMutations = new Map<string, Mutation>();
  readonly orders = new Map<string, LedgerOrder>();
  readonly expenses = new Map<string, LedgerExpense>();
  readonly customerNames = new Map<string, string>();
  readonly drawerEventIds = new Set<string>();
  /** The net cash that entered each branch, by branch id. */
  readonly cashAmounts = new Map<string, number>();
  private readonly committedIds = new Set<string>();
  private readonly dateFormats: Map<string, Intl.DateTimeFormat>;
  /** The time of the mutation being committed. */
  private time = 0;

  constructor(branches: readonly Branch[]) {
    this.dateFormats = new Map(
      branches.map(({id, timeZone}) => [
        id,
        new Intl.DateTimeFormat('en-CA', {timeZone}),
      ]),
    );
  }

  get committedCount() {
    return this.committedIds.size;
  }

  getDate(branchId: string, time = this.time) {
    return String(this.dateFormats.get(branchId)?.format(time));
  }

  recordSave(mutation: Mutation) {
    const {id} = mutation;
    if (!this.committedIds.has(id) && !this.uncommittedMutations.has(id)) {
      this.uncommittedMutations.set(id, mutation);
    }
  }

  recordCommit(id: string, serverTime: number) {
    const mutation = this.uncommittedMutations.get(id);
    assert(mutation, `Mutation ${id} was committed twice, or never saved`);
    const conflict = this.findConflict(mutation);
    assert.equal(conflict, null, `${mutation.type} ${id} was committed`);
    this.uncommittedMutations.delete(id);
    this.committedIds.add(id);
    this.time = Math.min(Date.parse(mutation.occurredAt), serverTime);
    this.apply(mutation);
  }

  /** Names the conflict with another phone for which `mutation` must fail. */
  findConflict({type, payload}: Mutation): string | null {
    const order = 'orderId' in payload && this.orders.get(payload.orderId);
    if (!order) {
      return null;
    }
    if (type === 'payment.reverse') {
      const payment = order.payments.find(({id}) => id === payload.paymentId);
      if (payment?.isReversed) {
        return payload.replacement && 'reversed';
      }
      return payment && !order.isCorrected ? null : 'corrected';
    }
    if (type === 'order.correct' && order.isCorrected) {
      return 'corrected';
    }
    const isVoiding = type === 'order.void' || type === 'order.correct';
    return isVoiding && order.status === 'delivered' ? 'delivered' : null;
  }

  private apply({id, type, payload}: Mutation) {
    switch (type) {
      case 'customer.create':
        return this.customerNames.set(id, payload.name);
      case 'customer.update':
        return (
          payload.changes.name &&
          this.customerNames.set(payload.customerId, payload.changes.name)
        );
      case 'order.create':
        this.addOrder(id, payload);
        return payload.payment && this.addPayment(id, payload.payment);
      case 'order.update':
        return Object.assign(this.getOrder(payload.orderId), payload.changes);
      case 'order.void':
        return this.moveOrder(this.getOrder(payload.orderId), 'void');
      case 'order.correct':
        return this.correctOrder(payload.orderId, id, payload.replacement);
      case 'status.change':
        return this.moveOrder(this.getOrder(payload.orderId), payload.toStatus);
      case 'message.open':
        return this.getOrder(payload.orderId);
      case 'payment.create':
        return this.addPayment(payload.orderId, {...payload, id});
      case 'payment.split':
        return payload.allocations.forEach(item =>
          this.addPayment(item.orderId, {...item, method: payload.method}),
        );
      case 'payment.reverse':
        return this.reversePayment(payload);
      case 'refund.create':
        return this.addRefund(payload);
      case 'expense.create':
        return this.addExpense(id, payload);
      case 'expense.void':
        return this.voidExpense(payload.expenseId);
      case 'drawer.open':
      case 'drawer.close':
        return this.drawerEventIds.add(id);
      case 'drawer.cashIn':
      case 'drawer.cashOut':
        this.drawerEventIds.add(id);
        return this.addCash(
          payload.branchId,
          type === 'drawer.cashIn' ? payload.amount : -payload.amount,
        );
    }
  }

  private getOrder(id: string) {
    const order = this.orders.get(id);
    assert(order, `Order ${id} was changed before its creation was committed`);
    return order;
  }

  private addCash(branchId: string, amount: number, isCash = true) {
    const previousAmount = this.cashAmounts.get(branchId) ?? 0;
    this.cashAmounts.set(branchId, previousAmount + (isCash ? amount : 0));
  }

  private addOrder(id: string, input: OrderInput) {
    const date = this.getDate(input.branchId);
    this.orders.set(id, {
      ...input,
      id,
      date,
      status: 'received',
      statusDate: date,
      payments: [],
      paidAmount: 0,
      refundedAmount: 0,
      carriedAmount: 0,
      isCorrected: false,
    });
    return this.getOrder(id);
  }

  private moveOrder(order: LedgerOrder, status: OrderStatus) {
    if (STATUS_RANKS[status] > STATUS_RANKS[order.status]) {
      order.status = status;
      order.statusDate = this.getDate(order.branchId);
    }
  }

  private correctOrder(orderId: string, id: string, input: OrderInput) {
    const original = this.getOrder(orderId);
    const replacement = this.addOrder(id, input);
    if (original.status !== 'void') {
      this.moveOrder(replacement, original.status);
    }
    replacement.payments = getPaymentsUpTo(
      original,
      getHeldTotal(original),
    ).map(payment => ({...payment, id: deriveId(payment.id, id)}));
    updatePaidAmount(replacement);
    this.moveOrder(original, 'void');
    original.carriedAmount = sumAmounts(replacement.payments);
    original.isCorrected = true;
  }

  private addPayment(orderId: string, input: PaymentInput, date?: string) {
    const order = this.getOrder(orderId);
    order.payments.push({
      ...input,
      date: date ?? this.getDate(order.branchId),
      isReversed: false,
    });
    updatePaidAmount(order);
    this.addCash(order.branchId, input.amount, input.method === 'cash');
  }

  private reversePayment(input: Mutation<'payment.reverse'>['payload']) {
    const order = this.getOrder(input.orderId);
    const payment = order.payments.find(({id}) => id === input.paymentId);
    if (payment && !payment.isReversed) {
      payment.isReversed = true;
      this.addCash(order.branchId, -payment.amount, payment.method === 'cash');
      if (input.replacement) {
        this.addPayment(order.id, input.replacement, payment.date);
      }
      updatePaidAmount(order);
    }
  }

  private addRefund(input: Mutation<'refund.create'>['payload']) {
    const order = this.getOrder(input.orderId);
    order.refundedAmount += input.amount;
    this.addCash(order.branchId, -input.amount, input.method === 'cash');
  }

  private addExpense(id: string, input: Mutation<'expense.create'>['payload']) {
    const isCash = input.method === 'cash';
    this.expenses.set(id, {...input, isCash, isVoided: false});
    this.addCash(input.branchId, -input.amount, isCash);
  }

  private voidExpense(id: string) {
    const expense = this.expenses.get(id);
    assert(expense, `Expense ${id} was voided before it was committed`);
    if (!expense.isVoided) {
      expense.isVoided = true;
      this.addCash(expense.branchId, expense.amount, expense.isCash);
    }
  }
}
