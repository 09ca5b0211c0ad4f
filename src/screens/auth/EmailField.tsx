import {validateEmail} from '@kilau/domain';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../components';
import type {TextFieldProps} from '../../components/forms/TextField';

export function EmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      validate={validateEmail}
      {...props}
    />
  );
}
