import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  FormError,
  ListGroup,
  Text,
  type SheetProps,
} from '../../../components';
import {useErrorMessage} from '../../../i18n/useErrorMessage';
import {useAppDispatch} from '../../../store/hooks';
import {useOrders} from '../../../store/orders/useOrders';
import {assignRack} from '../../../store/orderStatus/thunks';
import {MessagePreview} from '../../messages/MessagePreview';
import {ReminderRow} from '../../messages/ReminderRow';
import {SendButtons} from '../../messages/SendButtons';
import {RackField} from '../RackField';
import type {AdvanceStatus} from './advanceStatuses';

interface FollowUpSheetProps extends SheetProps {
  orderIds: string[];
  /** The subset of `orderIds` whose customers are offered a message. */
  offeredOrderIds: string[];
  status: AdvanceStatus | 'void';
}

/** The optional steps after a saved status change: a rack, and the message. */
export function FollowUpSheet({
  orderIds,
  offeredOrderIds,
  status,
  visible,
  onClose,
}: FollowUpSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const orders = useOrders(orderIds);
  const offeredOrders = useOrders(offeredOrderIds);
  const singleOrder = orders.length === 1 ? offeredOrders[0] : undefined;
  const {control, handleSubmit, setError, formState} = useForm({
    mode: 'onChange',
    defaultValues: {
      rack: orders.length === 1 ? (orders[0]?.rackLocation ?? '') : '',
    },
  });
  const {isDirty} = formState;

  // Every way out of the sheet keeps a typed rack.
  const handleDone = handleSubmit(({rack}) => {
    const errorCode = isDirty
      ? dispatch(assignRack(orders, rack.trim() || null))
      : undefined;
    if (errorCode) {
      setError('root', {message: getErrorMessage(errorCode)});
    } else {
      onClose();
    }
  });

  return (
    <BottomSheet
      visible={visible}
      onClose={() => handleDone()}
      title={t(`orders.statusChanged.${status}`, {count: orders.length})}
      footer={
        <>
          <FormError control={control} />
          {singleOrder && (
            <SendButtons
              order={singleOrder}
              status={status}
              onOpened={handleDone}
            />
          )}
          <Button
            variant={singleOrder ? 'plain' : 'primary'}
            title={
              singleOrder && !isDirty ? t('messages.notNow') : t('common.done')
            }
            onPress={() => handleDone()}
          />
        </>
      }>
      {status === 'done' && <RackField control={control} name="rack" />}
      {offeredOrders.length > 0 && (
        <Text variant="label">
          {t('messages.offerTitle', {count: offeredOrders.length})}
        </Text>
      )}
      {singleOrder ? (
        <MessagePreview order={singleOrder} status={status} />
      ) : (
        <ListGroup>
          {offeredOrders.map(order => (
            <ReminderRow
              key={order.id}
              order={order}
              status={status}
              showsCustomer
            />
          ))}
        </ListGroup>
      )}
    </BottomSheet>
  );
}
