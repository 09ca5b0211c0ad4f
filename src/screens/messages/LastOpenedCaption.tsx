import type {Order, TemplateStatus} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components';
import {useFormat} from '../../context';

export function LastOpenedCaption({
  order,
  status,
}: {
  order: Order;
  status: TemplateStatus;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const openedAt = order.openedMessages.find(
    message => message.status === status,
  )?.openedAt;
  return (
    <Text variant="small" color="secondaryText">
      {openedAt
        ? t('messages.lastOpened', {time: format.dateTime(openedAt)})
        : t('messages.neverOpened')}
    </Text>
  );
}
