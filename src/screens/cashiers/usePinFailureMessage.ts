import {useTranslation} from 'react-i18next';
import type {PinResult} from '../../store/cashiers/thunks';

/** Returns a function that explains a refused PIN, or gives `undefined` for an accepted one. */
export function usePinFailureMessage() {
  const {t} = useTranslation();
  return (result: PinResult, name: string) => {
    switch (result.outcome) {
      case 'accepted':
        return undefined;
      case 'wrong':
        return t('cashiers.wrongPin', {count: result.remainingAttemptCount});
      default:
        return t(`cashiers.${result.outcome}`, {name});
    }
  };
}
