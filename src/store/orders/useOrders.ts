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
