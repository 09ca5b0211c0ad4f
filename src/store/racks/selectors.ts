import {compareText} from '@kilau/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectAllOrders} from '../orders/selectors';

const SUGGESTION_COUNT = 12;

/** The racks of the latest orders, by name. Empty in a shop that uses no racks. */
export const selectRecentRacks = createSelector([selectAllOrders], orders =>
  [...new Set(orders.flatMap(order => order.rackLocation ?? []))]
    .slice(0, SUGGESTION_COUNT)
    .sort(compareText),
);
