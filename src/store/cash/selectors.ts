import type {RootState} from '../types';

/** The selected branch's, newest first. */
export const selectExpenses = (state: RootState) => state.records.expenses.list;

/** The selected branch's, newest first. */
export const selectDrawerEvents = (state: RootState) =>
  state.records.drawerEvents.list;
