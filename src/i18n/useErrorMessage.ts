import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../services/api/ApiError';
import errors from './en/errors.json';

type TranslatedErrorCode = Exclude<keyof typeof errors, 'validation'>;

// A newer server may send a code that this version of the app does not know.
function isTranslated(code: string): code is TranslatedErrorCode {
  return code !== 'validation' && code in errors;
}

/** Returns a function that translates an error code or a caught error. */
export function useErrorMessage() {
  const {t} = useTranslation();
  return useCallback(
    (error: unknown) => {
      const code = typeof error === 'string' ? error : getErrorCode(error);
      return t(`errors.${isTranslated(code) ? code : 'unknown_error'}`);
    },
    [t],
  );
}
