import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {useOlderOrders} from '../../store/orders/useOlderOrders';
import {Button} from '../controls/Button';
import {Banner} from '../feedback/Banner';

interface OlderOrdersFooterProps extends ReturnType<typeof useOlderOrders> {
  isListEmpty: boolean;
}

export function OlderOrdersFooter({
  isListEmpty,
  hasMore,
  isLoading,
  errorCode,
  loadMore,
}: OlderOrdersFooterProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();

  // An empty list has no end to reach, so nothing else requests its first page.
  const needsFirstPage = isListEmpty && hasMore && !isLoading && !errorCode;
  useEffect(() => {
    if (needsFirstPage) {
      loadMore();
    }
  }, [loadMore, needsFirstPage]);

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
