import {expect, it} from 'vitest';
import {
  buildBranch,
  buildLine,
  buildMember,
  buildOrder,
  buildService,
} from '../../testing';
import type {Order} from '../types/order';
import {buildReport, sumContributions} from './buildReport';
import {getOrderContributions, subtractContributions} from './contributions';

function getReport(orders: Order[]) {
  return buildReport({
    from: '2026-09-15',
    to: '2026-09-15',
    sums: sumContributions(orders.flatMap(getOrderContributions)),
    branches: [buildBranch()],
    members: [buildMember()],
    services: [buildService()],
  });
}

it('weights add up without a floating-point error', () => {
  const lines = [buildLine({quantity: 0.1}), buildLine({quantity: 0.2})];

  expect(getReport([buildOrder({lines})]).byService).toMatchObject([
    {quantity: 0.3},
  ]);
});

it('a service whose unit changed has a row for each unit', () => {
  const lines = [
    buildLine({unit: 'kg', quantity: 5}),
    buildLine({unit: 'item', quantity: 2}),
  ];

  expect(getReport([buildOrder({lines})]).byService).toMatchObject([
    {unit: 'kg', quantity: 5},
    {unit: 'item', quantity: 2},
  ]);
});

it('service totals less discounts plus rounding are the order totals', () => {
  const order = buildOrder({
    discount: {type: 'amount', value: 2_200},
    rounding: {mode: 'down', multiple: 500},
  });

  expect(getReport([order])).toMatchObject({
    byService: [{amount: 50_000}],
    discountTotal: 2_200,
    roundingTotal: -300,
    orderTotal: 47_500,
  });
});

it('a status change leaves no difference to save', () => {
  const order = buildOrder();

  expect(
    subtractContributions(
      getOrderContributions({...order, status: 'done'}),
      getOrderContributions(order),
    ),
  ).toEqual([]);
});
