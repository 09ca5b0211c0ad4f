import {
  groupTypedAmount,
  parseQuantity,
  parseRupiah,
  validateAmount,
} from '@kilau/domain';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {FieldValidator} from './field';
import {TextField, type TextFieldProps} from './TextField';

// The form holds the typed text, so ambiguous input gets an error, not a guess.
interface NumericFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps<Values>,
  'validate'
> {
  /** Receives the parsed number, or `null` for unreadable text. */
  validate?: FieldValidator<number | null, Values>;
  /** Accepts an empty field. */
  optional?: boolean;
}

function NumericField<Values extends FieldValues>({
  parse,
  validate,
  optional = false,
  ...props
}: NumericFieldProps<Values> & {parse: (text: string) => number | null}) {
  const validateText: FieldValidator<string, Values> = (text, values) => {
    if (text.trim() === '') {
      return optional ? null : {code: 'required'};
    }
    return validate?.(parse(text), values);
  };
  return <TextField selectTextOnFocus {...props} validate={validateText} />;
}

/** Read the value with `parseRupiah`. */
export function MoneyField<Values extends FieldValues>(
  props: NumericFieldProps<Values>,
) {
  const {t} = useTranslation();
  const format = useFormat();

  function groupDigits(text: string) {
    const amount = parseRupiah(text);
    return amount === null ? text : format.number(amount);
  }

  return (
    <NumericField
      inputMode="numeric"
      prefix={t('common.currencySymbol')}
      validate={amount => validateAmount(amount)}
      formatOnChange={(previousText, text) =>
        groupTypedAmount(previousText, text, format.language)
      }
      formatOnBlur={groupDigits}
      {...props}
      parse={parseRupiah}
    />
  );
}

/** Read the value with `parseQuantity`. */
export function NumberField<Values extends FieldValues>({
  decimal = false,
  ...props
}: NumericFieldProps<Values> & {decimal?: boolean}) {
  return (
    <NumericField
      inputMode={decimal ? 'decimal' : 'numeric'}
      {...props}
      parse={parseQuantity}
    />
  );
}
