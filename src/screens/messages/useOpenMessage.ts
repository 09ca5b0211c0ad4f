import type {Order, TemplateStatus} from '@kilau/domain';
import {Platform} from 'react-native';
import {useAdapters} from '../../context';
import {
  getMessageLink,
  type MessageChannel,
} from '../../services/messages/getMessageLink';
import {useAppStore} from '../../store/hooks';
import {
  selectCustomerPhone,
  selectMessageText,
} from '../../store/messages/selectors';
import {saveMutation} from '../../store/outbox/thunks';

/** Returns a function that resolves to whether the messaging app opened. */
export function useOpenMessage(order: Order, status: TemplateStatus) {
  const store = useAppStore();
  const {linkOpener} = useAdapters();

  return async (channel: MessageChannel): Promise<boolean> => {
    const phone = selectCustomerPhone(store.getState(), order);
    if (phone === null) {
      return false;
    }
    const text = selectMessageText(store.getState(), order, status);
    try {
      await linkOpener.openUrl(
        getMessageLink({channel, phone, text, operatingSystem: Platform.OS}),
      );
    } catch {
      return false;
    }
    store.dispatch(
      saveMutation({
        type: 'message.open',
        payload: {orderId: order.id, status},
      }),
    );
    return true;
  };
}
