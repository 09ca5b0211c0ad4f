import {useTranslation} from 'react-i18next';
import {OrderPlaceholder, Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useOrder} from '../../store/orders/useOrder';
import {OrderReceipt} from './OrderReceipt';

export function ReceiptScreen({route}: ScreenProps<'Receipt'>) {
  const {t} = useTranslation();

  const {order, errorCode, retry} = useOrder(route.params.orderId);

  if (order) {
    return <OrderReceipt order={order} />;
  }
  return (
    <Screen title={t('receipt.title')}>
      <OrderPlaceholder errorCode={errorCode} onRetry={retry} />
    </Screen>
  );
}
