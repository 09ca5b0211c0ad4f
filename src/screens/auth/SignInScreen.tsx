import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  FormError,
  PasswordField,
} from '../../components';
import {useTheme} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectServerAddress} from '../../store/preferences/selectors';
import {selectSignOutReason} from '../../store/session/selectors';
import {signIn} from '../../store/session/thunks';
import {PinSignInButton} from '../cashiers/PinSignInButton';
import {EmailField} from './EmailField';
import {SignInLinks} from './SignInLinks';
import {WelcomeHeading, WelcomeLayout} from './WelcomeLayout';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const serverAddress = useAppSelector(selectServerAddress);
  const signOutReason = useAppSelector(selectSignOutReason);
  const {control, handleSubmit, getValues, setError, setFocus, formState} =
    useForm({defaultValues: {email: '', password: ''}});

  const handleSignIn = handleSubmit(async ({email, password}) => {
    try {
      await dispatch(signIn({email: email.trim(), password}));
    } catch (error) {
      setError('root', {message: getErrorMessage(error)});
    }
  });

  if (serverAddress === '') {
    return (
      <WelcomeLayout>
        <EmptyState
          icon="server-outline"
          title={t('auth.server.missingTitle')}
          message={t('auth.server.explanation')}
          action={{
            label: t('auth.server.enter'),
            onPress: () => navigation.navigate('ServerAddress'),
          }}
        />
        <SignInLinks />
      </WelcomeLayout>
    );
  }

  return (
    <WelcomeLayout>
      <WelcomeHeading
        title={t('auth.signIn.title')}
        message={t('auth.signIn.message')}
      />
      {signOutReason === 'expired' && !formState.isSubmitted && (
        <Banner message={t('auth.signIn.expired')} />
      )}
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
        returnKeyType="go"
        onSubmitEditing={handleSignIn}
      />
      <Button
        variant="link"
        size="compact"
        title={t('auth.signIn.forgotPassword')}
        onPress={() =>
          navigation.navigate('ForgotPassword', {email: getValues('email')})
        }
        style={tw`-my-3 -mr-3 self-end`}
      />
      <FormError control={control} />
      <Button
        title={t('auth.signIn.submit')}
        loading={formState.isSubmitting}
        onPress={handleSignIn}
      />
      <PinSignInButton />
      <Button
        variant="secondary"
        title={t('auth.signIn.createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <SignInLinks />
    </WelcomeLayout>
  );
}
