import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ConfirmSheet, useToast} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {CurrentMember} from '../../services/session/Session';
import {selectHasPin} from '../../store/cashiers/selectors';
import {startAddingCashier} from '../../store/cashiers/thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/sync/selectors';

export function AddCashierButton({member}: {member: CurrentMember}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const hasPin = useAppSelector(selectHasPin);
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);
  const needsPin = member.role === 'employee' && !hasPin;

  async function handleGoToSignIn() {
    try {
      await dispatch(startAddingCashier());
    } catch (error) {
      setIsConfirming(false);
      showToast(getErrorMessage(error), 'danger');
    }
  }

  function handleSetPin() {
    setIsConfirming(false);
    navigation.navigate('SetPin');
  }

  return (
    <>
      {!isOnline && (
        <Banner icon="wifi-off" message={t('cashiers.addOffline')} />
      )}
      <Button
        variant={needsPin ? 'secondary' : 'primary'}
        icon="account-plus-outline"
        title={t('cashiers.add')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        icon={needsPin ? 'dialpad' : 'account-plus-outline'}
        title={t(needsPin ? 'cashiers.pinFirst' : 'cashiers.addTitle')}
        message={t(needsPin ? 'cashiers.noPin' : 'cashiers.addMessage')}
        confirmLabel={t(needsPin ? 'cashiers.setPin' : 'cashiers.goToSignIn')}
        onConfirm={needsPin ? handleSetPin : handleGoToSignIn}
        onClose={() => setIsConfirming(false)}>
        {member.role === 'owner' && (
          <Banner
            message={t('cashiers.willSignOut', {name: member.displayName})}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
