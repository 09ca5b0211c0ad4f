import type {AppLifecycle} from './appLifecycle/AppLifecycle';
import type {Clock} from './clock/Clock';
import type {Connectivity} from './connectivity/Connectivity';
import type {DeviceLocale} from './deviceLocale/DeviceLocale';
import type {HttpTransport} from './httpTransport/HttpTransport';
import type {PushGateway} from './pushGateway/PushGateway';
import type {RandomSource} from './randomSource/RandomSource';
import type {RecordStorage} from './recordStorage/RecordStorage';
import type {SettingsStorage} from './settingsStorage/SettingsStorage';
import type {TokenStorage} from './tokenStorage/TokenStorage';

/** The adapters that the session, the record cache and sync depend on. */
export interface CoreAdapters {
  appLifecycle: AppLifecycle;
  clock: Clock;
  connectivity: Connectivity;
  deviceLocale: DeviceLocale;
  httpTransport: HttpTransport;
  pushGateway: PushGateway;
  randomSource: RandomSource;
  recordStorage: RecordStorage;
  settingsStorage: SettingsStorage;
  tokenStorage: TokenStorage;
}
