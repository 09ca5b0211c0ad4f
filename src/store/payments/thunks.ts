import {
  allocateOldestFirst,
  type Order,
  type PaymentInput,
} from '@kilau/domain';
import {createId, saveMutation} from '../outbox/thunks';
import type {AppDispatch} from '../types';

/** Saves one mutation that applies the amount to the orders, oldest first. */
export const payOrders =
  (orders: readonly Order[], {id, amount, method}: PaymentInput) =>
  (dispatch: AppDispatch) => {
    const [firstOrder] = orders;
    if (firstOrder && orders.length === 1) {
      return dispatch(
        saveMutation({
          id,
          type: 'payment.create',
          payload: {orderId: firstOrder.id, amount, method},
        }),
      );
    }
    const allocations = allocateOldestFirst(orders, amount).map(allocation => ({
      ...allocation,
      id: dispatch(createId()),
    }));
    return dispatch(
      saveMutation({id, type: 'payment.split', payload: {method, allocations}}),
    );
  };
