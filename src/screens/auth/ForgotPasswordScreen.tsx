import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Card, FormError, Screen, Text} from '../../components';
import {useFormat} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {useApi} from '../../store/api/useApi';
import {EmailField} from './EmailField';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const api = useApi();
  const getErrorMessage = useErrorMessage();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {email: route.params?.email ?? ''},
  });

  const handleSend = handleSubmit(async values => {
    const email = values.email.trim();
    try {
      await api.post('/auth/password-reset', {body: {email, language}});
      navigation.navigate('ResetPassword', {email});
    } catch (error) {
      setError('root', {message: getErrorMessage(error)});
    }
  });

  return (
    <Screen
      title={t('auth.forgot.title')}
      footer={
        <>
          <FormError control={control} />
          <Button
            title={t('auth.forgot.submit')}
            loading={formState.isSubmitting}
            onPress={handleSend}
          />
        </>
      }>
      <Card>
        <Text variant="detail" color="secondaryText">
          {t('auth.forgot.message')}
        </Text>
        <EmailField
          control={control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={handleSend}
        />
      </Card>
    </Screen>
  );
}
