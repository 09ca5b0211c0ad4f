import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormError,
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
  const editedId = route.params?.customerId;
  const customer = useAppSelector(state =>
    editedId === undefined ? undefined : selectCustomerById(state, editedId),
  );
  const {customerId, control, isDirty, handleSave} = useCustomerForm({
    customer,
    onSaved: handleSaved,
  });
  const {discardSheet, allowLeave} = useDiscardGuard(isDirty);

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
          <FormError control={control} />
          <Button title={t('common.save')} onPress={handleSave} />
        </>
      }>
      <Card>
        <CustomerFields
          control={control}
          customerId={customerId}
          onSelectDuplicate={duplicate =>
            navigation.push('CustomerDetail', {customerId: duplicate.id})
          }
        />
      </Card>
      {discardSheet}
    </Screen>
  );
}
