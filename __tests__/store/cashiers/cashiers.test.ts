import {describe, expect, it} from 'vitest';

import type {CounterPhone} from '../../../dev/testPhone/CounterPhone';
import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {
  selectCurrentMember,
  selectSessionStatus,
  selectUser,
} from '../../../src/store/session/selectors';
import {resumeSession, signOut} from '../../../src/store/session/thunks';
import {
  selectHasPin,
  selectOtherCashiers,
} from '../../../src/store/cashiers/selectors';
import {
  changeServerAddress,
  savePin,
  startAddingCashier,
  switchCashier,
  verifyPin,
} from '../../../src/store/cashiers/thunks';

const AYU_PIN = '2580';
const WRONG_PIN = '9713';

const getUserId = (phone: CounterPhone) => phone.select(selectUser)?.id ?? '';
const getActiveName = (phone: CounterPhone) =>
  phone.select(selectUser)?.displayName;
const getOtherNames = (phone: CounterPhone) =>
  phone.select(selectOtherCashiers).map(cashier => cashier.displayName);

/** Ayu has set her PIN, and Budi has signed in after her. */
async function openSharedPhone() {
  const context = await openMemoryShop();
  const ayu = await context.shop.addEmployee({displayName: 'Ayu'});
  const budi = await context.shop.addEmployee({displayName: 'Budi'});
  const phone = await context.addPhone(ayu);
  const ayuId = getUserId(phone);
  await phone.dispatch(savePin(AYU_PIN));
  await phone.dispatch(startAddingCashier());
  await phone.signIn(budi);

  async function enterWrongPins(count: number) {
    for (let index = 1; index < count; index++) {
      await phone.dispatch(switchCashier(ayuId, WRONG_PIN));
    }
    return phone.dispatch(switchCashier(ayuId, WRONG_PIN));
  }
  return {...context, phone, ayu, ayuId, enterWrongPins};
}

describe('switching cashier', () => {
  it('works offline after a restart', async () => {
    const {phone, ayuId} = await openSharedPhone();
    await phone.setOnline(false);
    await phone.restart();

    await phone.dispatch(switchCashier(ayuId, AYU_PIN));

    expect(getActiveName(phone)).toBe('Ayu');
    expect(phone.select(selectSessionStatus)).toBe('member');
  });

  it('credits later work to the new cashier', async () => {
    const {phone, shop, ayu, ayuId} = await openSharedPhone();
    await phone.dispatch(switchCashier(ayuId, AYU_PIN));

    const orderId = phone.saveOrder();
    await phone.sync();

    expect((await shop.getOrder(orderId)).createdBy).toBe(ayu.memberId);
  });

  it('does not sign out the first cashier when another is added', async () => {
    const {phone, server, ayuId} = await openSharedPhone();
    server.expireAccessTokens();

    await phone.dispatch(switchCashier(ayuId, AYU_PIN));
    await phone.sync();

    expect(getActiveName(phone)).toBe('Ayu');
  });

  it('keeps the previous cashier who has a PIN', async () => {
    const {phone, ayuId} = await openSharedPhone();
    await phone.dispatch(savePin('1470'));

    await phone.dispatch(switchCashier(ayuId, AYU_PIN));

    expect(getOtherNames(phone)).toEqual(['Budi']);
  });

  it('signs out the previous cashier who has no PIN', async () => {
    const {phone, ayuId} = await openSharedPhone();
    const budiId = getUserId(phone);

    await phone.dispatch(switchCashier(ayuId, AYU_PIN));

    expect(await phone.dispatch(resumeSession(budiId))).toBe(false);
  });

  it('keeps the PIN out of record storage', async () => {
    const {phone, ayuId} = await openSharedPhone();

    expect(phone.adapters.recordStorage.getItem(`pin/${ayuId}`)).toBe('{}');
  });
});

