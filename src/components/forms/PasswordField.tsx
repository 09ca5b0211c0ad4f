import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/IconButton';
import {TextField, type TextFieldProps} from './TextField';

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      validate={password => (password ? null : {code: 'required'})}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="secondaryText"
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
