import {sumBy} from '../money/arithmetic';
import type {Mutation, MutationReferences, OrderInput} from '../types/mutation';

function getOrderInputReferences(input: OrderInput) {
  return {
    customerIds: [input.customerId],
    serviceIds: input.lines.map(line => line.serviceId),
  };
}

function getPresentReferences(mutation: Mutation): Partial<MutationReferences> {
  switch (mutation.type) {
    case 'customer.update':
      return {customerIds: [mutation.payload.customerId]};
    case 'order.create':
      return getOrderInputReferences(mutation.payload);
    case 'order.correct':
      return {
        ...getOrderInputReferences(mutation.payload.replacement),
        orderIds: [mutation.payload.orderId],
      };
    case 'order.update':
    case 'order.void':
    case 'status.change':
    case 'message.open':
    case 'payment.create':
    case 'payment.reverse':
    case 'refund.create':
      return {orderIds: [mutation.payload.orderId]};
    case 'payment.split':
      return {
        orderIds: mutation.payload.allocations.map(({orderId}) => orderId),
      };
    case 'expense.void':
      return {expenseIds: [mutation.payload.expenseId]};
    case 'customer.create':
    case 'expense.create':
    case 'drawer.open':
    case 'drawer.cashIn':
    case 'drawer.cashOut':
    case 'drawer.close':
      return {};
  }
}

/** Excludes the record that the mutation itself creates, whose id is its own. */
export function getMutationReferences(mutation: Mutation): MutationReferences {
  return {
    serviceIds: [],
    customerIds: [],
    orderIds: [],
    expenseIds: [],
    ...getPresentReferences(mutation),
  };
}

/** The money that changed hands in a mutation, in either direction. */
export function getMutationAmount(mutation: Mutation): number {
  switch (mutation.type) {
    case 'order.create':
      return mutation.payload.payment?.amount ?? 0;
    case 'payment.reverse':
      return mutation.payload.replacement?.amount ?? 0;
    case 'payment.split':
      return sumBy(mutation.payload.allocations, ({amount}) => amount);
    case 'payment.create':
    case 'refund.create':
    case 'expense.create':
    case 'drawer.cashIn':
    case 'drawer.cashOut':
      return mutation.payload.amount;
    default:
      return 0;
  }
}