describe('wrong PINs', () => {
  it('leave the active cashier in place', async () => {
    const {phone, enterWrongPins} = await openSharedPhone();

    await enterWrongPins(1);

    expect(getActiveName(phone)).toBe('Budi');
  });

  it('are counted across a restart', async () => {
    const {phone, enterWrongPins} = await openSharedPhone();
    await enterWrongPins(3);
    await phone.restart();

    expect(await enterWrongPins(1)).toEqual({
      outcome: 'wrong',
      remainingAttemptCount: 1,
    });
  });

  it('are forgotten after the right one', async () => {
    const {phone, ayuId, enterWrongPins} = await openSharedPhone();
    await enterWrongPins(4);
    await phone.dispatch(verifyPin(ayuId, AYU_PIN));

    expect(await enterWrongPins(1)).toEqual({
      outcome: 'wrong',
      remainingAttemptCount: 4,
    });
  });

  it('end the kept session at the fifth', async () => {
    const {phone, ayuId, enterWrongPins} = await openSharedPhone();

    expect(await enterWrongPins(5)).toEqual({outcome: 'lockedOut'});
    expect(await phone.dispatch(resumeSession(ayuId))).toBe(false);
  });

  it('cannot be tried while the attempt cannot be recorded', async () => {
    const {phone, ayuId} = await openSharedPhone();
    phone.failWrites();

    await expect(
      phone.dispatch(switchCashier(ayuId, AYU_PIN)),
    ).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });
});

describe('an owner', () => {
  it('cannot set a PIN', async () => {
    const {phone} = await openMemoryShop();

    await expect(phone.dispatch(savePin('2580'))).rejects.toThrow(
      'requires a signed-in employee',
    );
  });

  it('hands the counter to a cashier offline', async () => {
    const {phone, shop, ayuId} = await openSharedPhone();
    await phone.dispatch(signOut());
    await phone.signIn(shop.owner);
    await phone.setOnline(false);

    await phone.dispatch(switchCashier(ayuId, AYU_PIN));

    expect(phone.select(selectSessionStatus)).toBe('member');
  });

  it('is signed out when a cashier takes over', async () => {
    const {phone, shop, ayuId} = await openSharedPhone();
    await phone.dispatch(signOut());
    await phone.signIn(shop.owner);
    const ownerId = getUserId(phone);

    await phone.dispatch(switchCashier(ayuId, AYU_PIN));

    expect(
      await phone.adapters.tokenStorage.getItem(`session/${ownerId}`),
    ).toBeNull();
  });
});

describe('a cashier drops out', () => {
  it('when deactivated', async () => {
    const {phone, shop, ayu, ayuId} = await openSharedPhone();
    await shop.updateEmployee(ayu, {active: false});

    await phone.sync();

    expect(getOtherNames(phone)).toEqual([]);
    expect(await phone.dispatch(resumeSession(ayuId))).toBe(false);
  });

  it('when moved to another branch', async () => {
    const {phone, shop, ayu} = await openSharedPhone();
    await shop.updateEmployee(ayu, {branchId: (await shop.addBranch()).id});

    await phone.sync();

    expect(getOtherNames(phone)).toEqual([]);
  });

  it('when the server address changes', async () => {
    const {phone, ayuId} = await openSharedPhone();
    await phone.dispatch(signOut());

    await phone.dispatch(changeServerAddress('https://other.example.com'));

    expect(await phone.dispatch(resumeSession(ayuId))).toBe(false);
  });

  it('when signing out', async () => {
    const {phone, ayu, ayuId} = await openSharedPhone();
    await phone.dispatch(switchCashier(ayuId, AYU_PIN));

    await phone.dispatch(signOut());
    await phone.waitUntilIdle();
    await phone.signIn(ayu);

    expect(phone.select(selectHasPin)).toBe(false);
  });

  it('of the list that another branch’s employee sees', async () => {
    const {phone, shop} = await openSharedPhone();
    const branchId = (await shop.addBranch()).id;
    await phone.dispatch(signOut());

    await phone.signIn(
      await shop.addEmployee({displayName: 'Citra', branchId}),
    );

    expect(phone.select(selectCurrentMember).branchId).toBe(branchId);
    expect(getOtherNames(phone)).toEqual([]);
  });
});
