import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Input, type InputProps} from '../forms/Input';
import {IconButton} from './IconButton';

interface SearchFieldProps extends Pick<
  InputProps,
  'autoFocus' | 'onSubmitEditing' | 'surface'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  /** An `IconButton` at the end of the field, such as a filter button. */
  action?: ReactNode;
}

export function SearchField({action, ...props}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <Input
      {...props}
      role="searchbox"
      aria-label={props.placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        <>
          {props.value !== '' && (
            <IconButton
              icon="close-circle"
              color="secondaryText"
              label={t('common.clearSearch')}
              onPress={() => props.onChangeText('')}
            />
          )}
          {action}
        </>
      }
    />
  );
}
