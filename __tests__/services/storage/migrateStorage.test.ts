import {expect, it} from 'vitest';

import {createMemoryRecordStorage} from '../../../dev/adapters/memoryStorage';
import {
  migrateStorage,
  type StorageMigration,
} from '../../../src/services/storage/migrateStorage';

const appendText =
  (text: string): StorageMigration =>
  storage =>
    storage.setItem('value', (storage.getItem('value') ?? '') + text);

it('runs only the migrations that an app update added', () => {
  const storage = createMemoryRecordStorage();
  migrateStorage(storage, [appendText('a')]);

  migrateStorage(storage, [appendText('a'), appendText('b'), appendText('c')]);

  expect(storage.getItem('value')).toBe('abc');
});

it('resumes at the migration that was interrupted', () => {
  const storage = createMemoryRecordStorage();
  const interrupt = () => {
    throw new Error('The app was killed');
  };
  expect(() => migrateStorage(storage, [appendText('a'), interrupt])).toThrow();

  migrateStorage(storage, [appendText('a'), appendText('b')]);

  expect(storage.getItem('value')).toBe('ab');
});
