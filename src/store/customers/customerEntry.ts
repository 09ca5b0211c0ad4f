import {compareText, type Customer, normalizeSearchText} from '@kilau/domain';

import {type Collection, updateCollection} from '../records/collection';

/** A customer with the form of its name that sorting and each keystroke compare. */
export interface CustomerEntry {
  customer: Customer;
  normalizedName: string;
}

/** Compares names in place, since a call to another module doubles the sort's cost. */
function compareEntries(first: CustomerEntry, second: CustomerEntry) {
  if (first.normalizedName !== second.normalizedName) {
    return first.normalizedName < second.normalizedName ? -1 : 1;
  }
  return compareText(first.customer.id, second.customer.id);
}

export function updateCustomers(
  collection: Collection<CustomerEntry>,
  updates: ReadonlyMap<string, Customer | undefined>,
): Collection<CustomerEntry> {
  const entries = new Map<string, CustomerEntry | undefined>();
  updates.forEach((customer, id) =>
    entries.set(
      id,
      customer && {
        customer,
        normalizedName: normalizeSearchText(customer.name),
      },
    ),
  );
  return updateCollection(collection, entries, compareEntries);
}
