import {type Customer, normalizeSearchText} from '@kilau/domain';
import {createSelector} from '@reduxjs/toolkit';

import {getValue} from '../records/shardedMap';
import type {RootState} from '../types';
import {getSearchTerm} from './customerEntry';

const RECENT_CUSTOMER_COUNT = 20;

const selectEntries = (state: RootState) => state.records.customers.list;

/** Also finds a deleted customer, to whom an old order may refer. */
export const selectCustomerById = (state: RootState, id: string) =>
  getValue(state.records.customers.byId, id)?.customer;

/** By name. An empty `searchText` matches everyone. */
export const selectCustomers = createSelector(
  [
    selectEntries,
    (_state: RootState, searchText: string) => searchText,
    (_state: RootState, _searchText: string, isArchived: boolean = false) =>
      isArchived,
  ],
  (entries, searchText, isArchived) => {
    const term = getSearchTerm(searchText);
    const customers: Customer[] = [];
    for (const entry of entries) {
      if (entry.searchText.includes(term)) {
        const {customer} = entry;
        if (customer.archived === isArchived && !customer.deleted) {
          customers.push(customer);
        }
      }
    }
    return customers;
  },
);

/** The customers of the selected branch's latest orders, latest first. */
export const selectRecentCustomers = createSelector(
  [
    (state: RootState) => state.records.orders.list,
    (state: RootState) => state.records.customers.byId,
  ],
  (orders, entriesById) => {
    const customers = new Set<Customer>();
    for (const {customerId} of orders) {
      const customer = getValue(entriesById, customerId)?.customer;
      if (customer !== undefined && !customer.archived && !customer.deleted) {
        customers.add(customer);
      }
      if (customers.size === RECENT_CUSTOMER_COUNT) {
        break;
      }
    }
    return Array.from(customers);
  },
);

/** What the customer owes at the selected branch. */
export const selectCustomerBalance = (state: RootState, id: string) =>
  getValue(state.records.customerBalances, id) ?? 0;

/** Includes archived customers, so that a form can offer to restore one. */
export const selectCustomerByPhone = createSelector(
  [selectEntries, (_state: RootState, phone: string | null) => phone],
  (entries, phone) =>
    phone === null
      ? undefined
      : entries.find(
          ({customer}) => customer.phone === phone && !customer.deleted,
        )?.customer,
);

export const selectCustomerByName = createSelector(
  [
    selectEntries,
    (_state: RootState, name: string) => `${normalizeSearchText(name)}\n`,
  ],
  (entries, nameLine) =>
    entries.find(
      entry => entry.searchText.startsWith(nameLine) && !entry.customer.deleted,
    )?.customer,
);
