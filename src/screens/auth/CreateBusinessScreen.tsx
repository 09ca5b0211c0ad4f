import {
  getUtcOffsetHours,
  TIME_ZONES,
  validateAddress,
  validateName,
  type TimeZone,
} from '@kilau/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormError,
  PickerField,
  Screen,
  Section,
  TextField,
  useDiscardGuard,
} from '../../components';
import {useFormat} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {createBusiness} from '../../store/session/thunks';

function getPhoneTimeZone(): TimeZone {
  const offsetHours = -new Date().getTimezoneOffset() / 60;
  return (
    TIME_ZONES.find(timeZone => getUtcOffsetHours(timeZone) === offsetHours) ??
    TIME_ZONES[0]
  );
}

export function CreateBusinessScreen() {
  const {t} = useTranslation();
  const {language} = useFormat();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const {control, handleSubmit, setError, setFocus, formState} = useForm({
    mode: 'onTouched',
    defaultValues: {
      name: '',
      branchName: '',
      branchAddress: '',
      timeZone: getPhoneTimeZone(),
    },
  });
  const {discardSheet} = useDiscardGuard(formState.isDirty);

  const handleCreate = handleSubmit(async values => {
    try {
      await dispatch(
        createBusiness({
          name: values.name.trim(),
          branchName: values.branchName.trim(),
          branchAddress: values.branchAddress.trim(),
          timeZone: values.timeZone,
          language,
        }),
      );
    } catch (error) {
      setError('root', {message: getErrorMessage(error)});
    }
  });

  return (
    <Screen
      title={t('auth.createBusiness.title')}
      footer={
        <>
          <FormError control={control} />
          <Button
            title={t('auth.createBusiness.submit')}
            onPress={handleCreate}
          />
        </>
      }>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('auth.createBusiness.name')}
          hint={t('auth.createBusiness.nameHint')}
          autoCapitalize="words"
          validate={validateName}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('branchName')}
        />
      </Card>
      <Section title={t('auth.createBusiness.firstBranch')}>
        <Card>
          <TextField
            control={control}
            name="branchName"
            label={t('auth.createBusiness.branchName')}
            hint={t('auth.createBusiness.branchNameHint')}
            autoCapitalize="words"
            validate={validateName}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('branchAddress')}
          />
          <TextField
            control={control}
            name="branchAddress"
            label={t('auth.createBusiness.branchAddress')}
            placeholder={t('common.optional')}
            autoComplete="street-address"
            multiline
            validate={validateAddress}
          />
          <PickerField
            control={control}
            name="timeZone"
            label={t('auth.createBusiness.timeZone')}
            options={TIME_ZONES.map(value => ({
              value,
              label: t(`common.timeZone.${value}`),
            }))}
          />
        </Card>
      </Section>
      {discardSheet}
    </Screen>
  );
}
