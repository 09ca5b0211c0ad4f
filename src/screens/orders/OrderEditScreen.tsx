import type {Order, OrderDetails} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Footnote,
  FormError,
  IntakeFields,
  OrderNotFound,
  Screen,
  toIntakeDetails,
  toIntakeValues,
  useDiscardGuard,
  useToast,
} from '../../components';
import {useFormat} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectOrderById} from '../../store/orders/selectors';
import {saveMutation} from '../../store/outbox/thunks';
import {getChangedFields} from '../../utils/getChangedFields';
import {RackField} from './RackField';

function OrderEditForm({order}: {order: Order}) {
  const {t} = useTranslation();
  const {timeZone} = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [defaultValues] = useState(() => ({
    ...toIntakeValues(order, timeZone),
    rack: order.rackLocation ?? '',
  }));
  const form = useForm({mode: 'onTouched', defaultValues});
  const {isDirty} = form.formState;
  const {discardSheet, allowLeave} = useDiscardGuard(isDirty);

  const toDetails = (values: typeof defaultValues): OrderDetails => ({
    ...toIntakeDetails(values, timeZone),
    rackLocation: values.rack.trim() || null,
  });

  const handleSave = form.handleSubmit(values => {
    if (isDirty) {
      const changes = getChangedFields(
        toDetails(defaultValues),
        toDetails(values),
      );
      const result = dispatch(
        saveMutation({
          type: 'order.update',
          payload: {orderId: order.id, changes},
        }),
      );
      if (!result.saved) {
        form.setError('root', {message: getErrorMessage(result.errorCode)});
        return;
      }
      showToast(t('common.saved'));
    }
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('orders.edit.title')}
      subtitle={order.orderNumber}
      footer={
        <>
          <FormError control={form.control} />
          <Button title={t('common.save')} onPress={handleSave} />
        </>
      }>
      <Card>
        <FormProvider {...form}>
          <IntakeFields minDueDate={order.businessDate} />
        </FormProvider>
        <RackField control={form.control} name="rack" />
      </Card>
      <Footnote>{t('orders.edit.hint')}</Footnote>
      {discardSheet}
    </Screen>
  );
}

export function OrderEditScreen({route}: ScreenProps<'OrderEdit'>) {
  const {t} = useTranslation();
  const order = useAppSelector(state =>
    selectOrderById(state, route.params.orderId),
  );
  if (!order) {
    return (
      <Screen title={t('orders.edit.title')}>
        <OrderNotFound />
      </Screen>
    );
  }
  return <OrderEditForm order={order} />;
}
