import {Cashier} from './Cashier';
import {test as baseTest} from './test';

/** A shop with one customer and "Wash per kg" at Rp7,000. */
export const test = baseTest.extend<{cashier: Cashier}>({
  cashier: async ({shop, page, t}, provide) => {
    await shop.addService();
    await shop.addCustomer();
    await provide(new Cashier(page, t));
  },
});
