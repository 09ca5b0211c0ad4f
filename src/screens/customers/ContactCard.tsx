import {formatPhoneNumber, getWhatsAppLink, type Customer} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Avatar,
  Card,
  Icon,
  IconButton,
  Row,
  Text,
  useToast,
  type IconName,
} from '../../components';
import {useAdapters, useTheme} from '../../context';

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
