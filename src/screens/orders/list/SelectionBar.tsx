import type {Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton, Row, Text} from '../../../components';
import {useTheme} from '../../../context';
import {
  getAdvanceStatuses,
  type AdvanceStatus,
} from '../status/advanceStatuses';

interface SelectionBarProps {
  selectedOrders: Order[];
  onAdvance: (toStatus: AdvanceStatus) => void;
  onSelectAll: () => void;
  onCancel: () => void;
}

export function SelectionBar({
  selectedOrders,
  onAdvance,
  onSelectAll,
  onCancel,
}: SelectionBarProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const statuses = getAdvanceStatuses('received').filter(status =>
    selectedOrders.some(order =>
      getAdvanceStatuses(order.status).includes(status),
    ),
  );
  return (
    <>
      <Row style={tw`-mx-3 -my-2 gap-0`}>
        <IconButton
          icon="close"
          label={t('orders.selection.cancel')}
          onPress={onCancel}
        />
        <View aria-live="polite" style={tw`flex-1`}>
          <Text variant="subtitle">
            {t('orders.selection.count', {count: selectedOrders.length})}
          </Text>
        </View>
        <Button
          variant="link"
          size="compact"
          title={t('orders.selection.all')}
          onPress={onSelectAll}
        />
      </Row>
      {statuses.length > 0 && (
        <Row>
          {statuses.map((status, index) => (
            <Button
              key={status}
              size="compact"
              variant={index === 0 ? 'primary' : 'secondary'}
              title={t(`orders.advanceShort.${status}`)}
              onPress={() => onAdvance(status)}
              style={tw`shrink grow`}
            />
          ))}
        </Row>
      )}
    </>
  );
}
