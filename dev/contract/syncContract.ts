import type {Mutation, RecordChanges} from '@kilau/domain';
import {buildMutation} from '@kilau/domain/testing';
import {expect, it} from 'vitest';

import type {RequestHandler} from '../adapters/fakeHttpTransport';
import type {MemberAccount} from '../shop/accounts';
import {Shop, type PushResponse} from '../shop/Shop';

interface PullResponse extends RecordChanges {
  cursor: string;
  hasMore: boolean;
}

function pull(account: MemberAccount, query: Record<string, string> = {}) {
  return account.request<PullResponse>(
    'GET',
    `/sync/pull?${new URLSearchParams(query)}`,
  );
}

function push(account: MemberAccount, mutations: Mutation[]) {
  return account.request<PushResponse>('POST', '/sync/push', {mutations});
}

function buildCustomerCreation({memberId}: MemberAccount, name: string) {
  const payload = {name, phone: null, address: '', note: ''};
  return buildMutation('customer.create', payload, {memberId});
}

export function defineSyncTests(handleRequest: RequestHandler) {
  it('counts a resent payment once', async () => {
    const shop = await Shop.create(handleRequest);
    const order = await shop.addOrder();
    const payment = buildMutation(
      'payment.create',
      {orderId: order.id, amount: 20_000, method: 'cash'},
      {memberId: shop.owner.memberId},
    );
    await push(shop.owner, [payment]);

    expect(await push(shop.owner, [payment])).toMatchObject({
      results: [{id: payment.id, syncState: 'synced'}],
      orders: [{paidAmount: 20_000}],
    });
  });

  it('fails only the invalid mutation of a batch', async () => {
    const {owner} = await Shop.create(handleRequest);

    const {results} = await push(
      owner,
      ['Ani', '', 'Cici'].map(name => buildCustomerCreation(owner, name)),
    );

    expect(results).toMatchObject([
      {syncState: 'synced'},
      {syncState: 'failed', errorCode: 'invalid_mutation'},
      {syncState: 'synced'},
    ]);
  });

  it('keeps the further status', async () => {
    const shop = await Shop.create(handleRequest);
    const order = await shop.addOrder({status: 'done'});

    const {orders} = await shop.push('status.change', {
      orderId: order.id,
      toStatus: 'processing',
    });

    expect(orders).toMatchObject([{status: 'done'}]);
  });

  it('fails an employee’s void as forbidden', async () => {
    const shop = await Shop.create(handleRequest);
    const order = await shop.addOrder();
    const employee = await shop.addEmployee();

    const {results} = await push(employee, [
      buildMutation(
        'order.void',
        {orderId: order.id, reason: 'Cancelled'},
        {memberId: employee.memberId},
      ),
    ]);

    expect(results).toMatchObject([{errorCode: 'forbidden'}]);
  });

  it('caps a mutation’s time at its own', async () => {
    const shop = await Shop.create(handleRequest);

    const order = await shop.addOrder({occurredAt: '2999-01-01T00:00:00.000Z'});

    expect(Date.parse(order.createdAt)).toBeLessThanOrEqual(Date.now());
  });

  it('pulls no orders without a branch', async () => {
    const shop = await Shop.create(handleRequest);
    await shop.addOrder();

    expect((await pull(shop.owner)).orders).toEqual([]);
  });

  it('pulls only what changed since the cursor', async () => {
    const shop = await Shop.create(handleRequest);
    const branchId = shop.branch.id;
    await shop.addOrder();
    const {cursor} = await pull(shop.owner, {branchId});
    const order = await shop.addOrder();

    expect(await pull(shop.owner, {branchId, since: cursor})).toMatchObject({
      business: null,
      services: [],
      orders: [order],
    });
  });

  it('pulls everything for a cursor that it does not recognize', async () => {
    const shop = await Shop.create(handleRequest);

    expect(await pull(shop.owner, {since: 'unknown'})).toMatchObject({
      business: {name: 'Fresh Wash'},
    });
  });

  it('pulls 600 customers in two pages', async () => {
    const shop = await Shop.create(handleRequest);
    for (let batchIndex = 0; batchIndex < 3; batchIndex++) {
      await shop.pushMutations(
        Array.from({length: 200}, () =>
          buildCustomerCreation(shop.owner, 'Ani'),
        ),
      );
    }

    const first = await pull(shop.owner);
    const second = await pull(shop.owner, {since: first.cursor});

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect(first.customers.length + second.customers.length).toBe(600);
  });

  it('refuses an employee another branch’s pull', async () => {
    const shop = await Shop.create(handleRequest);
    const otherBranch = await shop.addBranch();
    const employee = await shop.addEmployee();

    expect(
      await employee.send('GET', `/sync/pull?branchId=${otherBranch.id}`),
    ).toMatchObject({status: 403, body: {code: 'forbidden'}});
  });

  it('hides another branch’s order from an employee', async () => {
    const shop = await Shop.create(handleRequest);
    const order = await shop.addOrder({branch: await shop.addBranch()});
    const employee = await shop.addEmployee();

    expect(await employee.send('GET', `/orders/${order.id}`)).toMatchObject({
      status: 404,
      body: {code: 'order_not_found'},
    });
  });
}
