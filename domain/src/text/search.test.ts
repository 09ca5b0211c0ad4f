import {expect, it} from 'vitest';
import {normalizeSearchText} from './search';

it('ignores case, accents and extra spaces', () => {
  expect(normalizeSearchText('  Désy   WULANDARI ')).toBe('desy wulandari');
});
