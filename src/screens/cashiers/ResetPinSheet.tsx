import {useTranslation} from 'react-i18next';
import {ConfirmSheet, useToast} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {Cashier} from '../../store/cashiers/slice';
import {removeCashier} from '../../store/cashiers/thunks';
import {useAppDispatch} from '../../store/hooks';

interface ResetPinSheetProps {
  /** `null` closes the sheet. */
  cashier: Cashier | null;
  onClose: () => void;
  onRemoved: (message: string) => void;
}

export function ResetPinSheet({
  cashier,
  onClose,
  onRemoved,
}: ResetPinSheetProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const name = cashier?.displayName;

  async function handleConfirm({userId}: Cashier) {
    try {
      await dispatch(removeCashier(userId));
      onRemoved(t('cashiers.sessionEnded', {name}));
    } catch (error) {
      onClose();
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <ConfirmSheet
      visible={cashier !== null}
      tone="warning"
      icon="lock-reset"
      title={t('cashiers.forgotTitle', {name})}
      message={t('cashiers.forgotMessage', {name})}
      confirmLabel={t('cashiers.forgotConfirm')}
      onConfirm={() => cashier && handleConfirm(cashier)}
      onClose={onClose}
    />
  );
}
