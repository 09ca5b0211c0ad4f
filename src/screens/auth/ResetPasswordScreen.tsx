import {LIMITS, validatePassword} from '@kilau/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormError,
  PasswordField,
  Screen,
  Text,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../components';
import {useFormat} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {getErrorCode} from '../../services/api/ApiError';
import {useApi} from '../../store/api/useApi';
import {useAppDispatch} from '../../store/hooks';
import {signInWithTokens} from '../../store/session/thunks';

const RESET_CODE_PATTERN = /^\d{8}$/;

const removeSpaces = (text: string) => text.replace(/\s/g, '');

export function ResetPasswordScreen({route}: ScreenProps<'ResetPassword'>) {
  const {email} = route.params;
  const {t} = useTranslation();
  const {language} = useFormat();
  const api = useApi();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {control, handleSubmit, setError, formState} = useForm({
    mode: 'onTouched',
    defaultValues: {code: '', password: ''},
  });
  const {discardSheet} = useDiscardGuard(formState.isDirty);

  const handleReset = handleSubmit(async ({code, password}) => {
    try {
      const tokens = await api.post('/auth/password-reset/confirm', {
        body: {email, code: removeSpaces(code), password},
      });
      showToast(t('account.passwordChanged'));
      await dispatch(signInWithTokens(tokens));
    } catch (error) {
      setError(getErrorCode(error) === 'invalid_reset_code' ? 'code' : 'root', {
        message: getErrorMessage(error),
      });
    }
  });

  async function handleResend() {
    try {
      await api.post('/auth/password-reset', {body: {email, language}});
      showToast(t('auth.reset.resent'));
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <Screen
      title={t('auth.reset.title')}
      footer={
        <>
          <FormError control={control} />
          <Button
            title={t('auth.reset.submit')}
            loading={formState.isSubmitting}
            onPress={handleReset}
          />
        </>
      }>
      <Card>
        <Text variant="detail" color="secondaryText">
          {t('auth.reset.message', {email})}
        </Text>
        <TextField
          control={control}
          name="code"
          label={t('auth.reset.code')}
          icon="dialpad"
          inputMode="numeric"
          autoComplete="one-time-code"
          validate={code =>
            RESET_CODE_PATTERN.test(removeSpaces(code))
              ? null
              : t('auth.reset.invalidCode')
          }
        />
        <PasswordField
          control={control}
          name="password"
          label={t('account.newPassword')}
          hint={t('auth.passwordHint', {min: LIMITS.passwordMinLength})}
          autoComplete="new-password"
          validate={validatePassword}
          returnKeyType="go"
          onSubmitEditing={handleReset}
        />
      </Card>
      <Button
        variant="link"
        title={t('auth.reset.resend')}
        onPress={handleResend}
      />
      {discardSheet}
    </Screen>
  );
}
