import {describe, expect, it} from 'vitest';

import {createFakeNotifications} from '../../../dev/adapters/fakeNotifications';
import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {updatePreferences} from '../../../src/store/preferences/thunks';
import {signOut} from '../../../src/store/session/thunks';
import {alertsSaga} from '../../../src/store/alerts/saga';
import {selectShouldPromptForAlerts} from '../../../src/store/alerts/selectors';
import {
  closeAlertPrompt,
  requestAlertPermission,
} from '../../../src/store/alerts/thunks';

/** The time is 10:00 on 15 September 2026 in Jakarta. */
async function openPhone(permission: 'granted' | 'undetermined' = 'granted') {
  const {phone} = await openMemoryShop();
  const notifications = createFakeNotifications();
  notifications.permission = permission;
  async function startAlerts() {
    phone.store.startSaga(alertsSaga, notifications);
    await phone.waitUntilIdle();
  }
  await startAlerts();

  async function getAlerts(kind: 'due' | 'unsent') {
    await phone.waitUntilIdle();
    return notifications.scheduled
      .filter(({data}) => data.kind === kind)
      .map(({title, fireAt}) => [new Date(fireAt).toISOString(), title]);
  }
  return {phone, notifications, getAlerts, startAlerts};
}

describe('the alert for due orders', () => {
  it('is scheduled for 08:00 on each due date', async () => {
    const {phone, getAlerts} = await openPhone();

    phone.saveOrder({dueDate: '2026-09-16'});
    phone.saveOrder({dueDate: '2026-09-16'});
    phone.saveOrder({dueDate: '2026-09-18'});

    expect((await getAlerts('due')).sort()).toEqual([
      ['2026-09-16T01:00:00.000Z', '2 orders are due today'],
      ['2026-09-18T01:00:00.000Z', '1 order is due today'],
    ]);
  });

  it('is cancelled when the order is finished', async () => {
    const {phone, getAlerts} = await openPhone();
    const orderId = phone.saveOrder({dueDate: '2026-09-16'});
    await phone.waitUntilIdle();

    phone.advance(orderId, 'done');

    expect(await getAlerts('due')).toEqual([]);
  });

  it('does not sound again for each order after that morning', async () => {
    const {phone, getAlerts} = await openPhone();

    phone.saveOrder({dueDate: '2026-09-15'});

    expect(await getAlerts('due')).toEqual([]);
  });

  it('is cancelled by signing out', async () => {
    const {phone, getAlerts} = await openPhone();
    phone.saveOrder({dueDate: '2026-09-16'});
    await phone.waitUntilIdle();

    await phone.dispatch(signOut());

    expect(await getAlerts('due')).toEqual([]);
  });

  it('follows the app’s language', async () => {
    const {phone, getAlerts} = await openPhone();
    phone.saveOrder({dueDate: '2026-09-16'});
    await phone.waitUntilIdle();

    await phone.dispatch(updatePreferences({language: 'id'}));

    expect(await getAlerts('due')).toEqual([
      ['2026-09-16T01:00:00.000Z', '1 pesanan harus selesai hari ini'],
    ]);
  });
});

describe('the alert for unsent records', () => {
  it('is scheduled an hour after the oldest was saved', async () => {
    const {phone, getAlerts} = await openPhone();
    await phone.setOnline(false);

    phone.saveOrder();
    phone.adapters.clock.advanceTime(10 * 60_000);
    phone.saveOrder();

    expect(await getAlerts('unsent')).toEqual([
      ['2026-09-15T04:00:00.000Z', '2 records have not been sent'],
    ]);
  });

  it('is cancelled when a later run of the app sends them', async () => {
    const {phone, getAlerts, startAlerts} = await openPhone();
    await phone.setOnline(false);
    phone.saveOrder();
    await phone.waitUntilIdle();
    await phone.restart();
    await startAlerts();

    await phone.setOnline(true);

    expect(await getAlerts('unsent')).toEqual([]);
  });

  it('stays after signing out, as the records do', async () => {
    const {phone, getAlerts} = await openPhone();
    await phone.setOnline(false);
    phone.saveOrder();

    await phone.dispatch(signOut());

    expect(await getAlerts('unsent')).toHaveLength(1);
  });
});

describe('the permission', () => {
  it('is not asked for before the first order', async () => {
    const {phone} = await openPhone('undetermined');

    expect(phone.select(selectShouldPromptForAlerts)).toBe(false);
  });

  it('is asked for once there is an order', async () => {
    const {phone} = await openPhone('undetermined');

    phone.saveOrder();

    expect(phone.select(selectShouldPromptForAlerts)).toBe(true);
  });

  it('is not asked for again after “Not now” and a restart', async () => {
    const {phone, startAlerts} = await openPhone('undetermined');
    phone.saveOrder();
    phone.dispatch(closeAlertPrompt());

    await phone.restart();
    await startAlerts();

    expect(phone.select(selectShouldPromptForAlerts)).toBe(false);
  });

  it('schedules the existing orders when it is granted', async () => {
    const {phone, notifications, getAlerts} = await openPhone('undetermined');
    phone.saveOrder({dueDate: '2026-09-16'});
    expect(await getAlerts('due')).toEqual([]);

    await phone.dispatch(requestAlertPermission(notifications));

    expect(await getAlerts('due')).toHaveLength(1);
  });
});
