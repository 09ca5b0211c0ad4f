import {
  formatPhoneNumber,
  normalizePhoneNumber,
  type Customer,
  type CustomerFields,
} from '@kilau/domain';
import {useState} from 'react';
import {useMutationForm} from '../../components';
import {getChangedFields} from '../../utils/getChangedFields';

export type CustomerValues = Record<keyof CustomerFields, string>;

/** Starts a new customer from what was searched for: a phone number or a name. */
function getValuesFromSearch(searchText: string): CustomerValues {
  const isPhone = /^\+?[\d\s-]+$/.test(searchText);
  return {
    name: isPhone ? '' : searchText,
    phone: isPhone ? searchText : '',
    address: '',
    note: '',
  };
}

function toValues({name, phone, address, note}: Customer): CustomerValues {
  return {name, phone: phone ? formatPhoneNumber(phone) : '', address, note};
}

function toFields(values: CustomerValues): CustomerFields {
  return {
    name: values.name.trim(),
    phone: normalizePhoneNumber(values.phone),
    address: values.address.trim(),
    note: values.note.trim(),
  };
}

interface CustomerFormOptions {
  /** The customer to edit. Without one, the form creates a customer. */
  customer?: Customer;
  searchText?: string;
  onSaved: (customerId: string) => void;
}

export function useCustomerForm({
  customer,
  searchText = '',
  onSaved,
}: CustomerFormOptions) {
  const [original] = useState(customer);
  const {mutationId, ...mutationForm} = useMutationForm<CustomerValues>({
    defaultValues: original
      ? toValues(original)
      : getValuesFromSearch(searchText),
    toMutation: values =>
      original
        ? {
            type: 'customer.update',
            payload: {
              customerId: original.id,
              changes: getChangedFields(original, toFields(values)),
            },
          }
        : {type: 'customer.create', payload: toFields(values)},
    onSaved: id => onSaved(original?.id ?? id),
  });
  return {...mutationForm, customerId: original?.id ?? mutationId};
}
