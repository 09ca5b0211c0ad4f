import type {MutationType} from '@kilau/domain';
import assert from 'node:assert/strict';

import {selectOutboxEntries} from '../../src/store/outbox/selectors';
import {
  createId,
  type MutationInput,
  saveMutation,
  saveOrder,
  saveOrderCorrection,
} from '../../src/store/outbox/thunks';
import {selectSessionStatus} from '../../src/store/session/selectors';
import type {TestPhone} from '../testPhone/TestPhone';
import {createPayloadFactories} from './createPayloadFactories';
import {relaunchPhone} from './phoneEvents';
import {pickWeighted} from './random';
import type {World} from './World';

const MUTATION_WEIGHTS: Record<MutationType, number> = {
  'customer.create': 4,
  'customer.update': 2,
  'order.create': 12,
  'order.update': 2,
  'order.void': 2,
  'order.correct': 3,
  'status.change': 7,
  'message.open': 1,
  'payment.create': 8,
  'payment.split': 2,
  'payment.reverse': 4,
  'refund.create': 3,
  'expense.create': 2,
  'expense.void': 1,
  'drawer.open': 2,
  'drawer.cashIn': 1,
  'drawer.cashOut': 1,
  'drawer.close': 2,
};

function createSave(phone: TestPhone, type: MutationType, {random}: World) {
  const factories = createPayloadFactories(phone, random);
  const id = phone.dispatch(createId());
  if (type === 'order.create') {
    const input = factories[type]();
    return input && saveOrder({id, ...input});
  }
  if (type === 'order.correct') {
    const input = factories[type]();
    return input && saveOrderCorrection({id, ...input});
  }
  const payload = factories[type]();
  return payload && saveMutation({id, type, payload} as MutationInput);
}

/** Saves one random mutation, and tells the ledger if the phone reports success. */
export async function saveRandomMutation(world: World, phone: TestPhone) {
  const canSave = () => phone.select(selectSessionStatus) === 'member';
  if (!canSave()) {
    return;
  }
  const save =
    createSave(phone, pickWeighted(world.random, MUTATION_WEIGHTS), world) ??
    createSave(phone, 'order.create', world) ??
    createSave(phone, 'customer.create', world);
  assert(save, 'customer.create always has a payload');

  const submit = () => {
    const result = phone.dispatch(save);
    const entry = phone
      .select(selectOutboxEntries)
      .find(({mutation}) => result.saved && mutation.id === result.id);
    if (entry) {
      world.ledger.recordSave(entry.mutation);
    }
    assert(entry || !result.saved, 'A saved mutation is not in the outbox');
  };

  submit();
  // A double tap, or the same draft after a kill, has the same id.
  if (phone.isKilled || world.random.isDrawn(0.1)) {
    await relaunchPhone(phone);
    if (canSave()) {
      submit();
    }
  }
}
