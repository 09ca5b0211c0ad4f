import type {LocalNotifications} from '../../adapters/notifications/LocalNotifications';
import {readJson} from '../../services/storage/readJson';
import {tryWrite} from '../../services/storage/StorageError';
import type {AppThunk} from '../types';
import {alertPermissionChanged, alertPromptAnswered} from './slice';

const PROMPT_ANSWERED_KEY = 'alerts/isPromptAnswered';

export const loadAlertPermission =
  (notifications: LocalNotifications): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {storage}) => {
    if (readJson<boolean>(storage, PROMPT_ANSWERED_KEY)) {
      dispatch(alertPromptAnswered());
    }
    dispatch(alertPermissionChanged(await notifications.getPermission()));
  };

export const closeAlertPrompt =
  (): AppThunk =>
  (dispatch, _getState, {storage}) => {
    tryWrite(() => storage.setItem(PROMPT_ANSWERED_KEY, 'true'));
    dispatch(alertPromptAnswered());
  };

export const requestAlertPermission =
  (notifications: LocalNotifications): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(alertPermissionChanged(await notifications.requestPermission()));
    dispatch(closeAlertPrompt());
  };
