import {LIMITS, validateName, validatePassword} from '@kilau/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormError,
  PasswordField,
  Screen,
  TextField,
  useDiscardGuard,
} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {getErrorCode} from '../../services/api/ApiError';
import {useAppDispatch} from '../../store/hooks';
import {signUp} from '../../store/session/thunks';
import {EmailField} from './EmailField';

export function SignUpScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const {control, handleSubmit, setError, setFocus, formState} = useForm({
    mode: 'onTouched',
    defaultValues: {displayName: '', email: '', password: ''},
  });
  const {discardSheet} = useDiscardGuard(formState.isDirty);

  const handleSignUp = handleSubmit(async ({displayName, email, password}) => {
    try {
      await dispatch(
        signUp({
          displayName: displayName.trim(),
          email: email.trim(),
          password,
        }),
      );
    } catch (error) {
      setError(getErrorCode(error) === 'email_taken' ? 'email' : 'root', {
        message: getErrorMessage(error),
      });
    }
  });

  return (
    <Screen
      title={t('auth.signUp.title')}
      footer={
        <>
          <FormError control={control} />
          <Button
            title={t('auth.signUp.submit')}
            loading={formState.isSubmitting}
            onPress={handleSignUp}
          />
        </>
      }>
      <Card>
        <TextField
          control={control}
          name="displayName"
          label={t('auth.signUp.name')}
          hint={t('auth.signUp.nameHint')}
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          validate={validateName}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint', {min: LIMITS.passwordMinLength})}
          autoComplete="new-password"
          validate={validatePassword}
          returnKeyType="go"
          onSubmitEditing={handleSignUp}
        />
      </Card>
      {discardSheet}
    </Screen>
  );
}
