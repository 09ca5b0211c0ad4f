import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  FormError,
  Screen,
  Text,
  TextField,
} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {getErrorCode} from '../../services/api/ApiError';
import {useAppDispatch} from '../../store/hooks';
import {redeemInvite} from '../../store/session/thunks';

const INVITE_CODE_LENGTH = 8;

const normalizeInviteCode = (text: string) =>
  text.replace(/[\s-]/g, '').toUpperCase();

export function JoinBusinessScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {inviteCode: ''},
  });

  const handleJoin = handleSubmit(async ({inviteCode}) => {
    try {
      await dispatch(redeemInvite(normalizeInviteCode(inviteCode)));
    } catch (error) {
      const type = getErrorCode(error);
      const isCodeError =
        type === 'invite_expired' || type === 'invite_not_found';
      setError(isCodeError ? 'inviteCode' : 'root', {
        type,
        message: getErrorMessage(error),
      });
    }
  });

  return (
    <Screen
      title={t('auth.join.title')}
      footer={
        <>
          <FormError control={control} />
          <Button
            title={t('auth.join.submit')}
            loading={formState.isSubmitting}
            onPress={handleJoin}
          />
        </>
      }>
      <Card>
        <Text variant="detail" color="secondaryText">
          {t('auth.join.message', {length: INVITE_CODE_LENGTH})}
        </Text>
        <TextField
          control={control}
          name="inviteCode"
          label={t('auth.join.code')}
          large
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          validate={code =>
            normalizeInviteCode(code).length === INVITE_CODE_LENGTH
              ? null
              : t('auth.join.invalidLength', {length: INVITE_CODE_LENGTH})
          }
          returnKeyType="go"
          onSubmitEditing={handleJoin}
        />
      </Card>
      {formState.errors.inviteCode?.type === 'invite_expired' && (
        <Banner tone="primary" message={t('auth.join.expiredHint')} />
      )}
    </Screen>
  );
}
