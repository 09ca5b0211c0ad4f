import {expect, it} from 'vitest';
import {formatOrderNumber, getDeviceCode} from './orderNumber';

it.each([
  [0, ''],
  [1, 'B'],
  [25, 'Z'],
  [26, 'AA'],
  [702, 'AAA'],
])('gives device %i the code %j', (index, expected) => {
  expect(getDeviceCode(index)).toBe(expected);
});

it.each([
  ['', 'BR1-20260915-0007'],
  ['B', 'BR1-20260915-B0007'],
])('formats the number of device %j', (deviceCode, expected) => {
  expect(
    formatOrderNumber({
      branchCode: 'BR1',
      businessDate: '2026-09-15',
      deviceCode,
      sequenceNumber: 7,
    }),
  ).toBe(expected);
});
