import {
  findReversal,
  getTakenAmount,
  type Order,
  type Payment,
  type PaymentReversal,
  type Refund,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountRow,
  IconButton,
  Row,
  Text,
  useMemberName,
} from '../../components';
import {useFormat, useTheme} from '../../context';

function ReversalCaption({reversal}: {reversal: PaymentReversal}) {
  const {t} = useTranslation();
  const format = useFormat();
  const name = useMemberName(reversal.reversedBy);
  return (
    <Text variant="small" color="dangerText">
      {t('payments.reversedBy', {
        name,
        time: format.dateTime(reversal.reversedAt),
        reason: reversal.reason,
      })}
    </Text>
  );
}

interface PaymentRowProps {
  order: Order;
  payment: Payment;
  onReverse?: () => void;
}

export function PaymentRow({order, payment, onReverse}: PaymentRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const memberName = useMemberName(payment.receivedBy);
  const reversal = findReversal(order, payment.id);
  const amount = format.rupiah(getTakenAmount(payment));
  const textProps = {
    variant: 'detail',
    weight: 'semibold',
    color: reversal ? 'secondaryText' : 'text',
    style: reversal && tw`line-through`,
  } as const;

  return (
    <View>
      <Row>
        <View style={tw`flex-1`}>
          <Text {...textProps}>{t(`common.method.${payment.method}`)}</Text>
          <Text variant="small" color="secondaryText" numberOfLines={2}>
            {`${format.dateTime(payment.paidAt)} · ${memberName}`}
          </Text>
        </View>
        {onReverse && (
          <View style={tw`-mx-2 -my-1.5`}>
            <IconButton
              icon="undo-variant"
              color="secondaryText"
              label={t('payments.reversal.open', {amount})}
              onPress={onReverse}
            />
          </View>
        )}
        <Text {...textProps}>{amount}</Text>
      </Row>
      {payment.carriedFromPaymentId !== null && (
        <Text variant="small" color="secondaryText">
          {t('payments.carriedFrom')}
        </Text>
      )}
      {payment.excessAmount > 0 && (
        <Text variant="small" color="warningText">
          {t('payments.excess', {amount: format.rupiah(payment.excessAmount)})}
        </Text>
      )}
      {reversal && <ReversalCaption reversal={reversal} />}
    </View>
  );
}

export function RefundRow({refund}: {refund: Refund}) {
  const {t} = useTranslation();
  const format = useFormat();
  const memberName = useMemberName(refund.refundedBy);
  return (
    <AmountRow
      variant="item"
      label={t('payments.refundBy', {
        method: t(`common.method.${refund.method}`),
      })}
      detail={`${format.dateTime(refund.refundedAt)} · ${memberName}`}
      value={format.rupiah(-refund.amount)}
    />
  );
}
