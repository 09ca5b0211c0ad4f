import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, BottomSheet, Button, DiscardSheet} from '../../../components';
import {CustomerFields} from '../../customers/CustomerFields';
import {
  getValuesFromSearch,
  useCustomerForm,
} from '../../customers/useCustomerForm';
import {useCashier} from '../CashierContext';

export function AddCustomerSheet() {
  const {t} = useTranslation();
  const {sheet, setSheet, selectCustomer} = useCashier();
  const {form, handleSave, saveError, startNewCustomer} = useCustomerForm({
    onSaved: selectCustomer,
  });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {isDirty} = form.formState;
  const searchText = sheet?.kind === 'addCustomer' ? sheet.searchText : null;

  useEffect(() => {
    if (searchText !== null) {
      startNewCustomer(getValuesFromSearch(searchText));
    }
  }, [searchText, startNewCustomer]);

  function handleDiscard() {
    setIsConfirmingDiscard(false);
    setSheet(null);
  }

  return (
    <>
      <BottomSheet
        visible={searchText !== null}
        title={t('customers.add')}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : handleDiscard}
        footer={
          <>
            {saveError && <Banner tone="danger" message={saveError} />}
            <Button
              title={t('cashier.customer.saveAndContinue')}
              trailingIcon="arrow-right"
              onPress={handleSave}
            />
          </>
        }>
        <CustomerFields
          control={form.control}
          onSelectDuplicate={selectCustomer}
        />
      </BottomSheet>
      <DiscardSheet
        visible={isConfirmingDiscard}
        onDiscard={handleDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
