import type {Order, TemplateStatus} from '@kilau/domain';
import {MessageBubble} from '../../components';
import {useAppSelector} from '../../store/hooks';
import {selectMessageText} from '../../store/messages/selectors';

export function MessagePreview({
  order,
  status,
}: {
  order: Order;
  status: TemplateStatus;
}) {
  const text = useAppSelector(state => selectMessageText(state, order, status));
  return <MessageBubble text={text} />;
}
