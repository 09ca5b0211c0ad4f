import type {Mutation} from '@kilau/domain';

function getAmount(
  mutation: Mutation,
  countedIds: ReadonlySet<string>,
): number {
  const getUncountedAmount = (payment: {orderId: string; amount: number}) =>
    countedIds.has(payment.orderId) ? 0 : payment.amount;
  switch (mutation.type) {
    case 'order.create':
      return mutation.payload.total;
    case 'order.correct':
      return getUncountedAmount({
        orderId: mutation.payload.orderId,
        amount: mutation.payload.replacement.total,
      });
    case 'payment.create':
    case 'refund.create':
      return getUncountedAmount(mutation.payload);
    case 'payment.split':
      return mutation.payload.allocations.reduce(
        (sum, allocation) => sum + getUncountedAmount(allocation),
        0,
      );
    default:
      return 'amount' in mutation.payload ? mutation.payload.amount : 0;
  }
}

/**
 * The money that `mutations` record. An order that they create counts once, by
 * its total, however many of them pay, refund or correct it.
 */
export function getCombinedAmount(mutations: readonly Mutation[]): number {
  const ids = new Set(mutations.map(mutation => mutation.id));
  return mutations.reduce((sum, mutation) => sum + getAmount(mutation, ids), 0);
}
