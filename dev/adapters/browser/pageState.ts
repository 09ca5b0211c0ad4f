import type {AppLifecycle} from '../../../src/adapters/appLifecycle/AppLifecycle';
import type {Connectivity} from '../../../src/adapters/connectivity/Connectivity';

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const {signal} = subscription;
    window.addEventListener('online', () => listener(true), {signal});
    window.addEventListener('offline', () => listener(false), {signal});
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

export const browserLifecycle: AppLifecycle = {
  subscribe(listener) {
    const handleChange = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};
