import {describe, expect, it} from 'vitest';

import {Shop} from '../../../dev/shop/Shop';
import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {TEST_PASSWORD} from '../../../dev/testLogins';
import {
  selectBranches,
  selectBusiness,
} from '../../../src/store/business/selectors';
import {selectAllOrders} from '../../../src/store/orders/selectors';
import {
  selectFailedCount,
  selectOutboxEntries,
  selectUnsentCount,
  selectWaitingCount,
} from '../../../src/store/outbox/selectors';
import {
  selectCurrentMember,
  selectSessionStatus,
  selectUser,
} from '../../../src/store/session/selectors';
import {
  createBusiness,
  redeemInvite,
  refreshSession,
  resumeSession,
  signOut,
  signUp,
  suspendSession,
} from '../../../src/store/session/thunks';

const BUSINESS = {
  name: 'Melati Laundry',
  branchName: 'Depok',
  branchAddress: '',
  timeZone: 'Asia/Jakarta',
} as const;

async function openShopWithNewUser() {
  const context = await openMemoryShop();
  await context.phone.dispatch(signOut());
  await context.phone.dispatch(
    signUp({
      email: 'new@example.com',
      password: TEST_PASSWORD,
      displayName: 'Dewi',
    }),
  );
  return context;
}

async function openShopWithEmployee() {
  const context = await openMemoryShop();
  const employee = await context.shop.addEmployee();
  const otherBranch = await context.shop.addBranch();
  const phone = await context.addPhone(employee);
  return {...context, employee, otherBranch, phone};
}

describe('joining', () => {
  it('opens a new business at the counter', async () => {
    const {phone} = await openShopWithNewUser();
    expect(phone.select(selectSessionStatus)).toBe('noBusiness');

    await phone.dispatch(createBusiness(BUSINESS));
    await phone.waitUntilIdle();

    expect(phone.select(selectSessionStatus)).toBe('member');
    expect(phone.select(selectBusiness).name).toBe('Melati Laundry');
  });

  it('does not refuse an invite whose first response was lost', async () => {
    const {phone, shop, server} = await openShopWithNewUser();
    const inviteCode = await shop.createInviteCode();
    const restoreResponses = server.dropResponses('/invites/redeem');
    await expect(phone.dispatch(redeemInvite(inviteCode))).rejects.toThrow();
    restoreResponses();

    await phone.dispatch(redeemInvite(inviteCode));

    expect(phone.select(selectCurrentMember).role).toBe('employee');
  });

  it('rejects an unknown invite with its status code', async () => {
    const {phone} = await openShopWithNewUser();

    await expect(
      phone.dispatch(redeemInvite('AAAAAAAA')),
    ).rejects.toMatchObject({
      statusCode: 410,
    });
  });

  it("does not upload one business's entries to another", async () => {
    const {phone, server} = await openMemoryShop();
    const allowPush = server.dropRequests('/sync/push');
    phone.saveOrder();
    await phone.dispatch(signOut());
    allowPush();
    await phone.dispatch(
      signUp({
        email: 'new@example.com',
        password: TEST_PASSWORD,
        displayName: 'Dewi',
      }),
    );

    await phone.dispatch(createBusiness(BUSINESS));
    await phone.waitUntilIdle();

    expect(phone.select(selectWaitingCount)).toBe(1);
    expect(phone.select(selectAllOrders)).toEqual([]);
  });

  it('continues its uploads and numbers after another business used the phone', async () => {
    const {phone, shop, server} = await openMemoryShop();
    const otherShop = await Shop.create(server.handleRequest);
    const allowPush = server.dropRequests('/sync/push');
    phone.saveOrder();
    await phone.dispatch(signOut());
    allowPush();
    await phone.signIn(otherShop.owner);
    await phone.dispatch(signOut());

    await phone.signIn(shop.owner);
    phone.saveOrder();
    await phone.waitUntilIdle();

    const numbers = (await shop.listOrders()).map(order => order.orderNumber);
    expect(numbers.sort()).toEqual(['BR1-20260915-0001', 'BR1-20260915-0002']);
  });
});

