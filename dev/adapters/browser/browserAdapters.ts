import type {Adapters} from '../../../src/adapters/Adapters';
import {systemClock} from '../../../src/adapters/clock/systemClock';
import {defaultHttpTransport} from '../../../src/adapters/httpTransport/defaultHttpTransport';
import {createEventStreamPushGateway} from '../../../src/adapters/pushGateway/eventStreamPushGateway';
import {createFakeAppearance} from '../fakeAppearance';
import {createFakeLinkOpener} from '../fakeLinkOpener';
import {createFakeNotifications} from '../fakeNotifications';
import {createFakePrinter} from '../fakePrinter';
import type {FakePrinter} from '../fakePrinter';
import {createFakeScanner} from '../fakeScanner';
import {createFakeSharing} from '../fakeSharing';
import {
  browserCapture,
  browserDownloader,
  browserFilePicker,
  saveFile,
} from './files';
import {browserConnectivity, browserLifecycle} from './pageState';
import {showPaper} from './paper';
import {createBrowserAsyncStorage, createBrowserRecordStorage} from './storage';

function openInNewTab(url: string) {
  // Automated tests read openedUrls, and must not reach the link's host.
  if (!navigator.webdriver) {
    window.open(url, '_blank', 'noopener');
  }
}

/** The preview's adapters. They use the browser where it has the capability, and a recording fake elsewhere. */
export function createBrowserAdapters(defaultServerAddress: string) {
  const printer: FakePrinter = createFakePrinter(printout =>
    showPaper(printout, code => {
      printer.nextErrorCode = code;
    }),
  );
  return {
    appearance: createFakeAppearance(),
    appLifecycle: browserLifecycle,
    clock: systemClock,
    connectivity: browserConnectivity,
    defaultServerAddress,
    deviceLocale: {getLanguageTag: () => navigator.language},
    fileDownloader: browserDownloader,
    filePicker: browserFilePicker,
    httpTransport: defaultHttpTransport,
    linkOpener: createFakeLinkOpener(openInNewTab),
    notifications: createFakeNotifications(),
    printer,
    // react-native-sse needs only XMLHttpRequest, so the phone's gateway runs here unchanged.
    pushGateway: createEventStreamPushGateway(systemClock),
    randomSource: {
      getRandomBytes: (byteCount: number) =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    recordStorage: createBrowserRecordStorage('records/'),
    scanner: createFakeScanner(),
    settingsStorage: createBrowserAsyncStorage('settings/'),
    sharing: createFakeSharing(saveFile),
    tokenStorage: createBrowserAsyncStorage('tokens/'),
    viewCapture: browserCapture,
  } satisfies Adapters;
}

export type BrowserAdapters = ReturnType<typeof createBrowserAdapters>;
