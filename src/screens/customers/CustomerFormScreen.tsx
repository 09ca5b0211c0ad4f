import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {selectCustomerById} from '../../store/customers/selectors';
import {useAppSelector} from '../../store/hooks';
import {CustomerFields} from './CustomerFields';
import {useCustomerForm} from './useCustomerForm';

export function CustomerFormScreen({
  navigation,
  route,
}: ScreenProps<'CustomerForm'>) {
  const {t} = useTranslation();
  const showToast = useToast();
  const customerId = route.params?.customerId;
  const customer = useAppSelector(state =>
    customerId === undefined
      ? undefined
      : selectCustomerById(state, customerId),
  );
  const {form, handleSave, saveError} = useCustomerForm({
    customer,
    onSaved: handleSaved,
  });
  const {discardSheet, allowLeave} = useDiscardGuard(form.formState.isDirty);

  function handleSaved() {
    allowLeave();
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      title={customer ? t('customers.edit') : t('customers.add')}
      footer={
        <>
          {saveError && <Banner tone="danger" message={saveError} />}
          <Button title={t('common.save')} onPress={handleSave} />
        </>
      }>
      <Card>
        <CustomerFields
          control={form.control}
          customerId={customerId}
          onSelectDuplicate={duplicateId =>
            navigation.push('CustomerDetail', {customerId: duplicateId})
          }
        />
      </Card>
      {discardSheet}
    </Screen>
  );
}
