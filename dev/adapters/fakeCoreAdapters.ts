import type {CoreAdapters} from '../../src/adapters/CoreAdapters';
import {createFakeAppLifecycle} from './fakeAppLifecycle';
import {createFakeClock} from './fakeClock';
import {createFakeConnectivity} from './fakeConnectivity';
import {
  createFakeHttpTransport,
  type RequestHandler,
} from './fakeHttpTransport';
import {createFakePushGateway} from './fakePushGateway';
import {createFakeRandomSource} from './fakeRandomSource';
import {
  createMemoryAsyncStorage,
  createMemoryRecordStorage,
} from './memoryStorage';

/** 10:00 on 15 September 2026 in Jakarta. */
const INITIAL_TIME = Date.parse('2026-09-15T03:00:00.000Z');

const rejectRequest: RequestHandler = request =>
  Promise.reject(new Error(`No handler for ${request.method} ${request.url}`));

/** In-memory adapters. Requests reach `handleRequest` only while online. */
export function createFakeCoreAdapters(handleRequest = rejectRequest) {
  const connectivity = createFakeConnectivity();
  return {
    appLifecycle: createFakeAppLifecycle(),
    clock: createFakeClock(INITIAL_TIME),
    connectivity,
    deviceLocale: {getLanguageTag: () => 'en-US'},
    httpTransport: createFakeHttpTransport(request =>
      connectivity.isOnline() ? handleRequest(request) : rejectRequest(request),
    ),
    pushGateway: createFakePushGateway(),
    randomSource: createFakeRandomSource(),
    recordStorage: createMemoryRecordStorage(),
    settingsStorage: createMemoryAsyncStorage(),
    tokenStorage: createMemoryAsyncStorage(),
  } satisfies CoreAdapters;
}

export type FakeCoreAdapters = ReturnType<typeof createFakeCoreAdapters>;
