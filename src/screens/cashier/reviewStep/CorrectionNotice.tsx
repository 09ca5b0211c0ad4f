import {getHeldAmount, type Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useFormat} from '../../../context';

interface CorrectionNoticeProps {
  order: Order;
  correctedTotal: number;
}

export function CorrectionNotice({
  order,
  correctedTotal,
}: CorrectionNoticeProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const heldAmount = getHeldAmount(order);
  const sentences = [
    t('cashier.correction.notice', {orderNumber: order.orderNumber}),
    heldAmount > 0 &&
      t('cashier.correction.carried', {amount: format.rupiah(heldAmount)}),
    heldAmount > correctedTotal &&
      t('cashier.correction.refund', {
        amount: format.rupiah(heldAmount - correctedTotal),
      }),
  ];
  return (
    <Banner tone="primary" message={sentences.filter(Boolean).join(' ')} />
  );
}
