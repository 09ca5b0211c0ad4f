import {getCashEntries} from '@kilau/domain';
import assert from 'node:assert/strict';

import {
  RECORD_KINDS,
  type RecordLists,
} from '../../src/services/cache/recordKinds';
import type {PullPage} from '../../src/services/sync/applyPullPage';
import {selectDashboard} from '../../src/store/dashboard/selectors';
import {selectOptionalMember} from '../../src/store/session/selectors';
import type {TestPhone} from '../testPhone/TestPhone';
import {indexById, type Snapshots} from './checkServer';
import {getExpectedDashboard} from './ledger/figures';
import {sumAmounts} from './ledger/LedgerOrder';
import type {World} from './World';

function indexLists(lists: RecordLists) {
  return Object.fromEntries(
    RECORD_KINDS.map(kind => [
      kind,
      indexById<{id: string}>(lists[kind] ?? []),
    ]),
  );
}

/** What the server lets the phone's member see of the phone's branch. */
function getExpectedRecords(phone: TestPhone, snapshots: Snapshots) {
  const branchId = String(phone.store.getState().records.branch?.id);
  const page = snapshots.get(branchId) as PullPage;
  const memberId = phone.select(selectOptionalMember)?.id;
  const member = page.members.find(({id}) => id === memberId);
  assert(member?.active, 'A deactivated member is still signed in');
  const isVisible = ({id}: {id: string}) =>
    member.role === 'owner' || id === member.branchId;
  assert(isVisible({id: branchId}), 'A reassigned member kept the old branch');
  return indexLists({
    ...page,
    businesses: page.business ? [page.business] : [],
    branches: page.branches.filter(isVisible),
  });
}

/** Runs before an owner signs in, whose full pull would hide a missed record. */
export function checkCaches({phones}: World, snapshots: Snapshots) {
  for (const phone of phones) {
    const database = phone.dispatch(
      (_dispatch, _getState, services) => services.database,
    );
    if (database !== null) {
      const {records} = database.cache;
      assert.deepEqual(
        Object.fromEntries(
          RECORD_KINDS.map(kind => [kind, Object.fromEntries(records[kind])]),
        ),
        getExpectedRecords(phone, snapshots),
      );
    }
  }
}

/** Compares what each phone shows with the server and the ledger. */
export function checkViews(
  {phones, ledger, time}: World,
  snapshots: Snapshots,
) {
  for (const phone of phones) {
    const {records} = phone.store.getState();
    const lists = {
      businesses: records.businesses.list,
      branches: records.branches.list,
      members: records.members.list,
      services: records.services.list,
      templates: records.templates.list,
      customers: records.customers.list.map(entry => entry.customer),
      orders: records.orders.list,
      expenses: records.expenses.list,
      drawerEvents: records.drawerEvents.list,
    };
    assert.deepEqual(indexLists(lists), getExpectedRecords(phone, snapshots));

    const branchId = String(records.branch?.id);
    const dashboard = phone.select(selectDashboard);
    assert.deepEqual(dashboard, {
      ...dashboard,
      ...getExpectedDashboard(ledger, branchId, time),
    });
    assert.equal(
      sumAmounts(getCashEntries(lists)),
      ledger.cashAmounts.get(branchId) ?? 0,
      "The drawer's entries differ from the cash that moved",
    );
  }
}
