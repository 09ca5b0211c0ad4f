import type {CustomerFields} from '../types/mutation';
import {
  validateAddress,
  validateName,
  validateNote,
  validatePhoneNumber,
} from '../validation/fields';
import {mergeChanges, type MutationHandler} from './handler';
import {requireCustomer} from './lookups';
import {assertValidIfPresent} from './rejection';

function assertValidCustomerFields(fields: Partial<CustomerFields>): void {
  assertValidIfPresent('name', fields.name, validateName);
  assertValidIfPresent('phone', fields.phone, validatePhoneNumber);
  assertValidIfPresent('address', fields.address, validateAddress);
  assertValidIfPresent('note', fields.note, validateNote);
}

export const createCustomer: MutationHandler<'customer.create'> = (
  {id, occurredAt, payload},
  context,
) => {
  if (context.getCustomer(id)) {
    return {};
  }
  assertValidCustomerFields(payload);
  const customer = {
    id,
    version: 0,
    name: payload.name,
    phone: payload.phone,
    address: payload.address,
    note: payload.note,
    archived: false,
    hasOrders: false,
    deleted: false,
    updatedAt: occurredAt,
  };
  return {customers: [customer]};
};

export const updateCustomer: MutationHandler<'customer.update'> = (
  {occurredAt, payload},
  context,
) => {
  assertValidCustomerFields(payload.changes);
  const {name, phone, address, note, archived} = payload.changes;
  const customer = mergeChanges(requireCustomer(context, payload.customerId), {
    name,
    phone,
    address,
    note,
    archived,
  });
  return customer ? {customers: [{...customer, updatedAt: occurredAt}]} : {};
};
