import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmSheet, useToast} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectUnsentCount} from '../../store/outbox/selectors';
import {signOut} from '../../store/session/thunks';

export function SignOutButton({variant}: {variant: 'secondary' | 'plain'}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const unsentCount = useAppSelector(selectUnsentCount);
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    try {
      await dispatch(signOut());
    } catch (error) {
      setIsConfirming(false);
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <>
      <Button
        variant={variant}
        icon="logout"
        title={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        icon={unsentCount > 0 ? 'cloud-upload-outline' : 'logout'}
        tone={unsentCount > 0 ? 'warning' : 'primary'}
        title={t('account.signOut.title')}
        message={
          unsentCount > 0
            ? t('account.signOut.unsentMessage', {count: unsentCount})
            : t('account.signOut.message')
        }
        confirmLabel={t('account.signOut.action')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
