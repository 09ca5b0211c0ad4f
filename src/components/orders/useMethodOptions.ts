import {PAYMENT_METHODS, type PaymentMethod} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import type {Option} from '../controls/option';

export function useMethodOptions(): Option<PaymentMethod>[] {
  const {t} = useTranslation();
  return PAYMENT_METHODS.map(method => ({
    value: method,
    label: t(`common.method.${method}`),
  }));
}
