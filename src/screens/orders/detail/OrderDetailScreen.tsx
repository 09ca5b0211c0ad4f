import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../../components';
import {useErrorMessage} from '../../../i18n/useErrorMessage';
import type {ScreenProps} from '../../../navigation/types';
import {useOrder} from '../../../store/orders/useOrder';
import {OrderDetail} from './OrderDetail';

export function OrderDetailScreen({
  navigation,
  route,
}: ScreenProps<'OrderDetail'>) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {orderId, isNew = false} = route.params;
  const {order, isOtherBranch, errorCode, retry} = useOrder(orderId);

  if (order) {
    return (
      <OrderDetail
        key={order.id}
        order={order}
        isNew={isNew}
        isReadOnly={isOtherBranch}
      />
    );
  }

  function renderPlaceholder() {
    if (errorCode === 'order_not_found') {
      return (
        <EmptyState
          icon="file-search-outline"
          title={t('orders.detail.notFound')}
          message={t('orders.detail.notFoundHint')}
          action={{label: t('common.back'), onPress: navigation.goBack}}
        />
      );
    }
    if (errorCode) {
      return (
        <ErrorState message={getErrorMessage(errorCode)} onRetry={retry} />
      );
    }
    return (
      <>
        <Skeleton height={96} />
        <SkeletonList rowCount={4} />
      </>
    );
  }

  return (
    <Screen title={t('orders.detail.title')}>{renderPlaceholder()}</Screen>
  );
}
