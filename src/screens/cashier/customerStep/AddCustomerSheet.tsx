import type {Customer} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  FormError,
  useSheetDiscardGuard,
  type SheetProps,
} from '../../../components';
import {CustomerFields} from '../../customers/CustomerFields';
import {useCustomerForm} from '../../customers/useCustomerForm';
import {useSetArchived} from '../../customers/useSetArchived';

interface AddCustomerSheetProps extends SheetProps {
  searchText: string;
  /** Receives the new customer, or the existing one who was offered instead. */
  onSelect: (customerId: string) => void;
}

export function AddCustomerSheet({
  searchText,
  onSelect,
  visible,
  onClose,
}: AddCustomerSheetProps) {
  const {t} = useTranslation();
  const setArchived = useSetArchived();
  const {customerId, control, isDirty, handleSave} = useCustomerForm({
    searchText,
    onSaved: handleSelect,
  });
  const {requestClose, discardSheet} = useSheetDiscardGuard(isDirty, onClose);

  function handleSelect(selectedId: string) {
    onClose();
    onSelect(selectedId);
  }

  // An archived customer would be missing from the search at their next visit.
  function handleSelectDuplicate({id, archived}: Customer) {
    if (archived) {
      setArchived(id, false);
    }
    handleSelect(id);
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t('customers.add')}
        onClose={requestClose}
        footer={
          <>
            <FormError control={control} />
            <Button
              title={t('cashier.customer.saveAndContinue')}
              trailingIcon="arrow-right"
              onPress={handleSave}
            />
          </>
        }>
        <CustomerFields
          control={control}
          customerId={customerId}
          onSelectDuplicate={handleSelectDuplicate}
        />
      </BottomSheet>
      {discardSheet}
    </>
  );
}
