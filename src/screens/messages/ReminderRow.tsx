import type {Order, TemplateStatus} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Row, Text, useCustomerName} from '../../components';
import {useTheme} from '../../context';
import {useAppSelector} from '../../store/hooks';
import {selectCustomerPhone} from '../../store/messages/selectors';
import {LastOpenedCaption} from './LastOpenedCaption';
import {useOpenMessage} from './useOpenMessage';

interface ReminderRowProps {
  order: Order;
  status: TemplateStatus;
  /** Adds the customer's name, for use outside an order's card. */
  showsCustomer?: boolean;
}

/** Opens the template for `status` in WhatsApp with one tap. */
export function ReminderRow({
  order,
  status,
  showsCustomer = false,
}: ReminderRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const customerName = useCustomerName(order.customerId);
  const hasPhone = useAppSelector(
    state => selectCustomerPhone(state, order) !== null,
  );
  const openMessage = useOpenMessage(order, status);
  const [failedOrderId, setFailedOrderId] = useState<string>();
  const title = t(
    status === 'uncollected' || status === 'unpaid'
      ? 'messages.remind'
      : 'messages.notify',
  );

  async function handleSend() {
    setFailedOrderId((await openMessage('whatsApp')) ? undefined : order.id);
  }

  function renderCaption() {
    if (hasPhone && failedOrderId !== order.id) {
      return <LastOpenedCaption order={order} status={status} />;
    }
    return (
      <Text
        role="alert"
        variant="small"
        color={hasPhone ? 'dangerText' : 'secondaryText'}>
        {t(
          hasPhone ? 'messages.openFailed.whatsApp' : 'messages.phoneRequired',
        )}
      </Text>
    );
  }

  return (
    <Row style={tw`pl-3.5`}>
      <View style={tw`flex-1 py-2`}>
        {showsCustomer && (
          <Text variant="subtitle" numberOfLines={1}>
            {customerName}
          </Text>
        )}
        {renderCaption()}
      </View>
      {hasPhone ? (
        <Button
          variant="link"
          size="compact"
          icon="whatsapp"
          title={title}
          accessibilityLabel={`${title}: ${customerName}`}
          onPress={handleSend}
        />
      ) : (
        <Button
          variant="link"
          size="compact"
          title={t('common.add')}
          accessibilityLabel={t('messages.addPhone')}
          onPress={() =>
            navigation.navigate('CustomerForm', {customerId: order.customerId})
          }
        />
      )}
    </Row>
  );
}
