import {createTestId} from '@kilau/domain/testing';
import {expect, it} from 'vitest';

import type {RequestHandler} from '../adapters/fakeHttpTransport';
import {Shop} from '../shop/Shop';

const RECORD_IDENTITY = {id: expect.any(String), version: expect.any(Number)};

export function defineBusinessTests(handleRequest: RequestHandler) {
  it('creates a business with rounding off', async () => {
    const {business} = await Shop.create(handleRequest);

    expect(business).toEqual({
      ...RECORD_IDENTITY,
      name: 'Fresh Wash',
      language: 'en',
      roundingMode: 'off',
      roundingMultiple: 500,
      receiptHeader: '',
      receiptFooter: '',
      fragrances: [],
      employeesCanCorrectOrders: false,
    });
  });

  it('gives the second branch the code BR2', async () => {
    const shop = await Shop.create(handleRequest);

    expect(await shop.addBranch()).toMatchObject({branchCode: 'BR2'});
  });

  it('keeps the last branch active', async () => {
    const {owner, branch} = await Shop.create(handleRequest);

    expect(
      await owner.send('PATCH', `/branches/${branch.id}`, {active: false}),
    ).toMatchObject({status: 409, body: {code: 'last_active_branch'}});
  });

  it('gives each installation one permanent device code', async () => {
    const {owner} = await Shop.create(handleRequest);
    const [firstId, secondId] = [createTestId(), createTestId()];

    expect([
      await owner.request('PUT', `/devices/${firstId}`),
      await owner.request('PUT', `/devices/${secondId}`),
      await owner.request('PUT', `/devices/${firstId}`),
    ]).toEqual([{deviceCode: ''}, {deviceCode: 'B'}, {deviceCode: ''}]);
  });

  it('lists when a phone last pulled', async () => {
    const {owner, branch} = await Shop.create(handleRequest);
    const id = createTestId();
    await owner.request('PUT', `/devices/${id}`);
    await owner.request(
      'GET',
      `/sync/pull?branchId=${branch.id}&installationId=${id}`,
    );

    expect(await owner.request('GET', '/devices')).toMatchObject({
      devices: [{branchId: branch.id, lastSyncedAt: expect.any(String)}],
    });
  });

  it('fills in the optional fields of a service', async () => {
    const shop = await Shop.create(handleRequest);

    expect(await shop.addService()).toEqual({
      ...RECORD_IDENTITY,
      name: 'Wash per kg',
      unit: 'kg',
      price: 7_000,
      branchPrices: [],
      minimumQuantity: null,
      estimatedDays: 2,
      turnaroundHours: null,
      iconName: 'washing-machine',
      active: true,
      deleted: false,
    });
  });

  it('only deactivates a deleted service that has been used', async () => {
    const shop = await Shop.create(handleRequest);
    const service = await shop.addService();
    await shop.addOrder({service});

    expect(
      await shop.owner.request('DELETE', `/services/${service.id}`),
    ).toMatchObject({active: false, deleted: false});
  });

  it('saves a template', async () => {
    const shop = await Shop.create(handleRequest);

    expect(await shop.updateTemplate('done', {body: 'Ready'})).toMatchObject({
      status: 'done',
      body: 'Ready',
      enabled: true,
    });
  });

  it('refuses settings from an employee', async () => {
    const employee = await (await Shop.create(handleRequest)).addEmployee();

    expect(
      await employee.send('PATCH', '/settings', {roundingMode: 'up'}),
    ).toMatchObject({status: 403, body: {code: 'forbidden'}});
  });

  it('refuses to delete a customer who has orders', async () => {
    const shop = await Shop.create(handleRequest);
    const {customerId} = await shop.addOrder();

    expect(
      await shop.owner.send('DELETE', `/customers/${customerId}`),
    ).toMatchObject({status: 409, body: {code: 'customer_has_orders'}});
  });

  it('finds an order by a word of its customer’s name', async () => {
    const shop = await Shop.create(handleRequest);
    const customer = await shop.addCustomer({name: 'Rudi Santoso'});
    const {id} = await shop.addOrder({customer});
    await shop.addOrder();

    expect(
      await shop.owner.request('GET', '/orders?search=sant'),
    ).toMatchObject({
      orders: [{id}],
      customers: [{name: 'Rudi Santoso'}],
      cursor: null,
    });
  });

  it('reports revenue without void orders', async () => {
    const shop = await Shop.create(handleRequest);
    const occurredAt = '2025-09-15T03:00:00.000Z';
    await shop.addOrder({paidAmount: 20_000, occurredAt});
    const {id} = await shop.addOrder({paidAmount: 50_000, occurredAt});
    await shop.push('order.void', {orderId: id, reason: 'Cancelled'});

    expect(
      await shop.owner.request('GET', '/reports?from=2025-09-15&to=2025-09-15'),
    ).toMatchObject({
      revenueReceived: 20_000,
      orderCount: 1,
      outstandingAmount: 30_000,
      byMethod: [{method: 'cash', amount: 20_000}],
    });
  });
}
