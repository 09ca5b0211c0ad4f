import {compareText, type Customer, normalizeSearchText} from '@kilau/domain';

import {type Collection, updateCollection} from '../records/collection';

/** A customer with the form of its name that sorting and each keystroke compare. */
export interface CustomerEntry {
  customer: Customer;
  normalizedName: string;
}

function compareEntries(first: CustomerEntry, second: CustomerEntry) {
  return (
    compareText(first.normalizedName, second.normalizedName) ||
    compareText(first.customer.id, second.customer.id)
  );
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
