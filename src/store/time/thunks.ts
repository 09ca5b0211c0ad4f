import {timeChanged} from '../records/actions';
import type {AppThunk} from '../types';

/** The exact time, as an ISO 8601 string. */
export const getCurrentTime =
  (): AppThunk<string> =>
  (_dispatch, _getState, {businessClock}) =>
    businessClock.getTimestamp();

export const updateCurrentTime = (): AppThunk => dispatch => {
  dispatch(timeChanged(dispatch(getCurrentTime())));
};
