import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppStore} from '../../store/hooks';
import {selectOrderFailedEntries} from '../../store/outbox/selectors';
import {retryEntries} from '../../store/outbox/thunks';
import {useToast} from '../feedback/Toast';

/** Returns a function that queues the order's failed changes again. */
export function useRetryUpload(orderId: string) {
  const store = useAppStore();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return () => {
    const mutationIds = selectOrderFailedEntries(store.getState(), orderId).map(
      entry => entry.mutation.id,
    );
    if (!store.dispatch(retryEntries(mutationIds))) {
      showToast(getErrorMessage('storage_failed'), 'danger');
    }
  };
}
