import {parseTrackingToken} from '@kilau/domain';
import {
  selectBranchById,
  selectCurrentBranch,
} from '../../store/business/selectors';
import {selectOrderByTrackingToken} from '../../store/orders/selectors';
import {fetchOrders} from '../../store/orders/thunks';
import {selectIsOnline} from '../../store/sync/selectors';
import type {AppThunk} from '../../store/types';

export type ScanResult =
  | {type: 'found'; orderId: string}
  | {type: 'otherBranch'; orderId: string; branchName: string}
  | {type: 'notKilau' | 'notFound' | 'notOnPhone'};

/** Looks on the phone first, so a scan works offline and never waits for the network needlessly. */
export function findScannedOrder(code: string): AppThunk<Promise<ScanResult>> {
  return async (dispatch, getState) => {
    const trackingToken = parseTrackingToken(code);
    if (!trackingToken) {
      return {type: 'notKilau'};
    }
    const cachedOrder = selectOrderByTrackingToken(getState(), trackingToken);
    if (cachedOrder) {
      return {type: 'found', orderId: cachedOrder.id};
    }
    if (!selectIsOnline(getState())) {
      return {type: 'notOnPhone'};
    }

    const response = await dispatch(fetchOrders({trackingToken})).catch(
      () => null,
    );
    const order = response?.orders[0];
    if (!order) {
      return {type: response ? 'notFound' : 'notOnPhone'};
    }
    if (order.branchId === selectCurrentBranch(getState()).id) {
      return {type: 'found', orderId: order.id};
    }
    return {
      type: 'otherBranch',
      orderId: order.id,
      branchName: selectBranchById(getState(), order.branchId)?.name ?? '',
    };
  };
}
