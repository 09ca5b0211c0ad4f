import {useTranslation} from 'react-i18next';
import {Banner, Button, EmptyState, useToast} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector, useAppStore} from '../../store/hooks';
import {selectUnsentCount} from '../../store/outbox/selectors';
import {selectSessionStatus} from '../../store/session/selectors';
import {refreshSession} from '../../store/session/thunks';
import {SignOutButton} from '../account/SignOutButton';
import {AccountLink} from './AccountLink';
import {WelcomeLayout} from './WelcomeLayout';

export function DeactivatedScreen({navigation}: ScreenProps<'Deactivated'>) {
  const {t} = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const unsentCount = useAppSelector(selectUnsentCount);

  async function handleCheck() {
    try {
      await dispatch(refreshSession());
      if (selectSessionStatus(store.getState()) === 'deactivated') {
        showToast(t('auth.deactivated.unchanged'), 'neutral');
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <WelcomeLayout>
      {unsentCount > 0 && (
        <Banner
          message={t('account.signOut.unsentMessage', {count: unsentCount})}
        />
      )}
      <EmptyState
        icon="account-off-outline"
        tone="warning"
        title={t('auth.deactivated.title')}
        message={t('auth.deactivated.message')}
        action={{label: t('auth.deactivated.check'), onPress: handleCheck}}>
        <Button
          variant="link"
          title={t('auth.join.title')}
          onPress={() => navigation.navigate('JoinBusiness')}
        />
        <SignOutButton variant="plain" />
      </EmptyState>
      <AccountLink />
    </WelcomeLayout>
  );
}
