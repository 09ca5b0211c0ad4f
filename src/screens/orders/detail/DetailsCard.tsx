import type {Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountRow, Button, Card, Row, Text} from '../../../components';
import {useFormat, useTheme} from '../../../context';

export function DetailsCard({
  order,
  onEdit,
}: {
  order: Order;
  onEdit?: () => void;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const dueDate = format.date(order.dueDate);
  // An empty rack row shows where to enter one for a finished order.
  const emptyRack = order.status === 'done' ? t('orders.detail.notSet') : null;
  const rows = [
    {
      label: t('cashier.intake.dueDate'),
      value: order.dueAt ? `${dueDate} ${format.time(order.dueAt)}` : dueDate,
    },
    {
      label: t('cashier.intake.pieceCount'),
      value: order.pieceCount && format.number(order.pieceCount),
    },
    {label: t('cashier.intake.fragrance'), value: order.fragrance},
    {label: t('orders.rack'), value: order.rackLocation ?? emptyRack},
    {label: t('orders.collectedBy'), value: order.collectorName},
  ];

  return (
    <Card>
      <Row style={tw`justify-between`}>
        <Text role="heading" weight="bold">
          {t('orders.detail.details')}
        </Text>
        {onEdit && (
          <Button
            variant="link"
            size="compact"
            title={t('common.edit')}
            accessibilityLabel={t('orders.edit.title')}
            onPress={onEdit}
            style={tw`-my-3.5 -mr-3.5`}
          />
        )}
      </Row>
      <View style={tw`gap-2`}>
        {rows.map(({label, value}) =>
          value ? <AmountRow key={label} label={label} value={value} /> : null,
        )}
      </View>
      {order.note !== '' && (
        <View style={tw`rounded-input bg-input px-3 py-2.5`}>
          <Text variant="small" color="secondaryText">
            {t('common.note')}
          </Text>
          <Text variant="detail">{order.note}</Text>
        </View>
      )}
    </Card>
  );
}
