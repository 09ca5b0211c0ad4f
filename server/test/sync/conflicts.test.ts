import {buildPaymentInput} from '@kilau/domain/testing';
import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createShop,
} from '../support';

const app = await buildTestApp();
afterAll(() => app.close());

describe('money from two phones', () => {
  it('becomes excess when both collect the same balance', async () => {
    const {phone} = await createShop(app);
    const orderId = await phone.saveOrder();
    const payment = {orderId, amount: 30_000, method: 'cash'} as const;

    await Promise.all([
      phone.save('payment.create', payment),
      phone.save('payment.create', payment),
    ]);

    expect(await phone.getOrder(orderId)).toMatchObject({
      paidAmount: 50_000,
      payments: [
        {amount: 30_000, excessAmount: 0},
        {amount: 20_000, excessAmount: 10_000},
      ],
    });
  });

  it('becomes excess when it arrives for a void order', async () => {
    const {phone} = await createShop(app);
    const orderId = await phone.saveOrder();
    await phone.save('order.void', {orderId, reason: 'Cancelled'});

    await phone.save('payment.create', {
      orderId,
      amount: 50_000,
      method: 'cash',
    });

    expect((await phone.getOrder(orderId)).payments).toMatchObject([
      {amount: 0, excessAmount: 50_000},
    ]);
  });

  it('stops being excess when the earlier payment is reversed', async () => {
    const {phone} = await createShop(app);
    const payment = buildPaymentInput(50_000);
    const orderId = await phone.saveOrder({payment});
    await phone.save('payment.create', {
      orderId,
      amount: 50_000,
      method: 'cash',
    });

    await phone.save('payment.reverse', {
      orderId,
      paymentId: payment.id,
      reason: 'Entered twice',
      replacement: null,
    });

    expect((await phone.getOrder(orderId)).payments[1]).toMatchObject({
      amount: 50_000,
      excessAmount: 0,
    });
  });
});

describe('a late status', () => {
  it('is synced and does not move the order backwards', async () => {
    const {phone} = await createShop(app);
    const orderId = await phone.saveOrder();
    await phone.save('status.change', {orderId, toStatus: 'done'});

    const response = await phone.push(
      phone.buildMutation('status.change', {orderId, toStatus: 'processing'}),
    );

    expect(response).toMatchObject({
      results: [{syncState: 'synced'}],
      orders: [{status: 'done'}],
    });
  });

  it('is synced and does not deliver a void order', async () => {
    const {phone} = await createShop(app);
    const orderId = await phone.saveOrder();
    await phone.save('order.void', {orderId, reason: 'Cancelled'});

    const response = await phone.push(
      phone.buildMutation('status.change', {orderId, toStatus: 'delivered'}),
    );

    expect(response).toMatchObject({
      results: [{syncState: 'synced'}],
      orders: [{status: 'void'}],
    });
  });

  it('fails when it voids a delivered order', async () => {
    const {phone} = await createShop(app);
    const orderId = await phone.saveOrder();
    await phone.save('status.change', {orderId, toStatus: 'delivered'});

    const {results} = await phone.push(
      phone.buildMutation('order.void', {orderId, reason: 'Cancelled'}),
    );

    expect(results).toMatchObject([{errorCode: 'order_already_delivered'}]);
  });
});

describe('an order taken while the phone was offline', () => {
  it('keeps its total after the rounding setting changed', async () => {
    const {owner, phone} = await createShop(app);
    await owner.patch('/settings', {
      roundingMode: 'up',
      roundingMultiple: 1_000,
    });

    const id = await phone.saveOrder({
      lines: [phone.buildLine({quantity: 2.5, unitPrice: 7_000})],
    });

    expect((await phone.getOrder(id)).total).toBe(17_500);
  });

  it('brings a deleted service back as inactive, also for an employee', async () => {
    const {owner, phone, service} = await createShop(app);
    const employeePhone = phone.createPhone(await createEmployee(owner));
    await owner.delete(`/services/${service.id}`);
    const {cursor} = await phone.pull();

    await employeePhone.saveOrder();

    expect((await phone.pull(cursor)).services).toMatchObject([
      {id: service.id, deleted: false, active: false},
    ]);
  });

  it('brings a deleted customer back as archived', async () => {
    const {owner, phone, customerId} = await createShop(app);
    await owner.delete(`/customers/${customerId}`);

    await phone.saveOrder();

    expect((await phone.pull()).customers).toMatchObject([
      {deleted: false, archived: true},
    ]);
  });

  it('is accepted for a deactivated branch', async () => {
    const {owner, phone} = await createShop(app);
    const branch = await createBranch(owner);
    await owner.patch(`/branches/${branch.id}`, {active: false});

    const {results} = await phone.push(phone.buildOrder({branchId: branch.id}));

    expect(results).toMatchObject([{syncState: 'synced'}]);
  });
});
