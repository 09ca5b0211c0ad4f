import {onTestFinished} from 'vitest';

import {createFakeCoreAdapters} from '../adapters/fakeCoreAdapters';
import type {RequestHandler} from '../adapters/fakeHttpTransport';
import {createMemoryServer} from '../memoryServer/createMemoryServer';
import {Shop} from '../shop/Shop';
import {CounterPhone} from './CounterPhone';

/** A new business with one customer, one service and the owner's synced phone. */
export async function openShop(
  handleRequest: RequestHandler,
  getTime: () => number,
) {
  const shop = await Shop.create(handleRequest, {getTime});
  const customer = await shop.addCustomer();
  const service = await shop.addService();

  async function addPhone(account = shop.owner) {
    const adapters = createFakeCoreAdapters(handleRequest);
    adapters.clock.setTime(getTime());
    const phone = new CounterPhone(adapters, {customer, service});
    onTestFinished(() => phone.stop());
    await phone.signIn(account);
    return phone;
  }

  return {shop, customer, service, addPhone, phone: await addPhone()};
}

/** `openShop` on the in-memory server, at 10:00 on 15 September 2026 in Jakarta. */
export async function openMemoryShop() {
  const serverClock = createFakeCoreAdapters().clock;
  const server = createMemoryServer(serverClock.getTime);
  let interceptor: RequestHandler | null = null;
  const context = await openShop(
    request => (interceptor ?? server.handleRequest)(request),
    serverClock.getTime,
  );
  return {
    ...context,
    server,
    serverClock,
    /** Puts `handler` in front of the server, or removes it with `null`. */
    intercept(handler: RequestHandler | null) {
      interceptor = handler;
    },
    getRequests: (urlPrefix: string) =>
      server.requests.filter(request => request.url.startsWith(urlPrefix)),
  };
}
