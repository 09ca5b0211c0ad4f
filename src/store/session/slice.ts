import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Identity} from '../../services/session/Session';
import type {SignOutReason} from '../../services/session/SessionManager';

interface SessionChange {
  session: Identity | null;
  signOutReason: SignOutReason | null;
}

interface SessionState extends SessionChange {
  isRestored: boolean;
}

const initialState: SessionState = {
  isRestored: false,
  session: null,
  signOutReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (_state, action: PayloadAction<SessionChange>) => ({
      ...action.payload,
      isRestored: true,
    }),
  },
});

export const {sessionChanged} = sessionSlice.actions;
