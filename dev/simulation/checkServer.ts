import type {Order, Report} from '@kilau/domain';
import assert from 'node:assert/strict';

import type {PullPage} from '../../src/services/sync/applyPullPage';
import {getExpectedReport, groupAmounts} from './ledger/figures';
import {getTakenTotal, STATUS_RANKS, sumAmounts} from './ledger/LedgerOrder';
import type {World} from './World';

/** Everything that the server holds for a branch, by branch id. */
export type Snapshots = Map<string, PullPage>;

export const indexById = <Item extends {id: string}>(items: Iterable<Item>) =>
  Object.fromEntries([...items].map(item => [item.id, item]));

export async function fetchSnapshots(world: World): Promise<Snapshots> {
  const snapshots: Snapshots = new Map();
  for (const {id} of world.branches) {
    const {body} = await world.sendAsOwner('GET', `/sync/pull?branchId=${id}`);
    assert.equal(
      (body as PullPage).hasMore,
      false,
      'A run must fit in one page',
    );
    snapshots.set(id, body as PullPage);
  }
  return snapshots;
}

function summarizeOrder(order: Order) {
  const reversedIds = order.reversals.map(reversal => reversal.paymentId);
  const excessAmount = order.payments
    .filter(payment => !reversedIds.includes(payment.id))
    .reduce((sum, payment) => sum + payment.excessAmount, 0);
  const {id, orderNumber, total, status, note, paidAmount, carriedAmount} =
    order;
  return {
    ...{id, orderNumber, total, status, note, paidAmount, carriedAmount},
    date: order.businessDate,
    takenAmount: paidAmount + excessAmount,
    refundedAmount: sumAmounts(order.refunds),
  };
}

function checkOrders({ledger}: World, orders: Order[]) {
  const expectedOrders = [...ledger.orders.values()].map(order => {
    const {id, orderNumber, total, status, note, paidAmount, carriedAmount} =
      order;
    return {
      ...{id, orderNumber, total, status, note, paidAmount, carriedAmount},
      date: order.date,
      takenAmount: getTakenTotal(order),
      refundedAmount: order.refundedAmount,
    };
  });
  assert.deepEqual(
    indexById(orders.map(summarizeOrder)),
    indexById(expectedOrders),
  );
  assert.equal(
    new Set(orders.map(order => order.orderNumber)).size,
    orders.length,
    'An order number repeats',
  );
  for (const {id, statusEvents, paidAmount, total} of orders) {
    const ranks = statusEvents.map(event => STATUS_RANKS[event.toStatus]);
    assert.deepEqual(
      ranks,
      [...new Set(ranks)].sort(),
      `Order ${id} moved back`,
    );
    assert(paidAmount <= total, `Order ${id} is overpaid`);
  }
}

async function checkReport(world: World, branch: string) {
  const url = `/reports?from=2099-09-14&to=2099-10-20&branch=${branch}`;
  const report = (await world.sendAsOwner('GET', url)).body as Report;
  const dailyRevenue = report.dailyTotals.map(({date, revenueReceived}) => ({
    date,
    amount: revenueReceived,
  }));
  const actual = {
    ...report,
    revenueByMethod: groupAmounts(report.byMethod, ({method}) => method),
    revenueByDate: groupAmounts(dailyRevenue, ({date}) => date),
  };
  assert.deepEqual(actual, {
    ...actual,
    ...getExpectedReport(world.ledger, branch),
  });
}

/** Compares the server's records and reports with the ledger. */
export async function checkServer(world: World, snapshots: Snapshots) {
  const {ledger} = world;
  const pages = [...snapshots.values()];
  checkOrders(
    world,
    pages.flatMap(page => page.orders),
  );
  assert.deepEqual(
    new Map(pages[0]?.customers.map(({id, name}) => [id, name])),
    ledger.customerNames,
  );
  assert.deepEqual(
    new Set(pages.flatMap(page => page.drawerEvents.map(({id}) => id))),
    ledger.drawerEventIds,
  );
  for (const {id} of world.branches) {
    await checkReport(world, id);
  }
}
