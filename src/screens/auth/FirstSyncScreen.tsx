import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {EmptyState, ErrorState} from '../../components';
import {useTheme} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectIsOnline,
  selectIsSyncing,
  selectSyncErrorCode,
} from '../../store/sync/selectors';
import {syncRequested} from '../../store/sync/slice';
import {SignOutButton} from '../account/SignOutButton';
import {WelcomeLayout} from './WelcomeLayout';

export function FirstSyncScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isSyncing = useAppSelector(selectIsSyncing);
  const errorCode = useAppSelector(state =>
    selectIsOnline(state) ? selectSyncErrorCode(state) : 'network_error',
  );

  if (errorCode && !isSyncing) {
    return (
      <WelcomeLayout>
        <ErrorState
          title={t('auth.firstSync.failed')}
          message={getErrorMessage(errorCode)}
          onRetry={() => dispatch(syncRequested())}
        />
        <SignOutButton variant="plain" />
      </WelcomeLayout>
    );
  }

  return (
    <WelcomeLayout>
      <EmptyState
        icon="cloud-download-outline"
        title={t('auth.firstSync.title')}
        message={t('auth.firstSync.message')}>
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          size="large"
          color={colors.primaryText}
        />
      </EmptyState>
    </WelcomeLayout>
  );
}
