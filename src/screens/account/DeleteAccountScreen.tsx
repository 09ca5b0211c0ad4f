import {addDays, LIMITS} from '@kilau/domain';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  FormError,
  ListGroup,
  ListRow,
  PasswordField,
  Screen,
  Text,
  useToast,
} from '../../components';
import {useFormat} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {getErrorCode} from '../../services/api/ApiError';
import {useApi} from '../../store/api/useApi';
import {selectBusiness} from '../../store/business/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectUnsentCount} from '../../store/outbox/selectors';
import {selectIsOwner} from '../../store/session/selectors';
import {signOutDeletedAccount} from '../../store/session/thunks';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const {today} = useFormat();
  const api = useApi();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const ownedBusinessName = useAppSelector(state =>
    selectIsOwner(state) ? selectBusiness(state).name : null,
  );
  const unsentCount = useAppSelector(selectUnsentCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const {control, handleSubmit, getValues, setError} = useForm({
    defaultValues: {password: ''},
  });

  // The export's own default is only the current month.
  function handleExport() {
    navigation.navigate('Export', {
      from: addDays(today, 1 - LIMITS.reportRangeDays),
      to: today,
    });
  }

  async function handleDelete() {
    try {
      await api.delete('/me', {body: getValues()});
      showToast(t('account.delete.done'));
      await dispatch(signOutDeletedAccount());
    } catch (error) {
      setIsConfirming(false);
      setError(getErrorCode(error) === 'wrong_password' ? 'password' : 'root', {
        message: getErrorMessage(error),
      });
    }
  }

  return (
    <Screen
      title={t('account.delete.title')}
      footer={
        <>
          <FormError control={control} />
          <Button
            variant="danger"
            title={t('account.delete.submit')}
            onPress={handleSubmit(() => setIsConfirming(true))}
          />
        </>
      }>
      {ownedBusinessName === null ? (
        <Banner tone="neutral" message={t('account.delete.employeeMessage')} />
      ) : (
        <>
          <Banner
            tone="danger"
            message={t('account.delete.ownerMessage', {
              name: ownedBusinessName,
            })}
          />
          <ListGroup>
            <ListRow
              icon="tray-arrow-down"
              title={t('account.delete.export')}
              subtitle={t('account.delete.exportHint')}
              onPress={handleExport}
            />
          </ListGroup>
        </>
      )}
      {unsentCount > 0 && (
        <Banner message={t('account.delete.unsent', {count: unsentCount})} />
      )}
      <Card>
        <Text variant="detail" color="secondaryText">
          {t('account.delete.passwordPrompt')}
        </Text>
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
        />
      </Card>
      <ConfirmSheet
        visible={isConfirming}
        tone="danger"
        icon="account-remove-outline"
        title={
          ownedBusinessName === null
            ? t('account.delete.confirmTitle')
            : t('account.delete.confirmOwnerTitle', {name: ownedBusinessName})
        }
        message={t('account.delete.confirmMessage')}
        confirmLabel={t('account.delete.confirm')}
        onConfirm={handleDelete}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
