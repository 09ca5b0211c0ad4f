import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {EmptyState} from '../feedback/EmptyState';
import {ErrorState} from '../feedback/ErrorState';
import {Skeleton, SkeletonList} from '../feedback/Skeleton';

export function OrderNotFound() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="file-search-outline"
      title={t('orders.detail.notFound')}
      message={t('orders.detail.notFoundHint')}
      action={{label: t('common.back'), onPress: navigation.goBack}}
    />
  );
}

interface OrderPlaceholderProps {
  /** `null` while the order is loading. */
  errorCode: string | null;
  onRetry: () => void;
}

/** Stands in for an order that `useOrder` has not returned. */
export function OrderPlaceholder({errorCode, onRetry}: OrderPlaceholderProps) {
  const getErrorMessage = useErrorMessage();
  if (errorCode === 'order_not_found') {
    return <OrderNotFound />;
  }
  if (errorCode) {
    return (
      <ErrorState message={getErrorMessage(errorCode)} onRetry={onRetry} />
    );
  }
  return (
    <>
      <Skeleton height={96} />
      <SkeletonList rowCount={4} />
    </>
  );
}
