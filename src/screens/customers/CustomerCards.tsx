import {
  formatPhoneNumber,
  getBalance,
  getWhatsAppLink,
  sumBy,
  type Customer,
  type Order,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountText,
  Avatar,
  Button,
  Card,
  Icon,
  IconButton,
  Row,
  Text,
  useSheet,
  useToast,
  type IconName,
} from '../../components';
import {useAdapters, useFormat, useTheme} from '../../context';
import {selectCurrentBranch} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {PaymentSheet} from '../payments/PaymentSheet';

function DetailLine({icon, text}: {icon: IconName; text: string}) {
  const {tw} = useTheme();
  return (
    <Row style={tw`items-start`}>
      <Icon name={icon} size={20} color="secondaryText" />
      <Text selectable variant="detail" style={tw`flex-1`}>
        {text}
      </Text>
    </Row>
  );
}

export function ContactCard({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {linkOpener} = useAdapters();
  const showToast = useToast();
  const {name, phone, address, note} = customer;

  async function handleChat(phoneNumber: string) {
    try {
      await linkOpener.openUrl(getWhatsAppLink(phoneNumber, ''));
    } catch {
      showToast(t('customers.detail.chatFailed'), 'danger');
    }
  }

  return (
    <Card>
      <Row style={tw`gap-3`}>
        <Avatar
          name={name}
          size={52}
          tone={customer.archived ? 'neutral' : 'primary'}
        />
        <View style={tw`flex-1`}>
          <Text variant="title">{name}</Text>
          <Text selectable variant="detail" color="secondaryText">
            {phone ? formatPhoneNumber(phone) : t('customers.noPhone')}
          </Text>
        </View>
        {phone && (
          <IconButton
            round
            tone="success"
            icon="whatsapp"
            label={t('customers.detail.chat')}
            onPress={() => handleChat(phone)}
          />
        )}
      </Row>
      {address !== '' && (
        <DetailLine icon="map-marker-outline" text={address} />
      )}
      {note !== '' && <DetailLine icon="note-text-outline" text={note} />}
    </Card>
  );
}

/** What the customer owes on `orders`, with one payment for all of them. */
export function BalanceCard({orders}: {orders: readonly Order[]}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const branch = useAppSelector(selectCurrentBranch);
  const [paymentSheet, openPaymentSheet] = useSheet(PaymentSheet);
  const unpaidOrders = orders.filter(order => getBalance(order) > 0);
  const balance = sumBy(unpaidOrders, getBalance);

  return (
    <Card style={tw`flex-row items-center`}>
      <View style={tw`flex-1`}>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {t('customers.detail.owedIn', {branch: branch.name})}
        </Text>
        <AmountText
          variant="heading"
          color={balance > 0 ? 'warningText' : 'text'}>
          {format.rupiah(balance)}
        </AmountText>
      </View>
      {balance > 0 && (
        <Button
          size="compact"
          variant="secondary"
          title={t('customers.detail.takePayment')}
          onPress={() =>
            openPaymentSheet({orderIds: unpaidOrders.map(order => order.id)})
          }
        />
      )}
      {paymentSheet}
    </Card>
  );
}
