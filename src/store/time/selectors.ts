import type {RootState} from '../types';

export const selectDayContext = (state: RootState) => state.records.day;

/** The selected branch's business date. */
export const selectToday = (state: RootState) => state.records.day.today;

/** An ISO 8601 string that changes once a minute. */
export const selectCurrentTime = (state: RootState) => state.records.day.now;
