import {compareText, type Customer, normalizeSearchText} from '@kilau/domain';

import {type Collection, updateCollection} from '../records/collection';

export interface CustomerEntry {
  customer: Customer;
  /**
   * The normalized name, then the phone number in international and local form,
   * one on each line. A keystroke costs one `includes` for each customer.
   */
  searchText: string;
}

function createEntry(customer: Customer): CustomerEntry {
  const {name, phone} = customer;
  const phoneText = phone === null ? '' : `${phone}\n0${phone.slice(2)}`;
  return {customer, searchText: `${normalizeSearchText(name)}\n${phoneText}`};
}

/** What to look for in `searchText`: a phone number loses its separators. */
export function getSearchTerm(typedText: string): string {
  const digits = typedText.replace(/[\s().+-]/g, '');
  return /^\d+$/.test(digits) ? digits : normalizeSearchText(typedText);
}

/** Compares in place, since a call to another module doubles the sort's cost. */
function compareEntries(first: CustomerEntry, second: CustomerEntry) {
  if (first.searchText !== second.searchText) {
    return first.searchText < second.searchText ? -1 : 1;
  }
  return compareText(first.customer.id, second.customer.id);
}

export function updateCustomers(
  collection: Collection<CustomerEntry>,
  updates: ReadonlyMap<string, Customer | undefined>,
): Collection<CustomerEntry> {
  const entries = new Map<string, CustomerEntry | undefined>();
  updates.forEach((customer, id) =>
    entries.set(id, customer && createEntry(customer)),
  );
  return updateCollection(collection, entries, compareEntries);
}
