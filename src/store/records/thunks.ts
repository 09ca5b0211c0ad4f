import type {Business} from '@kilau/domain';

import type {RecordLists} from '../../services/cache/recordKinds';
import {tryWrite} from '../../services/storage/StorageError';
import {syncRequested} from '../sync/slice';
import type {AppThunk} from '../types';
import {publishDatabase} from './publishDatabase';

/** Shows records that a route returned at once, without waiting for a pull. */
export const cacheRecords =
  ({business, ...lists}: RecordLists & {business?: Business}): AppThunk =>
  (dispatch, _getState, {database}) => {
    const records = {...lists, businesses: business && [business]};
    // If storage is full, the pull meets the same failure and reports it.
    tryWrite(() => database?.putRecords(records));
    dispatch(publishDatabase());
    dispatch(syncRequested());
  };
