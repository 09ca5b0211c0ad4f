import {describe, expect, it} from 'vitest';

import {buildLine, buildOrder} from '../../testing';
import type {OrderStatus} from '../types/enums';
import type {Order} from '../types/order';
import {calculateDashboard, updateDashboard} from './dashboard';
import {createDayContext} from './dayContext';

/** 10:00 on 20 September in Jakarta. */
const DAY = createDayContext('2026-09-20T03:00:00.000Z', 'Asia/Jakarta');

function buildOrderIn(status: OrderStatus, changedAt: string): Order {
  const event = {id: 'event', fromStatus: null, changedBy: 'member', changedAt};
  return {
    ...buildOrder(),
    status,
    statusEvents: [{...event, toStatus: status}],
  };
}

describe('the dashboard', () => {
  it("counts open orders and balances of any date, but only today's orders", () => {
    const orders = [
      {...buildOrder(), businessDate: '2026-09-01'},
      {...buildOrder(), businessDate: '2026-09-20'},
    ];

    expect(calculateDashboard(orders, DAY)).toMatchObject({
      orderCount: 1,
      receivedCount: 2,
      outstandingAmount: 100_000,
    });
  });

  it('leaves out a void order', () => {
    const order = buildOrderIn('void', DAY.now);

    expect(
      calculateDashboard([{...order, businessDate: '2026-09-20'}], DAY),
    ).toMatchObject({orderCount: 0, outstandingAmount: 0, overdueCount: 0});
  });

  it.each([
    ['2026-09-19T16:59:59.999Z', 0],
    ['2026-09-19T17:00:00.000Z', 1],
  ])('counts a handover at %s %i times today', (changedAt, count) => {
    const orders = [buildOrderIn('delivered', changedAt)];

    expect(calculateDashboard(orders, DAY).deliveredTodayCount).toBe(count);
  });

  it.each([
    ['2026-09-17T10:00:00.000Z', 1],
    ['2026-09-18T01:00:00.000Z', 0],
  ])(
    'counts an order finished at %s as not collected %i times',
    (changedAt, count) => {
      const orders = [buildOrderIn('done', changedAt)];

      expect(calculateDashboard(orders, DAY).uncollectedCount).toBe(count);
    },
  );

  it('does not count a finished order as overdue', () => {
    const order = {...buildOrderIn('done', DAY.now), dueDate: '2026-09-01'};

    expect(calculateDashboard([order], DAY).overdueCount).toBe(0);
  });

  it.each([
    ['received', 1],
    ['done', 0],
  ] as const)(
    'counts a finished order with a %s message as not notified %i times',
    (status, count) => {
      const openedMessages = [{status, openedAt: DAY.now}];
      const order = {...buildOrderIn('done', DAY.now), openedMessages};

      expect(calculateDashboard([order], DAY).notNotifiedCount).toBe(count);
    },
  );

  it('leaves no floating-point residue in the weight due today', () => {
    const [first, second] = [0.1, 0.2].map(quantity => ({
      ...buildOrder(),
      dueDate: '2026-09-20',
      lines: [buildLine({quantity})],
    }));
    const dashboard = calculateDashboard([first, second], DAY);

    const updated = updateDashboard(
      dashboard,
      {removed: [first], added: []},
      DAY,
    );

    expect(dashboard.dueTodayQuantities.kg).toBe(0.3);
    expect(updated.dueTodayQuantities.kg).toBe(0.2);
  });
});
