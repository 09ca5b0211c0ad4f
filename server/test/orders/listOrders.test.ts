import type {Order} from '@kilau/domain';
import {
  BRANCH_ID,
  buildPaymentInput,
  createTestId,
} from '@kilau/domain/testing';
import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createShop,
  toUrl,
  type TestMember,
} from '../support';

const app = await buildTestApp();
afterAll(() => app.close());

async function listNotes(user: TestMember, query: Record<string, string> = {}) {
  const response = await user.get(toUrl('/orders', query));
  return response.json<{orders: Order[]}>().orders.map(order => order.note);
}

describe('filters', async () => {
  const {owner, phone} = await createShop(app);
  const branch = await createBranch(owner);
  const customerId = await phone.saveCustomer('Bu Siti Rahmé', '6285711112222');
  const trackingToken = createTestId().replaceAll('-', '');
  await phone.saveOrder(
    {note: 'paid', payment: buildPaymentInput(50_000), trackingToken},
    {occurredAt: '2026-09-13T03:00:00Z'},
  );
  await phone.saveOrder(
    {note: 'partial', payment: buildPaymentInput(1_000), customerId},
    {occurredAt: '2026-09-14T03:00:00Z'},
  );
  await phone.saveOrder({
    note: 'unpaid',
    branchId: branch.id,
    orderNumber: 'BR2-20260915-B0007',
  });
  const orderId = await phone.saveOrder(
    {note: 'void'},
    {occurredAt: '2026-09-16T03:00:00Z'},
  );
  await phone.save('order.void', {orderId, reason: 'Cancelled'});

  it.each<[string, Record<string, string>, string[]]>([
    ['no filter', {}, ['void', 'unpaid', 'partial', 'paid']],
    ['a branch', {branchId: branch.id}, ['unpaid']],
    ['a customer', {customerId}, ['partial']],
    ['a status', {status: 'void'}, ['void']],
    ['an open status', {status: 'received'}, ['unpaid', 'partial', 'paid']],
    ['paid', {paymentState: 'paid'}, ['paid']],
    ['outstanding', {paymentState: 'outstanding'}, ['unpaid', 'partial']],
    ['dates', {from: '2026-09-14', to: '2026-09-15'}, ['unpaid', 'partial']],
    ['a tracking token', {trackingToken}, ['paid']],
    ['a number in lower case', {search: 'br2-20260915-b'}, ['unpaid']],
    ['a later word of a name', {search: 'SITI ra'}, ['partial']],
    ['a name without its accent', {search: 'rahme'}, ['partial']],
    ['a local phone number', {search: '0857-1111'}, ['partial']],
    ['an international phone number', {search: '+62 857'}, ['partial']],
    ['a wildcard character', {search: '%'}, []],
  ])('%s', async (_description, query, expectedNotes) => {
    expect(await listNotes(owner, query)).toEqual(expectedNotes);
  });

  it("an employee gets only their branch's orders", async () => {
    const employee = await createEmployee(owner, {branchId: branch.id});

    expect(await listNotes(employee)).toEqual(['unpaid']);
  });

  it("another branch's tracking token finds nothing for an employee", async () => {
    const employee = await createEmployee(owner, {branchId: branch.id});

    expect(await listNotes(employee, {trackingToken})).toEqual([]);
  });
});

it.each([
  ['dewi', []],
  ['ratna', ['order']],
])(
  'after Dewi is renamed Ratna, %s finds %j',
  async (search, expectedNotes) => {
    const {owner, phone, customerId} = await createShop(app);
    await phone.saveOrder({note: 'order'});

    await phone.save('customer.update', {customerId, changes: {name: 'Ratna'}});

    expect(await listNotes(owner, {search})).toEqual(expectedNotes);
  },
);

it("a page includes each order's customer once", async () => {
  const {owner, phone} = await createShop(app);
  await phone.push(phone.buildOrder(), phone.buildOrder());

  const response = await owner.get('/orders');

  expect(response.json().customers).toMatchObject([{name: 'Dewi Lestari'}]);
});

it('paging repeats and skips none of the orders that share a time', async () => {
  const {owner, phone} = await createShop(app);
  await phone.push(...['a', 'b', 'c'].map(note => phone.buildOrder({note})));

  const firstPage = await listNotes(owner, {limit: '2'});
  const {cursor} = (await owner.get('/orders?limit=2')).json();
  const secondPage = await listNotes(owner, {limit: '2', cursor});

  expect([...firstPage, ...secondPage].sort()).toEqual(['a', 'b', 'c']);
});

it('an unknown order is 404', async () => {
  const {owner} = await createShop(app);

  const response = await owner.get(`/orders/${createTestId()}`);

  expect(response.json()).toMatchObject({
    statusCode: 404,
    code: 'order_not_found',
  });
});

describe('an invalid query is 400', async () => {
  const {owner} = await createShop(app);

  it.each([
    '/orders/1',
    '/orders?cursor=abc',
    `/orders?cursor=0000-01-01_0000-01-01T00:00:00Z_${BRANCH_ID}`,
    '/orders?limit=0',
    '/orders?from=2026-02-30',
    '/orders?search=%00',
    '/orders?status=done&status=void',
    '/sync/pull?branchId=1',
    '/activity?memberId=1',
    '/reports?from=2026-09-15',
    '/reports?from=2026-09-15&to=2026-09-14',
    '/reports?from=2023-01-01&to=2026-01-01',
    '/reports/payments?from=2026-09-15&to=2026-09-15&method=gold',
  ])('%s', async url => {
    expect((await owner.get(url)).json()).toMatchObject({
      statusCode: 400,
      code: 'invalid_request',
    });
  });
});
