import type {UnknownAction} from '@reduxjs/toolkit';

import {type DatabaseChange, databaseChanged} from '../records/actions';

type OutboxState = Pick<
  DatabaseChange,
  'entries' | 'unsentCount' | 'quarantinedRecords'
>;

const initialState: OutboxState = {
  entries: [],
  unsentCount: 0,
  quarantinedRecords: [],
};

/** Written without Immer, which would freeze each of thousands of entries. */
export function outboxReducer(
  state = initialState,
  action: UnknownAction,
): OutboxState {
  if (!databaseChanged.match(action)) {
    return state;
  }
  const {entries, unsentCount, quarantinedRecords} = action.payload;
  return {entries, unsentCount, quarantinedRecords};
}
