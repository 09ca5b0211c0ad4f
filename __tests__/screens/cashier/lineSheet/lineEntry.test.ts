import {BRANCH_ID, buildLine, buildService} from '@kilau/domain/testing';
import {expect, it} from 'vitest';
import {
  activateField,
  createLineEntry,
  pressKey,
  toOrderLine,
} from '../../../../src/screens/cashier/lineSheet/lineEntry';

const request = {lineId: 'line', service: buildService({price: 7_000})};
const pressKeys = (entry, keys) => keys.reduce(pressKey, entry);
const typeWeight = (keys, line) =>
  pressKeys(createLineEntry({...request, line}, BRANCH_ID), keys);

it.each([
  [['.', '5'], '0.5'],
  [['0', '0', '7'], '7'],
  [['2', '.', '.', '5'], '2.5'],
  [['2', '5', 'backspace'], '2'],
])('turns the keys %j into %j', (keys, expected) => {
  expect(typeWeight(keys).texts.quantity).toBe(expected);
});

it("replaces an existing line's weight with the first key", () => {
  expect(typeWeight(['3'], buildLine({quantity: 12.5})).texts.quantity).toBe(
    '3',
  );
});

it('starts from the measured weight of a line billed at its minimum', () => {
  expect(
    typeWeight([], buildLine({quantity: 3, measuredQuantity: 2.1})).texts
      .quantity,
  ).toBe('2.1');
});

it('gives no line for a weight in hundredths, instead of truncating it', () => {
  expect(
    toOrderLine(typeWeight(['2', '.', '5', '5']), request, BRANCH_ID),
  ).toBeNull();
});

it('prices the line with a typed unit price', () => {
  const entry = pressKeys(activateField(typeWeight(['2']), 'price'), [
    '6',
    '000',
  ]);
  expect(toOrderLine(entry, request, BRANCH_ID).lineTotal).toBe(12_000);
});
