import type {Order} from '@kilau/domain';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../hooks';
import {selectOrderById} from './selectors';

/** The current state of those `orderIds` that are in the selected branch. */
export function useOrders(orderIds: readonly string[]): Order[] {
  return useAppSelector(
    state => orderIds.flatMap(id => selectOrderById(state, id) ?? []),
    shallowEqual,
  );
}

/** For a sheet, whose props are fixed when it opens although a sync can change the order. */
export function useLatestOrder(order: Order): Order {
  return useAppSelector(state => selectOrderById(state, order.id)) ?? order;
}
