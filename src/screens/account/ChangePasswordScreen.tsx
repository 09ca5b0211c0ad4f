import {LIMITS, validatePassword} from '@kilau/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormError,
  PasswordField,
  Screen,
  Footnote,
  useDiscardGuard,
  useToast,
} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {getErrorCode} from '../../services/api/ApiError';
import {useApi} from '../../store/api/useApi';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const {t} = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {control, handleSubmit, setError, setFocus, formState} = useForm({
    mode: 'onTouched',
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const {discardSheet, allowLeave} = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async body => {
    try {
      await api.post('/me/password', {body});
      showToast(t('account.passwordChanged'));
      allowLeave();
      // The user may have left while the request was in progress.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setError(
        getErrorCode(error) === 'wrong_password' ? 'currentPassword' : 'root',
        {message: getErrorMessage(error)},
      );
    }
  });

  return (
    <Screen
      title={t('account.changePassword')}
      footer={
        <>
          <FormError control={control} />
          <Button title={t('common.save')} onPress={handleSave} />
        </>
      }>
      <Card>
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('account.currentPassword')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label={t('account.newPassword')}
          hint={t('auth.passwordHint', {min: LIMITS.passwordMinLength})}
          autoComplete="new-password"
          validate={validatePassword}
        />
      </Card>
      <Footnote>{t('account.changePasswordHint')}</Footnote>
      {discardSheet}
    </Screen>
  );
}
