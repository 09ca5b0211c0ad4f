import assert from 'node:assert/strict';

import {
  selectOutboxEntries,
  selectUnsentCount,
} from '../../src/store/outbox/selectors';
import {discardEntry} from '../../src/store/outbox/thunks';
import {
  selectIsOwner,
  selectOptionalMember,
} from '../../src/store/session/selectors';
import {signOut} from '../../src/store/session/thunks';
import {selectSyncErrorCode} from '../../src/store/sync/selectors';
import {syncRequested} from '../../src/store/sync/slice';
import {startSignIn} from './phoneEvents';
import type {World} from './World';

/** The second round brings each phone what the others uploaded in the first. */
export async function syncPhones({phones, network}: World) {
  for (let round = 0; round < 2; round++) {
    phones.forEach(phone => phone.dispatch(syncRequested()));
    await network.flush();
  }
  for (const phone of phones) {
    assert.equal(phone.select(selectSyncErrorCode), null, 'A sync still fails');
  }
}

export async function stopFaults(world: World) {
  world.network.hasFaults = false;
  for (const phone of world.phones) {
    phone.allowWrites();
    phone.adapters.clock.setTime(world.time);
    phone.adapters.connectivity.setOnline(true);
  }
  await world.network.deliverStrayRequests();
  await world.network.flush();
}

/** Nobody presses Retry: what a member was refused must go when an owner signs in. */
export async function signInOwnerWhereNeeded(world: World) {
  for (const phone of world.phones) {
    const needsOwner =
      phone.select(selectUnsentCount) > 0 ||
      !phone.select(selectOptionalMember);
    if (needsOwner && !phone.select(selectIsOwner)) {
      await phone.dispatch(signOut());
      startSignIn(phone, world.shop.owner);
    }
  }
  await world.network.flush();
}

/**
 * A saved mutation may stay uncommitted only if it lost a conflict with another
 * phone, or depends on one that did. It must then be on its phone's sync screen.
 */
export function discardConflicts({ledger, phones}: World) {
  const mutations = [...ledger.uncommittedMutations.values()];
  const shownIds = phones.flatMap(phone =>
    phone.select(selectOutboxEntries).map(entry => entry.mutation.id),
  );
  assert.deepEqual(
    shownIds.sort(),
    mutations.map(mutation => mutation.id).sort(),
    'The outboxes differ from the saved mutations that were not committed',
  );
  mutations.forEach((mutation, index) => {
    const payload = JSON.stringify(mutation.payload);
    const isDependant = mutations
      .slice(0, index)
      .some(
        earlier =>
          payload.includes(earlier.id) ||
          (mutation.type === 'payment.reverse' &&
            JSON.stringify(earlier.payload).includes(
              mutation.payload.paymentId,
            )),
      );
    assert(
      isDependant || ledger.findConflict(mutation) !== null,
      `${mutation.type} ${mutation.id} was saved and never committed`,
    );
  });
  for (const phone of phones) {
    for (const {mutation} of phone.select(selectOutboxEntries)) {
      phone.dispatch(discardEntry(mutation.id));
    }
    assert.equal(
      phone.select(selectUnsentCount),
      0,
      'An entry is stuck as pending',
    );
  }
}
