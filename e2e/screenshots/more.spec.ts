import {HOUR_MILLISECONDS} from '@kilau/domain';
import {buildRefusedOrder, restartWithOutbox} from '../support/outbox';
import {expect, test} from '../support/test';

test('more, as the owner', async ({shop, phone, page, t, capture}) => {
  await shop.addBranch();
  await phone.open(shop.owner);
  await phone.getTab('more').click();
  await capture('more-owner');

  await page.getByRole('button', {name: t('navigation.switchBranch')}).click();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await capture('more-branch-switcher');
});

test('more, as an offline employee', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  await phone.open(await shop.addEmployee());
  await phone.goOffline();
  await phone.getTab('more').click();
  await capture('more-employee-offline');

  await phone.openFromMore(t('more.theme'));
  await expect(page.getByRole('radio')).toHaveCount(3);
  await capture('more-theme');
});

test('account', async ({shop, phone, page, t, capture}) => {
  await phone.open(shop.owner);
  await phone.openFromMore(t('account.title'));
  await capture('account');

  await page.getByRole('button', {name: t('account.signOut.action')}).click();
  await expect(page.getByText(t('account.signOut.title'))).toBeVisible();
  await capture('account-sign-out');

  await page.getByRole('button', {name: t('common.cancel')}).click();
  await page.getByRole('button', {name: t('account.changePassword')}).click();
  await capture('account-change-password');

  await page.getByRole('button', {name: t('common.back')}).click();
  await page.getByRole('button', {name: t('account.delete.title')}).click();
  await capture('account-delete');
});

test('top bar with long names and a wrong clock', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  const name = 'Laundry Kiloan Bersih Wangi '.repeat(4).slice(0, 100);
  await shop.updateSettings({name});
  await shop.owner.request('PATCH', `/branches/${shop.branch.id}`, {name});
  await page.clock.setSystemTime(Date.now() + HOUR_MILLISECONDS);
  await phone.open(shop.owner);
  await phone.getTab('more').click();
  await expect(
    page.getByText(t('navigation.banner.clockWrong')).last(),
  ).toBeVisible();
  await capture('more-wrong-clock');
});

test('signing out with unsent records', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  await phone.open(shop.owner);
  await restartWithOutbox(phone, shop, await buildRefusedOrder(shop));
  await phone.openFromMore(t('account.title'));
  await page.getByRole('button', {name: t('account.signOut.action')}).click();
  await expect(
    page.getByText(t('account.signOut.unsentMessage', {count: 2})),
  ).toBeVisible();
  await capture('account-sign-out-unsent');
});

test('top bar with full storage', async ({shop, phone, page, t, capture}) => {
  await phone.open(shop.owner);
  await page.evaluate(() => {
    window.kilau.adapters.recordStorage.shouldFailWrites = true;
  });
  await shop.addOrder();
  await expect(page.getByText(t('navigation.banner.storageFull'))).toBeVisible({
    timeout: 30_000,
  });
  await capture('more-storage-full');
});
