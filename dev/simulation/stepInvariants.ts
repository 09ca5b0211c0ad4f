import assert from 'node:assert/strict';

import {selectBranches} from '../../src/store/business/selectors';
import {
  selectDrawerEvents,
  selectExpenses,
} from '../../src/store/cash/selectors';
import {selectAllOrders} from '../../src/store/orders/selectors';
import {selectOutboxEntries} from '../../src/store/outbox/selectors';
import type {TestPhone} from '../testPhone/TestPhone';
import {STATUS_RANKS} from './ledger/LedgerOrder';
import type {World} from './World';

function checkScope(world: World, phone: TestPhone) {
  const {session} = phone.store.getState().session;
  if (session === null || session.member?.role === 'owner') {
    return;
  }
  const forbiddenIds = world.branches
    .map(branch => branch.id)
    .filter(id => id !== session.member?.branchId);
  const references = [
    ...phone.getStoredKeys('cache/'),
    ...phone.select(selectBranches).map(branch => branch.id),
    ...[
      ...phone.select(selectAllOrders),
      ...phone.select(selectExpenses),
      ...phone.select(selectDrawerEvents),
      ...phone.select(selectOutboxEntries),
    ].map(record => record.branchId),
  ];
  assert.deepEqual(
    references.filter(text => forbiddenIds.some(id => text?.includes(id))),
    [],
    'A phone holds a branch that its user may not see',
  );
}

/** Returns the function that checks what must hold after every step. */
export function createStepChecker(world: World) {
  const shownRanks = new Map<string, number>();

  function checkOrders(phone: TestPhone, phoneIndex: number) {
    for (const order of phone.select(selectAllOrders)) {
      assert(order.paidAmount <= order.total, `Order ${order.id} is overpaid`);
      // A replacement takes its status from the original as the server finds it.
      const key = `${phoneIndex}/${order.id}`;
      const rank = order.replacesOrderId ? 0 : STATUS_RANKS[order.status];
      assert(
        rank >= (shownRanks.get(key) ?? 0),
        `Order ${order.id} moved back to ${order.status} on phone ${phoneIndex}`,
      );
      shownRanks.set(key, rank);
    }
  }

  return () => {
    assert.deepEqual(
      world.network.serverErrors,
      [],
      'The server returned a 5xx',
    );
    world.phones.forEach((phone, index) => {
      checkScope(world, phone);
      checkOrders(phone, index);
    });
  };
}
