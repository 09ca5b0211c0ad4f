import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from './Connectivity';

export function createNativeConnectivity(): Connectivity {
  // The default probe polls a Google host. Sync's own requests show whether the server is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
