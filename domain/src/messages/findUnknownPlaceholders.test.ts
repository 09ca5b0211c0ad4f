import {describe, expect, it} from 'vitest';
import {findUnknownPlaceholders} from './findUnknownPlaceholders';

describe('findUnknownPlaceholders', () => {
  it('lists each mistyped placeholder once', () => {
    expect(
      findUnknownPlaceholders('{customer} {nama} {order no} {nama}'),
    ).toEqual(['{nama}', '{order no}']);
  });

  it('finds none in plain text', () => {
    expect(findUnknownPlaceholders('Ready')).toEqual([]);
  });
});
