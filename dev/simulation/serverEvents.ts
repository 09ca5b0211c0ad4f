import {HOUR_MILLISECONDS, ROUNDING_MODES} from '@kilau/domain';
import assert from 'node:assert/strict';

import type {ApiRequest} from '../shop/api';
import type {World} from './World';

/** A 4xx is expected at times, as when the customer to delete has orders. */
async function changeAsOwner(
  world: World,
  method: ApiRequest['method'],
  url: string,
  body?: object,
) {
  const {status} = await world.sendAsOwner(method, url, body);
  assert(status < 500, `${method} ${url} returned ${status}`);
}

/** Interrupts the server while it processes every waiting request. */
async function interruptServer(world: World, interrupt: () => Promise<void>) {
  const {network, server} = world;
  await Promise.all([network.deliverAll(), interrupt()]);
  // These meet whichever dead sockets and connections are still pooled.
  await Promise.allSettled(
    [...world.phones, ...world.phones].map(() =>
      server.handleRequest({
        method: 'GET',
        url: '/health',
        headers: {},
        body: undefined,
      }),
    ),
  );
  network.serverErrors = [];
}

export const SERVER_EVENTS = {
  deliverOne: ({network}: World) => network.deliverOne(),
  deliverAll: ({network}: World) => network.deliverAll(),
  deliverStrayRequests: ({network}: World) => network.deliverStrayRequests(),
  /** Fires the phones' retry timers. */
  passSeconds: (world: World) =>
    world.advanceTime(world.random.getInteger(1, 20) * 1_000),
  /** Expires every access token. */
  passHours: (world: World) =>
    world.advanceTime(world.random.getInteger(1, 20) * HOUR_MILLISECONDS),
  sendPushMessage: ({phones}: World) =>
    phones.forEach(phone => phone.adapters.pushGateway.emit({type: 'changed'})),
  restartServer: (world: World) =>
    interruptServer(world, () => world.server.restart()),
  terminateConnections: (world: World) =>
    interruptServer(world, () => world.server.terminateDatabaseConnections()),
  changeSettings: (world: World) =>
    changeAsOwner(world, 'PATCH', '/settings', {
      roundingMode: world.random.pickItem(ROUNDING_MODES),
      roundingMultiple: world.random.pickItem([100, 500, 1_000]),
      employeesCanCorrectOrders: world.random.isDrawn(0.7),
    }),
  changeService(world: World) {
    const {random, services} = world;
    const url = `/services/${random.pickItem(services.slice(1)).id}`;
    return random.isDrawn(0.5)
      ? changeAsOwner(world, 'DELETE', url)
      : changeAsOwner(world, 'PATCH', url, {
          price: random.getInteger(1, 90) * 125,
        });
  },
  async deleteCustomer(world: World) {
    await world.recordCommits();
    const id = [...world.ledger.customerNames.keys()].at(-1);
    if (id !== undefined) {
      await changeAsOwner(world, 'DELETE', `/customers/${id}`);
    }
  },
  toggleBranch: (world: World) =>
    changeAsOwner(world, 'PATCH', `/branches/${world.branches[1]?.id}`, {
      active: world.random.isDrawn(0.5),
    }),
  changeStaff(world: World) {
    const {random, employees, branches} = world;
    const url = `/staff/${random.pickItem(employees).memberId}`;
    const changes = random.isDrawn(0.3)
      ? {active: false}
      : {active: true, branchId: random.pickItem(branches).id};
    return changeAsOwner(world, 'PATCH', url, changes);
  },
};
