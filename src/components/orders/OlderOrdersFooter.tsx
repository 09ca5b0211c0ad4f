import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {useOlderOrders} from '../../store/orders/useOlderOrders';
import {Button} from '../controls/Button';
import {Banner} from '../feedback/Banner';

export function OlderOrdersFooter({
  hasMore,
  isLoading,
  errorCode,
  loadMore,
}: ReturnType<typeof useOlderOrders>) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!hasMore) {
    return null;
  }
  if (errorCode) {
    return (
      <Banner
        tone="danger"
        message={t('orders.older.failed', {reason: getErrorMessage(errorCode)})}
        action={{label: t('common.retry'), onPress: loadMore}}
      />
    );
  }
  return (
    <Button
      variant="link"
      size="compact"
      title={t('orders.older.load')}
      loading={isLoading}
      onPress={loadMore}
    />
  );
}
