import type {Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {selectMemberById} from '../../../store/business/selectors';
import {selectCustomerById} from '../../../store/customers/selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectOrderById} from '../../../store/orders/selectors';
import type {RootState} from '../../../store/types';

export function useOrders(orderIds: readonly string[]): Order[] {
  return useSelector(
    (state: RootState) =>
      orderIds.flatMap(id => selectOrderById(state, id) ?? []),
    shallowEqual,
  );
}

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
