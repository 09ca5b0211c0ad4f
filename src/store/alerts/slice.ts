import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PermissionStatus} from '../../adapters/notifications/LocalNotifications';

interface AlertsState {
  /** `null` until it has been read from the system. */
  permission: PermissionStatus | null;
  isPromptAnswered: boolean;
}

const initialState: AlertsState = {permission: null, isPromptAnswered: false};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertPermissionChanged(state, action: PayloadAction<PermissionStatus>) {
      state.permission = action.payload;
    },
    alertPromptAnswered(state) {
      state.isPromptAnswered = true;
    },
  },
});

export const {alertPermissionChanged, alertPromptAnswered} =
  alertsSlice.actions;
