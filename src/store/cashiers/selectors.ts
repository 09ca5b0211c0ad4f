import {createSelector} from '@reduxjs/toolkit';

import {selectMembers} from '../business/selectors';
import {selectOptionalMember, selectUser} from '../session/selectors';
import type {RootState} from '../types';

const selectCashiers = (state: RootState) => state.cashiers.list;

const selectSuspendedCashiers = createSelector(
  [selectCashiers, selectUser],
  (cashiers, user) => cashiers.filter(({userId}) => userId !== user?.id),
);

/** Those who can take over: the current branch's, or all while signed out. */
export const selectOtherCashiers = createSelector(
  [selectSuspendedCashiers, (state: RootState) => state.records.branch?.id],
  (cashiers, branchId) =>
    cashiers.filter(
      cashier => branchId === undefined || cashier.branchId === branchId,
    ),
);

/** Those whom the owner has deactivated or moved since they last used the phone. */
export const selectDepartedCashiers = createSelector(
  [selectSuspendedCashiers, selectMembers],
  (cashiers, members) =>
    cashiers.filter(cashier =>
      members.some(
        ({id, active, branchId}) =>
          id === cashier.memberId && (!active || branchId !== cashier.branchId),
      ),
    ),
);

export const selectHasPin = (state: RootState) =>
  selectCashiers(state).some(({userId}) => userId === selectUser(state)?.id);

/** True when the top bar has to say who is at the counter. */
export const selectIsSharedPhone = (state: RootState) =>
  selectOtherCashiers(state).length > 0;

export const selectShouldOfferPin = (state: RootState) =>
  state.cashiers.isAddingCashier &&
  selectOptionalMember(state)?.role === 'employee' &&
  !selectHasPin(state);
