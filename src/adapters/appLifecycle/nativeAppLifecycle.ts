import {AppState} from 'react-native';

import type {AppLifecycle} from './AppLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` for a permission prompt or the app switcher.
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
