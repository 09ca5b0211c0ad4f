import {formatPhoneNumber} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Avatar,
  Card,
  IconButton,
  Text,
  Touchable,
  useCustomerName,
} from '../../../components';
import {useTheme} from '../../../context';
import {selectCustomerById} from '../../../store/customers/selectors';
import {useAppSelector} from '../../../store/hooks';

export function CustomerCard({
  customerId,
  onMessage,
}: {
  customerId: string;
  onMessage?: () => void;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const customer = useAppSelector(state =>
    selectCustomerById(state, customerId),
  );
  const name = useCustomerName(customerId);
  return (
    <Card padded={false} style={tw`flex-row items-center pr-3`}>
      <Touchable
        disabled={!customer}
        onPress={() => navigation.navigate('CustomerDetail', {customerId})}
        style={tw`flex-1 flex-row items-center gap-3 py-3.5 pl-4 pr-2`}>
        <Avatar name={name} />
        <View style={tw`flex-1`}>
          <Text variant="subtitle" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {customer?.phone
              ? formatPhoneNumber(customer.phone)
              : t('customers.noPhone')}
          </Text>
          {customer?.address ? (
            <Text variant="caption" color="secondaryText">
              {customer.address}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {onMessage && (
        <IconButton
          round
          icon="whatsapp"
          tone={customer?.phone ? 'success' : 'neutral'}
          label={t('messages.title')}
          onPress={onMessage}
        />
      )}
    </Card>
  );
}
