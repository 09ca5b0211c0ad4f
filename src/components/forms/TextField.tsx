import {useController, type FieldValues} from 'react-hook-form';
import {useValidationMessage} from '../../i18n/useValidationMessage';
import type {FieldBinding, FieldValidator} from './field';
import {Input, type InputProps} from './Input';

export interface TextFieldProps<Values extends FieldValues>
  extends
    FieldBinding<Values, string>,
    Omit<InputProps, 'value' | 'error' | 'ref' | 'onBlur'> {
  label: string;
  validate?: FieldValidator<string, Values>;
  /** Rewrites the text after each edit. */
  formatOnChange?: (previousText: string, text: string) => string;
  /** Rewrites the text when the field loses focus. */
  formatOnBlur?: (text: string) => string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  validate,
  formatOnChange,
  formatOnBlur,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>) {
  const getValidationMessage = useValidationMessage();
  const {field, fieldState} = useController({
    control,
    name,
    rules: {
      validate: (text, values) => {
        const result = validate?.(text, values) ?? null;
        return typeof result === 'string'
          ? result
          : getValidationMessage(result);
      },
    },
  });

  function handleChangeText(typedText: string) {
    const text = formatOnChange?.(field.value, typedText) ?? typedText;
    field.onChange(text);
    onChangeText?.(text);
  }

  function handleBlur() {
    const formattedText = formatOnBlur?.(field.value) ?? field.value;
    if (formattedText !== field.value) {
      field.onChange(formattedText);
    }
    field.onBlur();
  }

  return (
    <Input
      {...inputProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  );
}
