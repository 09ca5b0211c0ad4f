import {afterAll, beforeAll, describe} from 'vitest';

import type {RequestHandler} from '../adapters/fakeHttpTransport';
import {createMemoryServer} from '../memoryServer/createMemoryServer';
import {createHttpHandler} from '../shop/api';
import {
  startTemporaryServer,
  type TemporaryServer,
} from '../startTemporaryServer';
import {defineAccountTests} from './accountsContract';
import {defineBusinessTests} from './businessContract';
import {defineSyncTests} from './syncContract';

/** What the app's tests assume of the in-memory server must hold for the real one. */
function defineContractTests(handleRequest: RequestHandler) {
  defineAccountTests(handleRequest);
  defineBusinessTests(handleRequest);
  defineSyncTests(handleRequest);
}

describe('the in-memory server', () => {
  defineContractTests(createMemoryServer().handleRequest);
});

describe('the real server', () => {
  let server: TemporaryServer;
  beforeAll(async () => {
    server = await startTemporaryServer();
  });
  afterAll(() => server.stop());

  defineContractTests(request => createHttpHandler(server.apiUrl)(request));
});
