import {
  formatPhoneNumber,
  normalizePhoneNumber,
  type Customer,
  type CustomerFields,
} from '@kilau/domain';
import {useCallback, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {createId, saveMutation} from '../../store/outbox/thunks';

export type CustomerValues = Record<keyof CustomerFields, string>;

const EMPTY_VALUES: CustomerValues = {
  name: '',
  phone: '',
  address: '',
  note: '',
};

/** Starts a new customer from what was searched for: a phone number or a name. */
export function getValuesFromSearch(searchText: string): CustomerValues {
  return {
    ...EMPTY_VALUES,
    [/^\+?[\d\s-]+$/.test(searchText) ? 'phone' : 'name']: searchText,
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

/** Only the edited fields, so that another phone's edit of the others survives. */
function getChangedFields(
  original: Customer,
  fields: CustomerFields,
): Partial<CustomerFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== original[name as keyof CustomerFields],
    ),
  );
}

interface CustomerFormOptions {
  /** The customer to edit. Without one, the form creates a customer. */
  customer?: Customer;
  onSaved: (customerId: string) => void;
}

export function useCustomerForm({customer, onSaved}: CustomerFormOptions) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [original] = useState(customer);
  const [saveError, setSaveError] = useState<string>();
  // A second tap on Save repeats this id, and so creates no second customer.
  const mutationId = useRef<string>(undefined);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: original ? toValues(original) : EMPTY_VALUES,
  });

  const handleSave = form.handleSubmit(values => {
    const id = (mutationId.current ??= dispatch(createId()));
    const fields = toFields(values);
    const result = original
      ? dispatch(
          saveMutation({
            id,
            type: 'customer.update',
            payload: {
              customerId: original.id,
              changes: getChangedFields(original, fields),
            },
          }),
        )
      : dispatch(saveMutation({id, type: 'customer.create', payload: fields}));
    if (result.saved) {
      onSaved(original?.id ?? id);
    } else {
      setSaveError(getErrorMessage(result.errorCode));
    }
  });

  const startNewCustomer = useCallback(
    (values: CustomerValues) => {
      mutationId.current = undefined;
      setSaveError(undefined);
      form.reset(values);
    },
    [form],
  );

  return {form, handleSave, saveError, startNewCustomer};
}
