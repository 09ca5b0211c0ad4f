import {describe, expect, it} from 'vitest';
import {createFakeHttpTransport} from '../../../dev/adapters/fakeHttpTransport';
import {
  isServerHealthy,
  parseServerAddress,
} from '../../../src/services/api/serverAddress';

describe('parseServerAddress', () => {
  it.each([
    [' POS.example.com ', 'https://pos.example.com'],
    ['http://192.168.1.5:3000/', 'http://192.168.1.5:3000'],
    ['example.com/Kilau/', 'https://example.com/Kilau'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseServerAddress(text)).toBe(expected);
  });

  it.each([
    '',
    'my server',
    'ftp://example.com',
    'https://',
    'name@example.com',
  ])('rejects "%s"', text => {
    expect(parseServerAddress(text)).toBeNull();
  });
});

describe('isServerHealthy', () => {
  it('rejects a captive portal’s HTML page', async () => {
    const transport = createFakeHttpTransport(async () => ({
      status: 200,
      body: '<html>Log in</html>',
    }));

    expect(await isServerHealthy(transport, 'https://kilau.test')).toBe(false);
  });
});
