import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName, serverAddress} from './app.json';
import {nativeAppearance} from './src/adapters/appearance/nativeAppearance';
import {nativeAppLifecycle} from './src/adapters/appLifecycle/nativeAppLifecycle';
import {systemClock} from './src/adapters/clock/systemClock';
import {createNativeConnectivity} from './src/adapters/connectivity/nativeConnectivity';
import {nativeDeviceLocale} from './src/adapters/deviceLocale/nativeDeviceLocale';
import {nativeFileDownloader} from './src/adapters/fileDownloader/nativeFileDownloader';
import {nativeFilePicker} from './src/adapters/filePicker/nativeFilePicker';
import {defaultHttpTransport} from './src/adapters/httpTransport/defaultHttpTransport';
import {nativeLinkOpener} from './src/adapters/linkOpener/nativeLinkOpener';
import {createNativeNotifications} from './src/adapters/notifications/nativeNotifications';
import {createNativePrinter} from './src/adapters/printer/nativePrinter';
import {createEventStreamPushGateway} from './src/adapters/pushGateway/eventStreamPushGateway';
import {nativeRandomSource} from './src/adapters/randomSource/nativeRandomSource';
import {createNativeRecordStorage} from './src/adapters/recordStorage/nativeRecordStorage';
import {nativeScanner} from './src/adapters/scanner/nativeScanner';
import {createNativeSettingsStorage} from './src/adapters/settingsStorage/nativeSettingsStorage';
import {nativeSharing} from './src/adapters/sharing/nativeSharing';
import {nativeTokenStorage} from './src/adapters/tokenStorage/nativeTokenStorage';
import {nativeViewCapture} from './src/adapters/viewCapture/nativeViewCapture';

/** @type {import('./src/adapters/Adapters').Adapters} */
const adapters = {
  appearance: nativeAppearance,
  appLifecycle: nativeAppLifecycle,
  clock: systemClock,
  connectivity: createNativeConnectivity(),
  defaultServerAddress: __DEV__ ? 'http://localhost:3000' : serverAddress,
  deviceLocale: nativeDeviceLocale,
  fileDownloader: nativeFileDownloader,
  filePicker: nativeFilePicker,
  httpTransport: defaultHttpTransport,
  linkOpener: nativeLinkOpener,
  notifications: createNativeNotifications(),
  printer: createNativePrinter(systemClock),
  pushGateway: createEventStreamPushGateway(systemClock),
  randomSource: nativeRandomSource,
  recordStorage: createNativeRecordStorage(),
  scanner: nativeScanner,
  settingsStorage: createNativeSettingsStorage(),
  sharing: nativeSharing,
  tokenStorage: nativeTokenStorage,
  viewCapture: nativeViewCapture,
};

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
