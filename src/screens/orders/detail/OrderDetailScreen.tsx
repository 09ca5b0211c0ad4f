import {useTranslation} from 'react-i18next';
import {OrderPlaceholder, Screen} from '../../../components';
import type {ScreenProps} from '../../../navigation/types';
import {useOrder} from '../../../store/orders/useOrder';
import {OrderDetail} from './OrderDetail';

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>) {
  const {t} = useTranslation();
  const {orderId, isNew = false, changeAmount = 0} = route.params;
  const {order, isOtherBranch, errorCode, retry} = useOrder(orderId);

  if (!order) {
    return (
      <Screen title={t('orders.detail.title')}>
        <OrderPlaceholder errorCode={errorCode} onRetry={retry} />
      </Screen>
    );
  }
  return (
    <OrderDetail
      key={order.id}
      order={order}
      isNew={isNew}
      changeAmount={changeAmount}
      isReadOnly={isOtherBranch}
    />
  );
}
