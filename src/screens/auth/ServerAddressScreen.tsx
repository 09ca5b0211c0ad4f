import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Screen,
  Text,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../components';
import {useAdapters} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {
  isServerHealthy,
  parseServerAddress,
} from '../../services/api/serverAddress';
import {selectIsSharedPhone} from '../../store/cashiers/selectors';
import {changeServerAddress} from '../../store/cashiers/thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectServerAddress} from '../../store/preferences/selectors';

export function ServerAddressScreen({
  navigation,
}: ScreenProps<'ServerAddress'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {httpTransport} = useAdapters();
  const currentAddress = useAppSelector(selectServerAddress);
  const isSharedPhone = useAppSelector(selectIsSharedPhone);
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {address: currentAddress},
  });
  const {discardSheet, allowLeave} = useDiscardGuard(formState.isDirty);

  async function saveAddress(serverAddress: string) {
    try {
      await dispatch(changeServerAddress(serverAddress));
      showToast(t('auth.server.connected'));
      allowLeave();
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setError('address', {message: getErrorMessage(error)});
    }
  }

  const handleConnect = handleSubmit(async ({address}) => {
    const serverAddress = parseServerAddress(address);
    if (serverAddress === null) {
      setError('address', {message: t('auth.server.invalid')});
    } else if (await isServerHealthy(httpTransport, serverAddress)) {
      await saveAddress(serverAddress);
    } else {
      setError('address', {message: t('auth.server.unreachable')});
    }
  });

  return (
    <Screen
      title={t('auth.server.title')}
      footer={
        <Button
          title={t('auth.server.submit')}
          loading={formState.isSubmitting}
          onPress={handleConnect}
        />
      }>
      <Card>
        <Text variant="detail" color="secondaryText">
          {t('auth.server.explanation')}
        </Text>
        <TextField
          control={control}
          name="address"
          label={t('auth.server.address')}
          placeholder={t('auth.server.example')}
          icon="server-outline"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={handleConnect}
        />
      </Card>
      {isSharedPhone && <Banner message={t('auth.server.removesPins')} />}
      {discardSheet}
    </Screen>
  );
}
