import {randomUUID} from 'node:crypto';
import {afterAll, describe, expect, it} from 'vitest';
import {
  buildAppForTest,
  buildTestApp,
  createApiClient,
  createOwner,
} from './support';

const app = await buildTestApp();
afterAll(() => app.close());
const owner = await createOwner(app);

describe('an invalid request', () => {
  it.each([
    ['malformed JSON', 'application/json', '{"name":', 400],
    ['an empty body', 'application/json', '', 400],
    ['a null body', 'application/json', 'null', 400],
    ['U+0000', 'application/json', '{"name":"a\\u0000"}', 400],
    ['a lone surrogate', 'application/json', '{"name":"\\ud800"}', 400],
    ['an unknown media type', 'application/xml', '<name/>', 415],
  ])(
    'with %s gets a 4xx and a code',
    async (_name, contentType, payload, statusCode) => {
      const response = await owner.send({
        method: 'PATCH',
        url: '/settings',
        headers: {'content-type': contentType},
        payload,
      });

      expect(response.json()).toMatchObject({
        statusCode,
        code: 'invalid_request',
      });
    },
  );

  it('over 1 MiB gets a 413', async () => {
    const response = await owner.patch('/settings', {
      name: 'x'.repeat(1_048_576),
    });

    expect(response.json()).toMatchObject({
      statusCode: 413,
      code: 'payload_too_large',
    });
  });

  it.each(['/services/not-a-uuid', '/services/%E0%A4%A'])(
    'to %s gets a 400',
    async url => {
      const response = await owner.delete(url);

      expect(response.json()).toMatchObject({
        statusCode: 400,
        code: 'invalid_request',
      });
    },
  );

  it('to an unknown route gets a 404', async () => {
    const response = await createApiClient(app).get('/unknown');

    expect(response.json()).toMatchObject({statusCode: 404, code: 'not_found'});
  });
});

describe('a request without a body', () => {
  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'may name the content type %s',
    async contentType => {
      const response = await owner.send({
        method: 'PUT',
        url: `/devices/${randomUUID()}`,
        headers: {'content-type': contentType},
      });

      expect(response.statusCode).toBe(200);
    },
  );
});

describe('a response', () => {
  it('may not be cached', async () => {
    const {headers} = await owner.get('/sync/pull');

    expect(headers['cache-control']).toBe('no-store');
  });
});

describe('a browser preflight', () => {
  it('is allowed without an access token', async () => {
    const response = await app.inject({
      method: 'OPTIONS',
      url: '/settings',
      headers: {
        origin: 'http://localhost:5173',
        'access-control-request-method': 'PATCH',
      },
    });

    expect(response.headers['access-control-allow-methods']).toContain('PATCH');
  });
});

describe('the log', () => {
  async function buildLoggedApp() {
    const lines: string[] = [];
    const loggedApp = await buildAppForTest({
      environment: {LOG_LEVEL: 'debug'},
      logStream: {write: line => lines.push(line)},
    });
    return {loggedApp, getLog: () => lines.join('')};
  }

  it.each(['password', 'accessToken', 'refreshToken', 'email'] as const)(
    'omits the %s',
    async field => {
      const {loggedApp, getLog} = await buildLoggedApp();

      const loggedOwner = await createOwner(loggedApp);

      expect(getLog()).toContain('/businesses');
      expect(getLog()).not.toContain(loggedOwner[field]);
    },
  );

  it.each(['/t/TOKEN', '/t/TOKEN/', '/t/TOKEN%'])(
    'omits the tracking token of %s',
    async pattern => {
      const {loggedApp, getLog} = await buildLoggedApp();
      const trackingToken = 'ab12'.repeat(8);

      await loggedApp.inject(pattern.replace('TOKEN', trackingToken));

      expect(getLog()).not.toContain(trackingToken);
    },
  );
});
