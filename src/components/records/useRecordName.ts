import {useTranslation} from 'react-i18next';
import {selectMemberById} from '../../store/business/selectors';
import {selectCustomerById} from '../../store/customers/selectors';
import {useAppSelector} from '../../store/hooks';

export function useCustomerName(customerId: string): string {
  const {t} = useTranslation();
  return (
    useAppSelector(state => selectCustomerById(state, customerId)?.name) ??
    t('orders.unknownCustomer')
  );
}

export function useMemberName(memberId: string): string {
  const {t} = useTranslation();
  return (
    useAppSelector(state => selectMemberById(state, memberId)?.displayName) ??
    t('orders.unknownMember')
  );
}
