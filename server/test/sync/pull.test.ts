import {buildPaymentInput, createTestId} from '@kilau/domain/testing';
import {afterAll, describe, expect, it} from 'vitest';
import type {PullResponse} from '../../src/modules/sync/schemas';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createShop,
  queryAsTableOwner,
  toUrl,
  type Shop,
  type TestPhone,
} from '../support';

const app = await buildTestApp();
afterAll(() => app.close());

function getIds(records: {id: string}[]): string[] {
  return records.map(record => record.id).sort();
}

async function pullAllPages(phone: TestPhone, since?: string) {
  let page = await phone.pull(since);
  const pages: PullResponse[] = [page];
  while (page.hasMore) {
    page = await phone.pull(page.cursor);
    pages.push(page);
  }
  return {
    pages,
    orders: pages.flatMap(({orders}) => orders),
    cursor: page.cursor,
  };
}

function pushOrders(phone: TestPhone, orderCount: number) {
  return phone.push(
    ...Array.from({length: orderCount}, () => phone.buildOrder()),
  );
}

/** Makes every order so far look as if it was last changed 36 days ago. */
function ageOrders({owner}: Shop) {
  return queryAsTableOwner(
    owner,
    "UPDATE orders SET stored_at = now() - interval '36 days' WHERE business_id = $1",
    [owner.business.id],
  );
}

async function saveSettledOrder({phone}: Shop): Promise<string> {
  const orderId = await phone.saveOrder({payment: buildPaymentInput(50_000)});
  await phone.save('status.change', {orderId, toStatus: 'delivered'});
  return orderId;
}

describe('a first pull', () => {
  it("brings the business and the branch's records", async () => {
    const {owner, phone} = await createShop(app);
    const cash = {branchId: owner.branch.id, amount: 10_000, note: ''};
    await phone.saveOrder();
    await phone.save('drawer.open', cash);
    await phone.save('expense.create', {
      ...cash,
      category: 'rent',
      method: 'cash',
    });

    expect(await phone.pull()).toMatchObject({
      business: {name: 'Fresh Wash'},
      branches: [{name: 'Kemang'}],
      members: [{displayName: 'Sari'}],
      services: [{name: 'Wash per kg'}],
      templates: {length: 7},
      customers: [{name: 'Dewi Lestari'}],
      orders: [{total: 50_000}],
      expenses: [{category: 'rent'}],
      drawerEvents: [{kind: 'open'}],
    });
  });

  it.each(['/sync/pull', '/sync/pull?since=&branchId='])(
    'brings no orders for %s',
    async url => {
      const {owner, phone} = await createShop(app);
      await phone.saveOrder();

      const response = await owner.get(url);

      expect(response.json()).toMatchObject({
        customers: {length: 1},
        orders: [],
      });
    },
  );

  it('omits only the settled orders older than 35 days', async () => {
    const shop = await createShop(app);
    const openId = await shop.phone.saveOrder();
    const unpaidId = await shop.phone.saveOrder();
    await shop.phone.save('status.change', {
      orderId: unpaidId,
      toStatus: 'delivered',
    });
    await saveSettledOrder(shop);
    await ageOrders(shop);
    const recentId = await saveSettledOrder(shop);

    const {orders} = await shop.phone.pull();

    expect(getIds(orders)).toEqual([openId, unpaidId, recentId].sort());
  });

  it('pages through one large commit without a gap or a repeat', async () => {
    const {phone} = await createShop(app);
    await Promise.all([200, 200, 200].map(count => pushOrders(phone, count)));

    const {pages, orders} = await pullAllPages(phone);

    expect(pages.map(page => page.orders.length)).toEqual([488, 112]);
    expect(new Set(getIds(orders)).size).toBe(600);
  });
});

