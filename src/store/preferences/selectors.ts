import type {RootState} from '../types';

export const selectLanguage = (state: RootState) => state.preferences.language;

export const selectThemePreference = (state: RootState) =>
  state.preferences.theme;

export const selectServerAddress = (state: RootState) =>
  state.preferences.serverAddress;
