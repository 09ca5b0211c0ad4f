import {
  canReversePayment,
  findReversal,
  getBalance,
  getOverRefund,
  getRefundDue,
  type Order,
  type Payment,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountRow,
  Badge,
  Banner,
  Button,
  Card,
  Divider,
  PAYMENT_STATE_TONES,
  Row,
  Text,
  useSheet,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentMember} from '../../store/session/selectors';
import {PaymentRow, RefundRow} from './PaymentRows';
import {PaymentSheet} from './PaymentSheet';
import {RefundSheet} from './RefundSheet';
import {ReversalSheet} from './ReversalSheet';

interface AmountDueProps {
  label: string;
  amount: number;
  action: {label: string; onPress: () => void} | undefined;
}

function AmountDue({label, amount, action}: AmountDueProps) {
  const {tw} = useTheme();
  const format = useFormat();
  return (
    <>
      <Divider />
      <Row style={tw`flex-wrap justify-between`}>
        <View>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text variant="title" color="warningText">
            {format.rupiah(amount)}
          </Text>
        </View>
        {action && (
          <Button
            variant="secondary"
            size="compact"
            title={action.label}
            onPress={action.onPress}
          />
        )}
      </Row>
    </>
  );
}

export function PaymentsCard({
  order,
  isReadOnly,
}: {
  order: Order;
  isReadOnly: boolean;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const member = useAppSelector(selectCurrentMember);
  const [paymentSheet, openPaymentSheet] = useSheet(PaymentSheet);
  const [refundSheet, openRefundSheet] = useSheet(RefundSheet);
  const [reversalSheet, openReversalSheet] = useSheet(ReversalSheet);
  const balance = getBalance(order);
  const refundDue = getRefundDue(order);
  const overRefund = getOverRefund(order);

  const isReversible = (payment: Payment) =>
    !isReadOnly &&
    order.replacedByOrderId === null &&
    !findReversal(order, payment.id) &&
    canReversePayment(member, payment, format.today);

  return (
    <>
      <Card>
        <Row style={tw`justify-between`}>
          <Text role="heading" weight="bold">
            {t('payments.title')}
          </Text>
          {order.status !== 'void' && (
            <Badge
              label={t(`common.paymentState.${order.paymentState}`)}
              tone={PAYMENT_STATE_TONES[order.paymentState]}
            />
          )}
        </Row>
        {order.payments.length === 0 && (
          <Text variant="caption" color="secondaryText">
            {t('payments.empty')}
          </Text>
        )}
        {order.payments.map(payment => (
          <PaymentRow
            key={payment.id}
            order={order}
            payment={payment}
            onReverse={
              isReversible(payment)
                ? () => openReversalSheet({order, payment})
                : undefined
            }
          />
        ))}
        {order.refunds.map(refund => (
          <RefundRow key={refund.id} refund={refund} />
        ))}
        {order.carriedAmount > 0 && (
          <AmountRow
            variant="item"
            label={t('payments.carriedTo')}
            value={format.rupiah(-order.carriedAmount)}
          />
        )}
        {overRefund > 0 && (
          <Banner
            tone="danger"
            message={t('payments.overRefund', {
              amount: format.rupiah(overRefund),
            })}
          />
        )}
        {balance > 0 && (
          <AmountDue
            label={t('common.balance')}
            amount={balance}
            action={
              isReadOnly
                ? undefined
                : {
                    label: t('payments.add'),
                    onPress: () => openPaymentSheet({orderIds: [order.id]}),
                  }
            }
          />
        )}
        {refundDue > 0 && (
          <AmountDue
            label={t('payments.refundDue')}
            amount={refundDue}
            action={
              isReadOnly
                ? undefined
                : {
                    label: t('payments.refund.title'),
                    onPress: () => openRefundSheet({order}),
                  }
            }
          />
        )}
      </Card>
      {paymentSheet}
      {refundSheet}
      {reversalSheet}
    </>
  );
}
