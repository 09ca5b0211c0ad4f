import type {Adapters} from '../../src/adapters/Adapters';
import {createFakeAppearance} from './fakeAppearance';
import {createFakeCoreAdapters} from './fakeCoreAdapters';
import {createFakeDownloader, createFakeFilePicker} from './fakeFiles';
import type {RequestHandler} from './fakeHttpTransport';
import {createFakeLinkOpener} from './fakeLinkOpener';
import {createFakeNotifications} from './fakeNotifications';
import {createFakePrinter} from './fakePrinter';
import {createFakeScanner} from './fakeScanner';
import {createFakeSharing} from './fakeSharing';

/** In-memory adapters that record their calls, for the screen tests. */
export function createFakeAdapters(handleRequest?: RequestHandler) {
  return {
    ...createFakeCoreAdapters(handleRequest),
    appearance: createFakeAppearance(),
    defaultServerAddress: 'https://kilau.test',
    fileDownloader: createFakeDownloader(),
    filePicker: createFakeFilePicker(),
    linkOpener: createFakeLinkOpener(),
    notifications: createFakeNotifications(),
    printer: createFakePrinter(),
    scanner: createFakeScanner(),
    sharing: createFakeSharing(),
    viewCapture: {captureImage: async () => 'file:///cache/capture.png'},
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
