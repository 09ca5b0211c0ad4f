import {getHeldAmount, type Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useFormat} from '../../../context';

export function CorrectionNotice({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const heldAmount = getHeldAmount(order);
  const sentences = [
    t('cashier.correction.notice', {orderNumber: order.orderNumber}),
    heldAmount > 0 &&
      t('cashier.correction.carried', {amount: format.rupiah(heldAmount)}),
  ];
  return (
    <Banner tone="primary" message={sentences.filter(Boolean).join(' ')} />
  );
}
