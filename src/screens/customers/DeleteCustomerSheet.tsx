import type {Customer} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, ErrorBanner, type SheetProps} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {getErrorCode} from '../../services/api/ApiError';
import {useApi} from '../../store/api/useApi';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectRecordSyncState} from '../../store/outbox/selectors';
import {cacheRecords} from '../../store/records/thunks';
import {useSetArchived} from './useSetArchived';

interface DeleteCustomerSheetProps extends SheetProps {
  customer: Customer;
  onDeleted: () => void;
}

/** Deletes a customer without orders, and offers to archive one who has any. */
export function DeleteCustomerSheet({
  customer,
  onDeleted,
  ...sheetProps
}: DeleteCustomerSheetProps) {
  const {t} = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const setArchived = useSetArchived();
  const getErrorMessage = useErrorMessage();
  const isSynced = useAppSelector(
    state => selectRecordSyncState(state, customer.id) === 'synced',
  );
  const [errorCode, setErrorCode] = useState<ReturnType<typeof getErrorCode>>();
  const {name} = customer;

  async function handleDelete() {
    try {
      const tombstone = await api.delete('/customers/{id}', {
        path: {id: customer.id},
      });
      sheetProps.onClose();
      onDeleted();
      dispatch(cacheRecords({customers: [tombstone]}));
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
  }

  function handleArchive() {
    sheetProps.onClose();
    setArchived(customer.id, true);
  }

  // The server may know of an order that this phone has not pulled yet.
  if (customer.hasOrders || errorCode === 'customer_has_orders') {
    return (
      <ConfirmSheet
        {...sheetProps}
        tone="warning"
        icon="archive-outline"
        title={t('customers.delete.blockedTitle')}
        message={t('customers.delete.blockedMessage', {name})}
        confirmLabel={t('customers.archive')}
        onConfirm={handleArchive}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      tone="danger"
      icon="trash-can-outline"
      title={t('customers.delete.title', {name})}
      message={t('customers.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={handleDelete}>
      {errorCode && (
        <ErrorBanner
          message={
            isSynced
              ? getErrorMessage(errorCode)
              : t('customers.delete.notSynced')
          }
        />
      )}
    </ConfirmSheet>
  );
}
