import type {RootState} from '../types';

export const selectDashboard = (state: RootState) => state.records.dashboard;
