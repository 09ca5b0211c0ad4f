import {expect, it} from 'vitest';
import {BRANCH_ID, buildService} from '../../testing';
import {calculateArea, createOrderLine} from './pricing';

function createLine(service, measurement, unitPrice) {
  return createOrderLine({
    id: 'line',
    service: buildService(service),
    branchId: BRANCH_ID,
    measurement,
    unitPrice,
  });
}

it('bills the minimum weight and keeps the measured one', () => {
  expect(createLine({price: 7_000, minimumQuantity: 3}, 2.1)).toMatchObject({
    quantity: 3,
    measuredQuantity: 2.1,
    lineTotal: 21_000,
  });
});

it('bills a weight above the minimum as measured', () => {
  expect(
    createLine({price: 7_000, minimumQuantity: 3}, 3.5),
  ).not.toHaveProperty('measuredQuantity');
});

it('prices a carpet by length times width', () => {
  expect(
    createLine({unit: 'm2', price: 15_000}, {length: 1.6, width: 2.3}),
  ).toMatchObject({quantity: 3.68, lineTotal: 55_200});
});

it('rounds an area half up to two decimals', () => {
  expect(calculateArea({length: 1.15, width: 1.3})).toBe(1.5);
});

it("uses the branch's own price", () => {
  expect(
    createLine(
      {price: 7_000, branchPrices: [{branchId: BRANCH_ID, price: 8_000}]},
      1,
    ).unitPrice,
  ).toBe(8_000);
});

it('records the list price when the cashier changes the price', () => {
  expect(createLine({price: 7_000}, 2, 6_000)).toMatchObject({
    unitPrice: 6_000,
    listPrice: 7_000,
  });
});
