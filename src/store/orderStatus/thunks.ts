import type {MutationPayloads, Order} from '@kilau/domain';
import {saveMutation} from '../outbox/thunks';
import type {AppThunk} from '../types';

type StatusChange = Omit<MutationPayloads['status.change'], 'orderId'>;

// Each thunk returns the first error code, or `undefined` when all orders were saved.

export const changeStatuses =
  (
    orders: readonly Order[],
    change: StatusChange,
  ): AppThunk<string | undefined> =>
  dispatch =>
    orders
      .map(order =>
        dispatch(
          saveMutation({
            type: 'status.change',
            payload: {...change, orderId: order.id},
          }),
        ),
      )
      .find(result => !result.saved)?.errorCode;

export const assignRack =
  (
    orders: readonly Order[],
    rackLocation: string | null,
  ): AppThunk<string | undefined> =>
  dispatch =>
    orders
      .map(order =>
        dispatch(
          saveMutation({
            type: 'order.update',
            payload: {orderId: order.id, changes: {rackLocation}},
          }),
        ),
      )
      .find(result => !result.saved)?.errorCode;
