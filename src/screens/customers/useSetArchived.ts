import {useTranslation} from 'react-i18next';
import {useToast} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {saveMutation} from '../../store/outbox/thunks';

/** Returns a function that archives or restores a customer and reports the result. */
export function useSetArchived() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return (customerId: string, archived: boolean) => {
    const result = dispatch(
      saveMutation({
        type: 'customer.update',
        payload: {customerId, changes: {archived}},
      }),
    );
    if (result.saved) {
      showToast(
        archived ? t('customers.archivedToast') : t('customers.restoredToast'),
      );
    } else {
      showToast(getErrorMessage(result.errorCode), 'danger');
    }
  };
}
