import {expect, it} from 'vitest';

import {createFakeCoreAdapters} from '../../../dev/adapters/fakeCoreAdapters';
import {wrapStorageErrors} from '../../../src/services/storage/StorageError';
import {Logger} from '../../../src/services/logging/Logger';

function createLogger({recordStorage, clock} = createFakeCoreAdapters()) {
  return new Logger(wrapStorageErrors(recordStorage), clock);
}

it('keeps only the latest 300 entries, also after a restart', () => {
  const adapters = createFakeCoreAdapters();
  const logger = createLogger(adapters);
  for (let index = 1; index <= 350; index++) {
    logger.info('event', {index});
  }

  const entries = createLogger(adapters).getEntries();

  expect(entries).toHaveLength(300);
  expect(entries[0].details).toEqual({index: 350});
});

it.each([
  'ayu@example.com',
  '0812-3456-7890',
  'eyJhbGciOiJIUzI1NiJ9.eyJ1IjoxfQ.c2ln',
  '0123456789abcdef0123456789abcdef',
])('does not log %s inside a message', secret => {
  const logger = createLogger();

  logger.error('event', {error: `Failed for ${secret} today`});

  expect(logger.getEntries()[0].details).toEqual({
    error: 'Failed for [redacted] today',
  });
});

it('does not log a password or a customer name', () => {
  const logger = createLogger();

  logger.info('event', {password: 'short', customerName: 'Sari'});

  expect(logger.getEntries()[0].details).toEqual({
    password: '[redacted]',
    customerName: '[redacted]',
  });
});

it("keeps a record's id, which support needs", () => {
  const logger = createLogger();
  const details = {orderId: '12345678-1234-4123-8123-123456789012'};

  logger.info('event', details);

  expect(logger.getEntries()[0].details).toEqual(details);
});

it('does not throw when storage is full', () => {
  const adapters = createFakeCoreAdapters();
  adapters.recordStorage.beforeWrite = () => {
    throw new Error('No space left on device');
  };
  const logger = createLogger(adapters);

  logger.error('event');

  expect(logger.getEntries()).toHaveLength(1);
});
