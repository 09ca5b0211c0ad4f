import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsOnline, selectSyncErrorCode} from '../../store/sync/selectors';
import {syncRequested} from '../../store/sync/slice';
import {ErrorState} from '../feedback/ErrorState';

/** Stands in for the orders of a branch that this phone has not downloaded yet. */
export function BranchDownloadState({skeleton}: {skeleton: ReactNode}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const errorCode = useAppSelector(state =>
    selectIsOnline(state) ? selectSyncErrorCode(state) : 'network_error',
  );
  if (!errorCode) {
    return skeleton;
  }
  return (
    <ErrorState
      title={t('orders.notDownloaded')}
      message={getErrorMessage(errorCode)}
      onRetry={() => dispatch(syncRequested())}
    />
  );
}
