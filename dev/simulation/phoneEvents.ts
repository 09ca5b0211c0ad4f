import {HOUR_MILLISECONDS} from '@kilau/domain';
import assert from 'node:assert/strict';

import {selectAllOrders} from '../../src/store/orders/selectors';
import {retryEntries} from '../../src/store/outbox/thunks';
import {switchBranch} from '../../src/store/preferences/thunks';
import {selectIsOwner, selectUser} from '../../src/store/session/selectors';
import {
  resumeSession,
  signIn,
  signOut,
  suspendSession,
} from '../../src/store/session/thunks';
import {syncRequested} from '../../src/store/sync/slice';
import type {TestPhone} from '../testPhone/TestPhone';
import type {World} from './World';

function getView(phone: TestPhone) {
  // The store learns of a reassignment only after the old branch is deleted.
  const member = phone.dispatch(
    (_dispatch, _getState, {sessions}) => sessions.session?.member,
  );
  const {branch} = phone.store.getState().records;
  return {
    scope: JSON.stringify([member, branch?.id]),
    // An unsynced correction's replacement is shown only while the cached
    // original can still be corrected, which the interrupted sync may end.
    orderIds: phone
      .select(selectAllOrders)
      .filter(order => order.version > 0 || order.replacesOrderId === null)
      .map(order => order.id),
  };
}

/** What a phone showed at the moment of its kill. */
const viewsAtKill = new WeakMap<TestPhone, ReturnType<typeof getView>>();

/** Starts a killed app again. Before any sync, it must show the orders it showed. */
export async function relaunchPhone(phone: TestPhone) {
  if (!phone.isKilled) {
    return;
  }
  phone.stop();
  await phone.launch();
  const before = viewsAtKill.get(phone);
  const after = getView(phone);
  if (before?.scope === after.scope) {
    const missingIds = before.orderIds.filter(
      id => !after.orderIds.includes(id),
    );
    assert.deepEqual(missingIds, [], 'Orders disappeared in a kill');
  }
}

/** A request that a fault ends leaves the user to try again in a later step. */
export function startSignIn(
  phone: TestPhone,
  account: {email: string; password: string},
) {
  const {email, password} = account;
  phone.dispatch(signIn({email, password})).catch(() => undefined);
}

async function changeUser(world: World, phone: TestPhone) {
  const {random, suspendedUserIds} = world;
  const userIds = suspendedUserIds.get(phone) ?? [];
  const user = phone.select(selectUser);
  if (user && random.isDrawn(0.5)) {
    suspendedUserIds.set(phone, [...userIds, user.id]);
    await phone.dispatch(suspendSession());
  } else {
    await phone.dispatch(signOut());
  }
  const isResumed =
    userIds.length > 0 &&
    (await phone.dispatch(resumeSession(random.pickItem(userIds))));
  if (!isResumed) {
    startSignIn(phone, random.pickItem([world.shop.owner, ...world.employees]));
  }
}

export const PHONE_EVENTS = {
  sync(world: World, phone: TestPhone) {
    if (phone.select(selectUser) === null) {
      startSignIn(phone, world.random.pickItem(world.employees));
    }
    phone.dispatch(syncRequested());
  },
  retryFailedEntries: (_world: World, phone: TestPhone) =>
    phone.dispatch(retryEntries()),
  changeConnectivity: ({random}: World, phone: TestPhone) =>
    phone.adapters.connectivity.setOnline(random.isDrawn(0.6)),
  /** The app dies in place of one of its next few storage writes. */
  scheduleKill({random, tally}: World, phone: TestPhone) {
    let remainingCount = random.getInteger(0, 8);
    phone.killBeforeWrite(() => {
      viewsAtKill.set(phone, getView(phone));
      const isKill = remainingCount-- === 0;
      if (isKill) {
        tally.add('kill');
      }
      return isKill;
    });
  },
  jumpClock({random, time}: World, phone: TestPhone) {
    const hourCount = random.pickItem([-9_000, -30, -1, 0, 0, 1, 30, 9_000]);
    phone.adapters.clock.setTime(time + hourCount * HOUR_MILLISECONDS);
  },
  switchBranch({random, branches}: World, phone: TestPhone) {
    if (phone.select(selectIsOwner)) {
      phone.dispatch(switchBranch(random.pickItem(branches).id));
    }
  },
  changeUser: (world: World, phone: TestPhone) =>
    changeUser(world, phone).catch((error: unknown) => {
      if (!phone.isKilled) {
        throw error;
      }
    }),
};
