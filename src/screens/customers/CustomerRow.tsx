import {formatPhoneNumber, type Customer} from '@kilau/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, Badge, ListRow, Row, SyncBadge, Text} from '../../components';
import {useFormat, useTheme} from '../../context';
import {selectCustomerBalance} from '../../store/customers/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectRecordSyncState} from '../../store/outbox/selectors';

interface CustomerRowProps {
  customer: Customer;
  onPress: (customerId: string) => void;
}

export const CustomerRow = memo(function CustomerListRow({
  customer,
  onPress,
}: CustomerRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const balance = useAppSelector(state =>
    selectCustomerBalance(state, customer.id),
  );
  const hasFailed = useAppSelector(
    state => selectRecordSyncState(state, customer.id) === 'failed',
  );

  return (
    <ListRow
      title={customer.name}
      subtitle={
        customer.phone
          ? formatPhoneNumber(customer.phone)
          : t('customers.noPhone')
      }
      leading={
        <Avatar
          name={customer.name}
          tone={customer.archived ? 'neutral' : 'primary'}
        />
      }
      trailing={null}
      onPress={() => onPress(customer.id)}>
      {customer.address !== '' && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {customer.address}
        </Text>
      )}
      {(balance > 0 || hasFailed) && (
        <Row style={tw`mt-1.5 flex-wrap`}>
          {balance > 0 && (
            <Badge
              tone="warning"
              label={t('customers.owes', {amount: format.rupiah(balance)})}
            />
          )}
          {hasFailed && <SyncBadge syncState="failed" />}
        </Row>
      )}
    </ListRow>
  );
});
