import {
  normalizePhoneNumber,
  validateAddress,
  validateName,
  validateNote,
  type Customer,
} from '@kilau/domain';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldFrame, ListGroup, TextField} from '../../components';
import {
  selectCustomerByName,
  selectCustomerByPhone,
} from '../../store/customers/selectors';
import {useAppSelector} from '../../store/hooks';
import {validateOptionalPhone} from '../../utils/validateOptionalPhone';
import {CustomerRow} from './CustomerRow';
import type {CustomerValues} from './useCustomerForm';

interface CustomerFieldsProps {
  control: Control<CustomerValues>;
  /** The form's own customer, who is no duplicate once saved. */
  customerId: string;
  onSelectDuplicate: (customer: Customer) => void;
}

/** Offers the existing customer who has the typed name or phone number. */
function DuplicateOffer({
  control,
  customerId,
  onSelectDuplicate,
  field,
}: CustomerFieldsProps & {field: 'name' | 'phone'}) {
  const {t} = useTranslation();
  const text = useWatch({control, name: field});
  const duplicate = useAppSelector(state =>
    field === 'name'
      ? selectCustomerByName(state, text)
      : selectCustomerByPhone(state, normalizePhoneNumber(text)),
  );
  if (!duplicate || duplicate.id === customerId) {
    return null;
  }
  return (
    <FieldFrame
      label={t(`customers.duplicate.${field}`)}
      hint={
        duplicate.archived ? t('customers.detail.archivedNotice') : undefined
      }>
      <ListGroup>
        <CustomerRow
          customer={duplicate}
          onPress={() => onSelectDuplicate(duplicate)}
        />
      </ListGroup>
    </FieldFrame>
  );
}

// Autofill is off: it would offer the cashier's own details, not the customer's.
export function CustomerFields(props: CustomerFieldsProps) {
  const {t} = useTranslation();
  const fieldProps = {
    control: props.control,
    autoComplete: 'off',
    autoCorrect: false,
  } as const;
  return (
    <>
      <TextField
        {...fieldProps}
        name="name"
        label={t('customers.name')}
        autoCapitalize="words"
        validate={validateName}
      />
      <DuplicateOffer {...props} field="name" />
      <TextField
        {...fieldProps}
        name="phone"
        label={t('customers.phone')}
        hint={t('customers.phoneHint')}
        placeholder={t('common.optional')}
        inputMode="tel"
        validate={validateOptionalPhone}
      />
      <DuplicateOffer {...props} field="phone" />
      <TextField
        {...fieldProps}
        name="address"
        label={t('customers.address')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        validate={validateAddress}
      />
      <TextField
        {...fieldProps}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
        validate={validateNote}
      />
    </>
  );
}
