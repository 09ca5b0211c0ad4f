import {selectAllOrders} from '../orders/selectors';
import type {RootState} from '../types';

export const selectAlertPermission = (state: RootState) =>
  state.alerts.permission;

/** The app asks once, and only when there is an order to be reminded of. */
export const selectShouldPromptForAlerts = (state: RootState) =>
  selectAlertPermission(state) === 'undetermined' &&
  !state.alerts.isPromptAnswered &&
  selectAllOrders(state).length > 0;
