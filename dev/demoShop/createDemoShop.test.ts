import {
  getDrawerShifts,
  getRefundDue,
  type DrawerEvent,
  type Order,
  type Report,
} from '@kilau/domain';
import {describe, expect, it} from 'vitest';

import {createMemoryServer} from '../memoryServer/createMemoryServer';
import {createDemoShop} from './createDemoShop';

const NOON_IN_JAKARTA = '2026-09-15T05:00:00.000Z';

async function seedShop(now: string) {
  const server = createMemoryServer(() => Date.parse(now));
  const {owner, branch} = await createDemoShop(server.handleRequest, '', now);
  const {orders} = await owner.request<{orders: Order[]}>(
    'GET',
    '/orders?limit=1000',
  );
  const report = await owner.request<Report>(
    'GET',
    '/reports?from=2026-08-01&to=2026-09-15',
  );
  const drawerEvents: DrawerEvent[] = [];
  let page = {drawerEvents, cursor: '', hasMore: true};
  while (page.hasMore) {
    page = await owner.request(
      'GET',
      `/sync/pull?branchId=${branch.id}&since=${page.cursor}`,
    );
    drawerEvents.push(...page.drawerEvents);
  }
  return {orders, report, drawerEvents};
}

describe('the demo shop', () => {
  it('has orders in every status', async () => {
    const {orders} = await seedShop(NOON_IN_JAKARTA);

    expect(new Set(orders.map(order => order.status))).toEqual(
      new Set(['received', 'processing', 'done', 'delivered', 'void']),
    );
  });

  it('has one refund due in each branch', async () => {
    const {orders} = await seedShop(NOON_IN_JAKARTA);

    expect(orders.filter(order => getRefundDue(order) > 0)).toHaveLength(2);
  });

  it('closes the drawer each day except today', async () => {
    const {drawerEvents} = await seedShop(NOON_IN_JAKARTA);

    const shifts = getDrawerShifts(drawerEvents, []);

    expect(shifts).toHaveLength(31);
    expect(shifts.filter(shift => !shift.close)).toMatchObject([
      {opening: {businessDate: '2026-09-15'}},
    ]);
  });

  it('has orders today even before the shop opens', async () => {
    const {orders} = await seedShop('2026-09-14T17:30:00.000Z');

    expect(orders[0]?.businessDate).toBe('2026-09-15');
  });

  it('has the same daily figures every time it is seeded', async () => {
    const first = await seedShop(NOON_IN_JAKARTA);
    const second = await seedShop(NOON_IN_JAKARTA);

    expect(second.report.dailyTotals).toEqual(first.report.dailyTotals);
  });
});
