import {findStatusEvent, type Order, type StatusEvent} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner, useMemberName, useRetryUpload} from '../../../components';
import {useFormat} from '../../../context';
import {useErrorMessage} from '../../../i18n/useErrorMessage';
import {useAppSelector} from '../../../store/hooks';
import {selectOrderFailedEntries} from '../../../store/outbox/selectors';

function FailedUploadNotice({orderId}: {orderId: string}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const retryUpload = useRetryUpload(orderId);
  const failedEntry = useAppSelector(
    state => selectOrderFailedEntries(state, orderId)[0],
  );
  if (!failedEntry) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={t('orders.detail.uploadFailed', {
        reason: getErrorMessage(failedEntry.errorCode),
      })}
      action={{label: t('orders.detail.retry'), onPress: retryUpload}}
    />
  );
}

function VoidNotice({
  event,
  reason,
}: {
  event: StatusEvent;
  reason: string | null;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const name = useMemberName(event.changedBy);
  return (
    <Banner
      tone="danger"
      icon="cancel"
      message={t('orders.detail.voidedBy', {
        name,
        time: format.dateTime(event.changedAt),
        reason,
      })}
    />
  );
}

function LinkedOrderNotice({
  orderId,
  message,
}: {
  orderId: string;
  message: string;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="primary"
      icon="file-replace-outline"
      message={message}
      action={{
        label: t('orders.detail.view'),
        onPress: () => navigation.navigate('OrderDetail', {orderId}),
      }}
    />
  );
}

export function OrderNotices({order}: {order: Order}) {
  const {t} = useTranslation();
  const voidEvent = findStatusEvent(order, 'void');
  return (
    <>
      <FailedUploadNotice orderId={order.id} />
      {voidEvent && <VoidNotice event={voidEvent} reason={order.voidReason} />}
      {order.replacedByOrderId && (
        <LinkedOrderNotice
          orderId={order.replacedByOrderId}
          message={t('orders.detail.replacedBy')}
        />
      )}
      {order.replacesOrderId && (
        <LinkedOrderNotice
          orderId={order.replacesOrderId}
          message={t('orders.detail.replaces')}
        />
      )}
    </>
  );
}
