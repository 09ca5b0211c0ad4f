import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {Adapters} from './src/adapters/Adapters';
import {AppProviders} from './src/context/AppProviders';
import {RootNavigator} from './src/navigation/RootNavigator';
import {alertsSaga} from './src/store/alerts/saga';
import {createAppStore, type AppStore} from './src/store/createAppStore';

export default function App({adapters}: {adapters: Adapters}) {
  const [store, setStore] = useState<AppStore>();

  // Android can unmount the root and keep the JavaScript runtime, so the
  // store's sagas must end with the component.
  useEffect(() => {
    const {defaultServerAddress} = adapters;
    const createdStore = createAppStore(adapters, {defaultServerAddress});
    createdStore.startSaga(alertsSaga, adapters.notifications);
    setStore(createdStore);
    return () => createdStore.stop();
  }, [adapters]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {store && (
            <AppProviders adapters={adapters} store={store}>
              <RootNavigator />
            </AppProviders>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
