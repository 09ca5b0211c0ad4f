import {getShortOrderNumber, type Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, ChangeDue, IconTile, Row, Text} from '../../../components';
import {useTheme} from '../../../context';
import {useAppSelector} from '../../../store/hooks';
import {selectIsMessageOffered} from '../../../store/messages/selectors';
import {SendButtons} from '../../messages/SendButtons';

interface SavedCardProps {
  order: Order;
  changeAmount: number;
}

/** Offers the message in place, because a sheet would add a tap to every order. */
export function SavedCard({order, changeAmount}: SavedCardProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isOffered = useAppSelector(state =>
    selectIsMessageOffered(state, order, 'received'),
  );
  const isOpened = order.openedMessages.some(
    message => message.status === 'received',
  );
  const showsOffer = isOffered && !isOpened;
  return (
    <>
      <Card>
        <Row role="status" style={tw`gap-3`}>
          <IconTile round icon="check-bold" tone="success" size={44} />
          <View style={tw`flex-1`}>
            <Text variant="title">{t('orders.detail.saved')}</Text>
            <Text variant="caption" color="secondaryText">
              {showsOffer
                ? t('orders.detail.savedOffer')
                : t('orders.detail.savedHint', {
                    number: getShortOrderNumber(order.orderNumber),
                  })}
            </Text>
          </View>
        </Row>
        {showsOffer && <SendButtons order={order} status="received" />}
      </Card>
      {changeAmount > 0 && <ChangeDue amount={changeAmount} />}
    </>
  );
}
