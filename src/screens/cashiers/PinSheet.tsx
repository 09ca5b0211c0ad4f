import {useTranslation} from 'react-i18next';
import {Banner, BottomSheet, Button, useToast} from '../../components';
import {selectHasPin} from '../../store/cashiers/selectors';
import type {Cashier} from '../../store/cashiers/slice';
import {switchCashier} from '../../store/cashiers/thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/session/selectors';
import {PinPad} from './PinPad';
import {usePinFailureMessage} from './usePinFailureMessage';

interface PinSheetProps {
  /** `null` closes the sheet. */
  cashier: Cashier | null;
  onClose: () => void;
  onForgotPin: () => void;
  /** The cashier has left the list and needs their password. */
  onRemoved: (message: string) => void;
}

export function PinSheet({
  cashier,
  onClose,
  onForgotPin,
  onRemoved,
}: PinSheetProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const getFailureMessage = usePinFailureMessage();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const hasPin = useAppSelector(selectHasPin);

  async function handleComplete({userId, displayName}: Cashier, pin: string) {
    const result = await dispatch(switchCashier(userId, pin));
    const message = getFailureMessage(result, displayName);
    if (message === undefined) {
      showToast(t('cashiers.switched', {name: displayName}));
    } else if (result.outcome !== 'wrong') {
      onRemoved(message);
    }
    return message;
  }

  return (
    <BottomSheet
      visible={cashier !== null}
      title={cashier?.displayName}
      subtitle={t('cashiers.enterPin')}
      onClose={onClose}>
      {user && !hasPin && (
        <Banner message={t('cashiers.willSignOut', {name: user.displayName})} />
      )}
      {cashier && <PinPad onComplete={pin => handleComplete(cashier, pin)} />}
      <Button
        variant="link"
        size="compact"
        title={t('cashiers.forgotPin')}
        onPress={onForgotPin}
      />
    </BottomSheet>
  );
}
