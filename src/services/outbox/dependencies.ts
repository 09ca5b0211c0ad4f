import {getMutationReferences, type Mutation} from '@kilau/domain';

import type {OutboxEntry} from './Outbox';

/** The mutation's own id, and those of the payments that it contains. */
export function getCreatedIds(mutation: Mutation): string[] {
  switch (mutation.type) {
    case 'order.create': {
      const {payment} = mutation.payload;
      return payment ? [mutation.id, payment.id] : [mutation.id];
    }
    case 'payment.reverse': {
      const {replacement} = mutation.payload;
      return replacement ? [mutation.id, replacement.id] : [mutation.id];
    }
    case 'payment.split':
      return [mutation.id, ...mutation.payload.allocations.map(({id}) => id)];
    default:
      return [mutation.id];
  }
}

/** The records that must exist on the server before `mutation` applies. */
export function getReferencedIds(mutation: Mutation): string[] {
  const {customerIds, orderIds, expenseIds} = getMutationReferences(mutation);
  const ids = customerIds.concat(orderIds, expenseIds);
  if (mutation.type === 'payment.reverse') {
    ids.push(mutation.payload.paymentId);
  }
  if (mutation.type === 'drawer.close') {
    ids.push(mutation.payload.closing.openingId);
  }
  return ids.filter(id => id !== mutation.id);
}

export function getUnsyncedIds(entries: readonly OutboxEntry[]): Set<string> {
  return new Set(entries.flatMap(entry => getCreatedIds(entry.mutation)));
}

export function referencesAny(mutation: Mutation, ids: ReadonlySet<string>) {
  return getReferencedIds(mutation).some(id => ids.has(id));
}

/** `root`, then each entry that depends on it, directly or through another. */
export function getEntryWithDependants(
  entries: readonly OutboxEntry[],
  root: OutboxEntry,
): OutboxEntry[] {
  const result = [root];
  const createdIds = getUnsyncedIds(result);
  for (const entry of entries) {
    if (entry !== root && referencesAny(entry.mutation, createdIds)) {
      result.push(entry);
      getCreatedIds(entry.mutation).forEach(id => createdIds.add(id));
    }
  }
  return result;
}

/** The records that show as unsynced while `mutation` is. */
export function getAffectedIds(mutation: Mutation): string[] {
  const {customerIds, orderIds, expenseIds} = getMutationReferences(mutation);
  return getCreatedIds(mutation).concat(
    orderIds,
    expenseIds,
    mutation.type === 'customer.update' ? customerIds : [],
  );
}