describe('a later pull', () => {
  it('is under 300 bytes when nothing changed', async () => {
    const {phone} = await createShop(app);
    const {cursor} = await phone.pull();

    const page = await phone.pull(cursor);

    expect(JSON.stringify(page).length).toBeLessThan(300);
  });

  it('brings a change to an order that the first pull omitted', async () => {
    const shop = await createShop(app);
    const orderId = await saveSettledOrder(shop);
    await ageOrders(shop);
    const {cursor} = await shop.phone.pull();
    await shop.phone.save('order.update', {orderId, changes: {note: 'Stain'}});

    const {orders} = await shop.phone.pull(cursor);

    expect(orders).toMatchObject([{id: orderId, note: 'Stain'}]);
  });

  it('brings the tombstone of a deleted customer', async () => {
    const {owner, phone, customerId} = await createShop(app);
    const {cursor} = await phone.pull();
    await owner.delete(`/customers/${customerId}`);

    const {customers} = await phone.pull(cursor);

    expect(customers).toMatchObject([{id: customerId, deleted: true}]);
  });

  it('misses nothing while other phones write', async () => {
    const {phone} = await createShop(app);
    let isWriting = true;
    const writing = Promise.all(
      Array.from({length: 4}, async () => {
        for (let index = 0; index < 30; index++) {
          await phone.saveOrder();
        }
      }),
    ).finally(() => (isWriting = false));

    const pulledIds: string[] = [];
    let since: string | undefined;
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isWriting;
      const {orders, cursor} = await pullAllPages(phone, since);
      pulledIds.push(...getIds(orders));
      since = cursor;
    }
    await writing;

    expect([pulledIds.length, new Set(pulledIds).size]).toEqual([120, 120]);
  });
});

describe('an employee moved to another branch', () => {
  async function moveEmployee() {
    const {owner, phone} = await createShop(app);
    const branch = await createBranch(owner);
    const orderId = await phone.saveOrder({branchId: branch.id});
    await phone.saveOrder();
    const employee = await createEmployee(owner);
    const {cursor} = await phone.createPhone(employee).pull();
    await owner.patch(`/staff/${employee.member.id}`, {branchId: branch.id});
    return {owner, employee, branch, orderId, cursor};
  }

  it("gets that branch's existing orders, even with the old cursor", async () => {
    const {employee, branch, orderId, cursor} = await moveEmployee();

    const response = await employee.get(
      toUrl('/sync/pull', {since: cursor, branchId: branch.id}),
    );

    expect(response.json()).toMatchObject({
      branches: [{name: 'Tebet'}],
      orders: [{id: orderId}],
    });
  });

  it('is refused the previous branch', async () => {
    const {owner, employee} = await moveEmployee();

    const response = await employee.get(
      `/sync/pull?branchId=${owner.branch.id}`,
    );

    expect(response.json()).toMatchObject({statusCode: 403, code: 'forbidden'});
  });
});

describe('a cursor that cannot be continued starts a full pull', () => {
  it('when it is malformed', async () => {
    const {phone} = await createShop(app);

    expect((await phone.pull('2026-09-15')).business).not.toBeNull();
  });

  it("when an owner uses an employee's on a shared phone", async () => {
    const {owner, phone} = await createShop(app);
    await createBranch(owner);
    const {cursor} = await phone
      .createPhone(await createEmployee(owner))
      .pull();

    expect((await phone.pull(cursor)).branches).toHaveLength(2);
  });

  it('when it is ahead of a restored counter', async () => {
    const {owner, phone} = await createShop(app);
    await phone.push();
    const {cursor} = await phone.pull();
    await queryAsTableOwner(
      owner,
      'UPDATE business_counters SET version = version - 1 WHERE business_id = $1',
      [owner.business.id],
    );

    expect((await phone.pull(cursor)).business).not.toBeNull();
  });
});

it('a pull with an installation id tells the owner when the phone synced', async () => {
  const {owner} = await createShop(app);
  const installationId = createTestId();
  await owner.put(`/devices/${installationId}`);

  await owner.get(
    toUrl('/sync/pull', {branchId: owner.branch.id, installationId}),
  );

  expect((await owner.get('/devices')).json().devices).toMatchObject([
    {branchId: owner.branch.id, lastSyncedAt: expect.any(String)},
  ]);
});
