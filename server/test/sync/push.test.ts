import {buildPaymentInput, createTestId} from '@kilau/domain/testing';
import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createShop,
  queryAsTableOwner,
} from '../support';
import {uploadFile} from '../support/spreadsheets';

const app = await buildTestApp();
afterAll(() => app.close());

describe('a new order', () => {
  it('is returned with its version, business date and payment state', async () => {
    const {phone} = await createShop(app);

    const response = await phone.push(
      phone.buildOrder({payment: buildPaymentInput(20_000)}),
    );

    expect(response.orders).toMatchObject([
      {
        version: 4,
        businessDate: '2026-09-15',
        total: 50_000,
        paidAmount: 20_000,
        paymentState: 'partial',
      },
    ]);
  });

  it('is read back exactly as the push returned it', async () => {
    const {phone} = await createShop(app);
    const mutation = phone.buildOrder({
      lines: [
        phone.buildLine({quantity: 3, measuredQuantity: 2.1, listPrice: 9_000}),
        phone.buildLine({
          unit: 'm2',
          quantity: 3.68,
          dimensions: {length: 1.6, width: 2.3},
        }),
      ],
      discount: {type: 'percent', value: 12.5},
      dueAt: '2026-09-15T09:00:00.000Z',
      note: 'Kemeja "putih" \\ 🧺',
      payment: buildPaymentInput(10_000),
    });

    const {orders} = await phone.push(mutation);

    expect([await phone.getOrder(mutation.id)]).toEqual(orders);
  });

  it('can use a customer created earlier in the same batch', async () => {
    const {phone} = await createShop(app);
    const customer = phone.buildMutation('customer.create', {
      name: 'Rina',
      phone: null,
      address: '',
      note: '',
    });

    const response = await phone.push(
      customer,
      phone.buildOrder({customerId: customer.id}),
    );

    expect(response.customers).toMatchObject([{name: 'Rina', hasOrders: true}]);
  });

  it('is dated by the time zone of its branch, not by UTC', async () => {
    const {phone} = await createShop(app);

    const id = await phone.saveOrder({}, {occurredAt: '2026-09-14T23:30:00Z'});

    expect((await phone.getOrder(id)).businessDate).toBe('2026-09-15');
  });

  it.each(['2999-01-01T00:00:00Z', '9999-12-31T23:59:59-07:00'])(
    'is not dated in the future by a clock at %s',
    async occurredAt => {
      const {phone} = await createShop(app);

      const id = await phone.saveOrder({}, {occurredAt});

      const {createdAt} = await phone.getOrder(id);
      expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.now());
    },
  );

  it('is accepted with the number that a cloned phone already used', async () => {
    const {phone} = await createShop(app);
    await phone.saveOrder({orderNumber: 'BR1-20260915-0007'});

    const id = await phone.saveOrder({orderNumber: 'BR1-20260915-0007'});

    expect((await phone.getOrder(id)).orderNumber).toBe('BR1-20260915-0007');
  });

  it('is accepted with an id in upper case, which its result repeats', async () => {
    const {phone} = await createShop(app);
    const id = createTestId().toUpperCase();

    const {results} = await phone.push(phone.buildOrder({}, {id}));

    expect(results).toEqual([{id, syncState: 'synced'}]);
  });

  it('is accepted when its note ends in half an emoji', async () => {
    const {phone} = await createShop(app);

    const id = await phone.saveOrder({note: 'Wangi \ud83c'});

    expect((await phone.getOrder(id)).note).toBe('Wangi \ufffd');
  });
});

describe('a resent mutation', () => {
  it('does not record a payment twice', async () => {
    const {phone} = await createShop(app);
    const orderId = await phone.saveOrder();
    const payment = phone.buildMutation('payment.create', {
      orderId,
      amount: 20_000,
      method: 'cash',
    });

    await Promise.all([phone.push(payment, payment), phone.push(payment)]);

    expect((await phone.getOrder(orderId)).paidAmount).toBe(20_000);
  });

  it('returns the record that the lost response held', async () => {
    const {phone} = await createShop(app);
    const order = phone.buildOrder();
    const firstResponse = await phone.push(order);

    const secondResponse = await phone.push(order);

    expect(secondResponse).toEqual(firstResponse);
  });

  it('is synced even if the server would now refuse its shape', async () => {
    const {phone} = await createShop(app);
    const order = phone.buildOrder();
    await phone.push(order);

    const {results} = await phone.push({...order, payload: null});

    expect(results).toMatchObject([{syncState: 'synced'}]);
  });

  it('is synced when it creates a customer who was imported', async () => {
    const {owner, phone} = await createShop(app);
    await uploadFile(owner, '/imports/customers', 'name\nSari\n');
    const {customers} = await phone.pull();
    const id = customers.find(({name}) => name === 'Sari')?.id;
    const fields = {name: 'Sari', phone: null, address: '', note: ''};

    const {results} = await phone.push(
      phone.buildMutation('customer.create', fields, {id}),
    );

    expect(results).toEqual([{id, syncState: 'synced'}]);
  });

  it('does not undo a later edit', async () => {
    const {phone} = await createShop(app);
    const orderId = await phone.saveOrder();
    const firstEdit = phone.buildMutation('order.update', {
      orderId,
      changes: {note: 'First'},
    });
    await phone.push(firstEdit);
    await phone.save('order.update', {orderId, changes: {note: 'Second'}});

    await phone.push(firstEdit);

    expect((await phone.getOrder(orderId)).note).toBe('Second');
  });

  it('is synced after its author moved to another branch', async () => {
    const {owner, phone} = await createShop(app);
    const employeePhone = phone.createPhone(await createEmployee(owner));
    const order = employeePhone.buildOrder();
    await employeePhone.push(order);
    const branch = await createBranch(owner);
    await owner.patch(`/staff/${order.memberId}`, {branchId: branch.id});

    const response = await employeePhone.push(order);

    expect(response).toMatchObject({
      results: [{syncState: 'synced'}],
      orders: [],
    });
  });
});

describe('the author and the uploader', () => {
  it('are both kept when the owner uploads for a deactivated employee', async () => {
    const {owner, phone} = await createShop(app);
    const {member} = await createEmployee(owner);
    await owner.patch(`/staff/${member.id}`, {active: false});

    const id = await phone.saveOrder({}, {memberId: member.id});

    const {rows} = await queryAsTableOwner(
      owner,
      'SELECT member_id, uploader_id FROM applied_mutations WHERE id = $1',
      [id],
    );
    expect(rows).toEqual([
      {member_id: member.id, uploader_id: owner.member.id},
    ]);
  });

  it("do not give an employee the owner's permission", async () => {
    const {owner, phone} = await createShop(app);
    const orderId = await phone.saveOrder();
    const employeePhone = phone.createPhone(await createEmployee(owner));

    const {results} = await employeePhone.push(
      phone.buildMutation('order.void', {orderId, reason: 'Mistake'}),
    );

    expect(results).toMatchObject([{errorCode: 'forbidden'}]);
  });

  it('must be members of the business', async () => {
    const {phone} = await createShop(app);

    const {results} = await phone.push(
      phone.buildOrder({}, {memberId: createTestId()}),
    );

    expect(results).toMatchObject([{errorCode: 'invalid_mutation'}]);
  });
});
