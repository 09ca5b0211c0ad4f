import type {ValidationResult} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../context/FormatContext';

/** Returns a function that translates a domain validator's result. */
export function useValidationMessage() {
  const {t} = useTranslation();
  const format = useFormat();
  return (result: ValidationResult): string | undefined =>
    result
      ? t(`errors.validation.${result.code}`, {
          min: format.number(result.min ?? 0),
          max: format.number(result.max ?? 0),
        })
      : undefined;
}
