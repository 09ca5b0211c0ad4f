import type {Order} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, Row} from '../../../components';
import {useTheme} from '../../../context';
import {
  getAdvanceStatuses,
  type AdvanceStatus,
} from '../status/advanceStatuses';
import {AdvanceButton} from './AdvanceButton';

interface OrderFooterProps {
  order: Order;
  onPrint: () => unknown;
  onAdvance: (status: AdvanceStatus) => void;
}

export function OrderFooter({order, onPrint, onAdvance}: OrderFooterProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const [nextStatus] = getAdvanceStatuses(order.status);
  const handleShare = () => navigation.navigate('Receipt', {orderId: order.id});

  return nextStatus ? (
    <Row>
      <IconButton
        tone="primary"
        icon="printer-outline"
        label={t('orders.detail.printReceipt')}
        onPress={onPrint}
      />
      <IconButton
        tone="primary"
        icon="share-variant-outline"
        label={t('orders.detail.shareReceipt')}
        onPress={handleShare}
      />
      <AdvanceButton
        status={order.status}
        nextStatus={nextStatus}
        onPress={() => onAdvance(nextStatus)}
      />
    </Row>
  ) : (
    <Row>
      <Button
        variant="secondary"
        icon="printer-outline"
        title={t('common.print')}
        accessibilityLabel={t('orders.detail.printReceipt')}
        onPress={onPrint}
        style={tw`flex-1`}
      />
      <Button
        variant="secondary"
        icon="share-variant-outline"
        title={t('common.share')}
        accessibilityLabel={t('orders.detail.shareReceipt')}
        onPress={handleShare}
        style={tw`flex-1`}
      />
    </Row>
  );
}
