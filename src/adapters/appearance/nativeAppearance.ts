import {Appearance} from 'react-native';

import type {AppAppearance} from './AppAppearance';

export const nativeAppearance: AppAppearance = {
  setTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
