import {getBalance, type Order, type TemplateStatus} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  BottomSheet,
  Chip,
  ChipRow,
  useCustomerName,
  type SheetProps,
} from '../../components';
import {useAppSelector} from '../../store/hooks';
import {selectCustomerPhone} from '../../store/messages/selectors';
import {useLatestOrder} from '../../store/orders/useOrders';
import {LastOpenedCaption} from './LastOpenedCaption';
import {MessagePreview} from './MessagePreview';
import {SendButtons} from './SendButtons';

function getTemplateStatuses(order: Order): TemplateStatus[] {
  const statuses: TemplateStatus[] = [order.status];
  if (order.status === 'done') {
    statuses.push('uncollected');
  }
  if (getBalance(order) > 0) {
    statuses.push('unpaid');
  }
  // The template for a received order lists the lines, so it serves as a receipt.
  if (order.status === 'processing' || order.status === 'done') {
    statuses.push('received');
  }
  return statuses;
}

/** Sends a message on demand, whether or not its template is turned on. */
export function MessageSheet({
  order: initialOrder,
  ...sheetProps
}: SheetProps & {order: Order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const order = useLatestOrder(initialOrder);
  const customerName = useCustomerName(order.customerId);
  const hasPhone = useAppSelector(
    state => selectCustomerPhone(state, order) !== null,
  );
  const [status, setStatus] = useState<TemplateStatus>(order.status);
  const statuses = getTemplateStatuses(order);

  function handleAddPhone() {
    sheetProps.onClose();
    navigation.navigate('CustomerForm', {customerId: order.customerId});
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('messages.title')}
      subtitle={customerName}
      footer={
        <>
          {!hasPhone && (
            <Banner
              message={t('messages.phoneRequired')}
              action={{label: t('common.add'), onPress: handleAddPhone}}
            />
          )}
          <SendButtons
            order={order}
            status={status}
            onOpened={sheetProps.onClose}
          />
        </>
      }>
      {statuses.length > 1 && (
        <ChipRow scrollable>
          {statuses.map(option => (
            <Chip
              key={option}
              label={t(`messages.templates.${option}`)}
              selected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipRow>
      )}
      <MessagePreview order={order} status={status} />
      <LastOpenedCaption order={order} status={status} />
    </BottomSheet>
  );
}
