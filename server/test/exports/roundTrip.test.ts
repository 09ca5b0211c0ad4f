import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createOwner,
  createService,
  queryAsMember,
  type TestOwner,
} from '../support';
import {createShop} from '../support/shop';
import {uploadFile} from '../support/spreadsheets';

const app = await buildTestApp();
afterAll(() => app.close());

const {owner, phone} = await createShop(app);
await phone.saveCustomer('=1+1', '6591234567');
await phone.saveCustomer("'@home", '62215550100');
await phone.saveCustomer('Dewi’s sister', '6281234567890');
const customerId = await phone.save('customer.create', {
  name: 'José "Jo" 😊',
  phone: null,
  address: '-',
  note: 'Blok A; No 1,\n-gate',
});
await phone.save('customer.update', {customerId, changes: {archived: true}});
await createService(owner, {
  name: 'Express',
  turnaroundHours: 6,
  minimumQuantity: 2.5,
  iconName: 'lightning-bolt-outline',
});
await createService(owner, {
  name: 'Carpet',
  unit: 'm2',
  active: false,
  branchPrices: [{branchId: owner.branch.id, price: 15_000}],
});
await createService(owner, {
  name: 'Shoes',
  unit: 'item',
  price: 0,
  estimatedDays: 0,
});

const STATEMENTS = {
  customers:
    'SELECT name, phone, address, note, archived FROM customers ORDER BY name',
  services: `
    SELECT name, unit, price, minimum_quantity, estimated_days, turnaround_hours, icon_name,
      active, branch_prices -> 0 -> 'price' AS branch_price
    FROM services ORDER BY name`,
};

describe.each([
  ['xlsx', 'en'],
  ['xlsx', 'id'],
  ['csv', 'en'],
  ['csv', 'id'],
])('an export as %s in %s', (format, language) => {
  async function transfer(kind: string, recipient: TestOwner) {
    const file = await owner.get(
      `/exports/${kind}?format=${format}&language=${language}`,
    );
    return (
      await uploadFile(recipient, `/imports/${kind}`, file.rawPayload)
    ).json();
  }

  it.each(Object.entries(STATEMENTS))(
    'gives another business the same %s',
    async (kind, statement) => {
      const recipient = await createOwner(app);

      await transfer(kind, recipient);

      expect((await queryAsMember(recipient, statement)).rows).toEqual(
        (await queryAsMember(owner, statement)).rows,
      );
    },
  );

  it.each(['customers', 'services'])(
    'adds no %s to the same business',
    async kind => {
      expect(await transfer(kind, owner)).toMatchObject({
        createdCount: 0,
        errors: [],
        ignoredColumns: [],
      });
    },
  );
});
