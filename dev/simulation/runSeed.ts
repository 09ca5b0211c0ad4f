import {MUTATION_TYPES} from '@kilau/domain';
import {setImmediate as waitForNextTask} from 'node:timers/promises';

import {checkCaches, checkViews} from './checkPhones';
import {checkServer, fetchSnapshots} from './checkServer';
import {
  discardConflicts,
  signInOwnerWhereNeeded,
  stopFaults,
  syncPhones,
} from './drainQueues';
import {FAULT_WEIGHTS} from './Network';
import {PHONE_EVENTS, relaunchPhone, startSignIn} from './phoneEvents';
import {pickWeighted} from './random';
import {saveRandomMutation} from './saveRandomMutation';
import {SERVER_EVENTS} from './serverEvents';
import type {ServerProcess} from './ServerProcess';
import {createStepChecker} from './stepInvariants';
import {Tally} from './Tally';
import {World} from './World';

const STEP_COUNT = 150;

const EVENTS = {...PHONE_EVENTS, ...SERVER_EVENTS, saveRandomMutation};

const EVENT_WEIGHTS: Record<keyof typeof EVENTS, number> = {
  saveRandomMutation: 200,
  deliverOne: 70,
  deliverAll: 70,
  deliverStrayRequests: 10,
  sync: 16,
  sendPushMessage: 16,
  passSeconds: 16,
  passHours: 4,
  changeConnectivity: 16,
  scheduleKill: 30,
  retryFailedEntries: 4,
  jumpClock: 6,
  switchBranch: 4,
  changeUser: 5,
  changeSettings: 6,
  changeService: 4,
  deleteCustomer: 4,
  toggleBranch: 2,
  changeStaff: 5,
  restartServer: 1,
  terminateConnections: 1,
};

export function createTally() {
  return new Tally([
    ...MUTATION_TYPES,
    ...Object.keys({...FAULT_WEIGHTS, ...EVENT_WEIGHTS}),
    'kill',
    'expiredToken',
  ]);
}

async function signInPhones(world: World) {
  const accounts = [world.shop.owner, ...world.employees];
  world.network.hasFaults = false;
  for (const phone of world.phones) {
    await phone.store.started;
    startSignIn(phone, world.random.pickItem(accounts));
    await world.network.flush();
  }
  world.network.hasFaults = true;
}

async function runSteps(world: World) {
  const {random, phones} = world;
  const checkStep = createStepChecker(world);
  for (let step = 0; step < STEP_COUNT; step++) {
    const name = pickWeighted(random, EVENT_WEIGHTS);
    world.tally.add(name);
    await EVENTS[name](world, random.pickItem(phones));
    await waitForNextTask();
    while (phones.some(phone => phone.isKilled)) {
      await Promise.all(phones.map(relaunchPhone));
    }
    checkStep();
  }
}

async function checkConvergence(world: World) {
  await stopFaults(world);
  await syncPhones(world);
  checkCaches(world, await fetchSnapshots(world));

  await signInOwnerWhereNeeded(world);
  await syncPhones(world);
  await world.recordCommits();
  discardConflicts(world);
  const snapshots = await fetchSnapshots(world);
  await checkServer(world, snapshots);
  checkViews(world, snapshots);
}

/** Runs one new business through random work and faults. Throws on a violation. */
export async function runSeed(
  seed: number,
  server: ServerProcess,
  tally = createTally(),
) {
  const world = await World.create(seed, server, tally);
  try {
    await signInPhones(world);
    await runSteps(world);
    await checkConvergence(world);
    return {
      committedCount: world.ledger.committedCount,
      conflictCount: world.ledger.uncommittedMutations.size,
    };
  } finally {
    world.phones.forEach(phone => phone.stop());
  }
}
