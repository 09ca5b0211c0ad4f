import {getCashEntries, getDrawerShifts} from '@kilau/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectDrawerEvents, selectExpenses} from '../cash/selectors';
import {selectAllOrders} from '../orders/selectors';
import type {RootState} from '../types';

/** The selected branch's cash movements, earliest first. */
export const selectCashEntries = createSelector(
  [selectAllOrders, selectExpenses, selectDrawerEvents],
  (orders, expenses, drawerEvents) =>
    getCashEntries({orders, expenses, drawerEvents}),
);

/** Latest first. */
export const selectDrawerShifts = createSelector(
  [selectDrawerEvents, selectCashEntries],
  getDrawerShifts,
);

export function selectOpenShift(state: RootState) {
  const [shift] = selectDrawerShifts(state);
  return shift?.close === null ? shift : undefined;
}

/** Also finds the shift that `openingId` has joined since. */
export function selectShiftByOpeningId(state: RootState, openingId: string) {
  return selectDrawerShifts(state).find(({opening, joinedOpenings}) =>
    [opening, ...joinedOpenings].some(({id}) => id === openingId),
  );
}
