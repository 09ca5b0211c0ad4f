import type {Language} from '@kilau/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type ThemePreference = 'system' | 'light' | 'dark';

export interface Preferences {
  language: Language;
  theme: ThemePreference;
  serverAddress: string;
  /** The branch that an owner last chose. */
  selectedBranchId: string | null;
}

const initialState: Preferences = {
  language: 'en',
  theme: 'system',
  serverAddress: '',
  selectedBranchId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...action.payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
