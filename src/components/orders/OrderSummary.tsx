import type {Order, OrderLine, OrderTotals} from '@kilau/domain';
import {Divider} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useTheme} from '../../context/ThemeContext';
import {
  formatDiscountLabel,
  formatLineMeasurement,
  formatLinePrice,
} from '../../utils/orderText';
import {Touchable} from '../controls/Touchable';
import {AmountRow} from '../display/AmountRow';
import {Card} from '../layout/Card';

function LineRow({line}: {line: OrderLine}) {
  const format = useFormat();
  const details = [
    formatLinePrice(line, format),
    formatLineMeasurement(line, format),
  ];
  return (
    <AmountRow
      variant="item"
      label={line.serviceName}
      detail={details.filter(Boolean).join('\n')}
      value={format.rupiah(line.lineTotal)}
    />
  );
}

interface OrderSummaryProps {
  order: Pick<Order, 'lines' | 'discount'> & OrderTotals;
  onLinePress?: (line: OrderLine) => void;
}

/** Shows an order's lines and totals as given, without recalculating them. */
export function OrderSummary({order, onLinePress}: OrderSummaryProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const hasAdjustments =
    order.discountAmount !== 0 || order.roundingAdjustment !== 0;

  return (
    <Card>
      {order.lines.map(line =>
        onLinePress ? (
          <Touchable
            key={line.id}
            accessibilityHint={t('common.edit')}
            onPress={() => onLinePress(line)}
            style={tw`-my-1.5 min-h-12 justify-center py-1.5`}>
            <LineRow line={line} />
          </Touchable>
        ) : (
          <LineRow key={line.id} line={line} />
        ),
      )}
      <Divider />
      <View style={tw`gap-2`}>
        {hasAdjustments && (
          <AmountRow
            label={t('common.subtotal')}
            value={format.rupiah(order.subtotal)}
          />
        )}
        {order.discountAmount !== 0 && (
          <AmountRow
            label={formatDiscountLabel(order.discount, format)}
            value={format.rupiah(-order.discountAmount)}
          />
        )}
        {order.roundingAdjustment !== 0 && (
          <AmountRow
            label={t('common.rounding')}
            value={format.signedRupiah(order.roundingAdjustment)}
          />
        )}
        <AmountRow
          variant="total"
          label={t('common.total')}
          value={format.rupiah(order.total)}
        />
      </View>
    </Card>
  );
}
