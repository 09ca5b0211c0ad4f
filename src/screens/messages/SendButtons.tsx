import type {Order, TemplateStatus} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorBanner, Row} from '../../components';
import {useTheme} from '../../context';
import type {MessageChannel} from '../../services/messages/getMessageLink';
import {useAppSelector} from '../../store/hooks';
import {selectCustomerPhone} from '../../store/messages/selectors';
import {useOpenMessage} from './useOpenMessage';

interface SendButtonsProps {
  order: Order;
  status: TemplateStatus;
  onOpened?: () => void;
}

export function SendButtons({order, status, onOpened}: SendButtonsProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const hasPhone = useAppSelector(
    state => selectCustomerPhone(state, order) !== null,
  );
  const openMessage = useOpenMessage(order, status);
  const [failedChannel, setFailedChannel] = useState<MessageChannel>();

  async function handleSend(channel: MessageChannel) {
    const isOpened = await openMessage(channel);
    setFailedChannel(isOpened ? undefined : channel);
    if (isOpened) {
      onOpened?.();
    }
  }

  return (
    <>
      <ErrorBanner
        message={failedChannel && t(`messages.openFailed.${failedChannel}`)}
      />
      <Row>
        <Button
          variant="secondary"
          icon="message-text-outline"
          title={t('messages.sms')}
          accessibilityLabel={t('messages.sendBySms')}
          disabled={!hasPhone}
          onPress={() => handleSend('sms')}
        />
        <Button
          icon="whatsapp"
          title={t('messages.whatsApp')}
          accessibilityLabel={t('messages.sendByWhatsApp')}
          disabled={!hasPhone}
          onPress={() => handleSend('whatsApp')}
          style={tw`flex-1`}
        />
      </Row>
    </>
  );
}