describe('access changes', () => {
  it("shows the new branch's existing orders and drops the old branch's", async () => {
    const {phone, shop, employee, otherBranch} = await openShopWithEmployee();
    const {id} = await shop.addOrder({branch: otherBranch});
    await shop.addOrder();
    await phone.sync();

    await shop.updateEmployee(employee, {branchId: otherBranch.id});
    await phone.sync();

    expect(phone.select(selectAllOrders)).toMatchObject([{id}]);
    expect(phone.getStoredKeys('cache/').join()).not.toContain(shop.branch.id);
  });

  it("hides the old branch's entries until an owner uploads them", async () => {
    const {phone, shop, employee, otherBranch} = await openShopWithEmployee();
    await shop.updateEmployee(employee, {branchId: otherBranch.id});
    const orderId = phone.saveOrder();
    await phone.waitUntilIdle();
    expect(phone.select(selectOutboxEntries)).toEqual([]);
    expect(phone.select(selectWaitingCount)).toBe(1);

    await phone.dispatch(signOut());
    await phone.signIn(shop.owner);

    expect((await shop.getOrder(orderId)).createdBy).toBe(employee.memberId);
  });

  it("uploads the old branch's entries when the employee is moved back", async () => {
    const {phone, shop, employee, otherBranch} = await openShopWithEmployee();
    await shop.updateEmployee(employee, {branchId: otherBranch.id});
    phone.saveOrder();
    await phone.waitUntilIdle();

    await shop.updateEmployee(employee, {branchId: shop.branch.id});
    await phone.sync();

    expect(phone.select(selectUnsentCount)).toBe(0);
  });

  it('does not show a paid order as unpaid when its resent payment is out of scope', async () => {
    const {phone, shop, server, employee, otherBranch} =
      await openShopWithEmployee();
    const {id: orderId} = await shop.addOrder();
    await phone.sync();
    const restoreResponses = server.dropResponses('/sync/push');
    phone.pay(orderId, 50_000);
    await phone.waitUntilIdle();
    restoreResponses();
    await shop.updateEmployee(employee, {branchId: otherBranch.id});
    server.dropRequests('/sync/pull');

    await phone.sync();

    expect(phone.getOrder(orderId)).toBeUndefined();
    expect(phone.select(selectUnsentCount)).toBe(0);
  });

  it("deletes a deactivated member's cache and keeps the outbox", async () => {
    const {phone, shop, employee} = await openShopWithEmployee();
    await shop.updateEmployee(employee, {active: false});

    phone.saveOrder();
    await phone.waitUntilIdle();

    expect(phone.select(selectSessionStatus)).toBe('deactivated');
    expect(phone.getStoredKeys('cache/')).toEqual([]);
    expect(phone.getStoredKeys('outbox/')).toHaveLength(1);
  });

  it("uploads a reactivated member's entries at the next start", async () => {
    const {phone, shop, employee} = await openShopWithEmployee();
    await shop.updateEmployee(employee, {active: false});
    phone.saveOrder();
    await phone.waitUntilIdle();

    await shop.updateEmployee(employee, {active: true});
    await phone.restart();

    expect(phone.select(selectFailedCount)).toBe(0);
    expect(await shop.listOrders()).toHaveLength(1);
  });

  it('shows every branch to an owner who follows an employee', async () => {
    const {phone, shop} = await openShopWithEmployee();

    await phone.dispatch(signOut());
    await phone.signIn(shop.owner);

    expect(phone.select(selectBranches)).toHaveLength(2);
  });
});

describe('a shared phone', () => {
  async function openSharedPhone() {
    const context = await openShopWithEmployee();
    const {phone, shop} = context;
    const firstUserId = String(phone.store.getState().session.session?.user.id);
    await phone.dispatch(suspendSession());
    await phone.signIn(await shop.addEmployee({displayName: 'Budi'}));
    return {...context, firstUserId};
  }

  it("resumes an employee's session offline", async () => {
    const {phone, firstUserId} = await openSharedPhone();
    await phone.setOnline(false);

    await phone.dispatch(resumeSession(firstUserId));

    expect(phone.select(selectSessionStatus)).toBe('member');
    expect(phone.select(selectCurrentMember).displayName).toBe('Ayu');
  });

  it("does not let the previous cashier's late refresh replace the session", async () => {
    const {phone, server, firstUserId} = await openSharedPhone();
    server.expireAccessTokens();
    const releaseRefresh = server.delayRequests('/auth/refresh');
    const request = phone.dispatch(refreshSession()).catch(() => undefined);
    await phone.waitUntilIdle();

    await phone.dispatch(resumeSession(firstUserId));
    releaseRefresh();
    await request;
    await phone.dispatch(refreshSession());

    expect(phone.select(selectCurrentMember).displayName).toBe('Ayu');
  });

  it('does not sign out a cashier who returns before their refresh ends', async () => {
    const {phone, server, firstUserId} = await openSharedPhone();
    const secondUserId = String(phone.select(selectUser)?.id);
    server.dropRequests('/sync');
    server.expireAccessTokens();
    const releaseRefresh = server.delayRequests('/auth/refresh');
    const request = phone.dispatch(refreshSession()).catch(() => undefined);
    await phone.waitUntilIdle();

    await phone.dispatch(resumeSession(firstUserId));
    await phone.dispatch(resumeSession(secondUserId));
    releaseRefresh();
    await request;

    expect(phone.select(selectSessionStatus)).toBe('member');
  });

  it("never keeps an owner's session", async () => {
    const {phone} = await openMemoryShop();
    const userId = String(phone.store.getState().session.session?.user.id);

    await phone.dispatch(suspendSession());

    expect(await phone.dispatch(resumeSession(userId))).toBe(false);
  });
});
