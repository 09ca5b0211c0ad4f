import {useTranslation} from 'react-i18next';
import {ErrorState, Screen, SkeletonList} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {useOrder} from '../../store/orders/useOrder';
import {OrderReceipt} from './OrderReceipt';

export function ReceiptScreen({route}: ScreenProps<'Receipt'>) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {order, errorCode, retry} = useOrder(route.params.orderId);

  if (order) {
    return <OrderReceipt order={order} />;
  }
  return (
    <Screen title={t('receipt.title')}>
      {errorCode ? (
        <ErrorState message={getErrorMessage(errorCode)} onRetry={retry} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
