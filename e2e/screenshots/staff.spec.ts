import {expect, test} from '../support/test';

test('branches', async ({phone, demoShop, page, t, capture}) => {
  await phone.open(demoShop.owner);

  await phone.openFromMore(t('more.branches'));

  await capture('branches');

  await page.getByRole('button', {name: 'BR1'}).click();
  await capture('branch-form');
});

test('staff', async ({phone, shop, page, t, capture}) => {
  await shop.addEmployee({displayName: 'Ayu Lestari'});
  await shop.addEmployee({displayName: 'Raden Mas Budi Santoso '.repeat(4)});
  const formerEmployee = await shop.addEmployee({displayName: 'Citra Dewi'});
  await shop.updateEmployee(formerEmployee, {active: false});
  await phone.open(shop.owner);
  await phone.openFromMore(t('more.staff'));
  await capture('staff');

  await page.getByRole('button', {name: 'Ayu Lestari'}).click();
  await capture('staff-member');

  await page.getByRole('button', {name: t('staff.deactivate')}).click();
  await capture('staff-deactivate');
});

test('invites', async ({phone, shop, page, t, capture}) => {
  await phone.open(shop.owner);
  await phone.openFromMore(t('more.staff'));
  await capture('staff-empty');

  const releaseRoute = await phone.delayRoute('/invites');
  await page.getByRole('button', {name: t('staff.invite.title')}).click();
  await capture('invites-loading');

  await releaseRoute();
  await expect(page.getByText(t('staff.invite.emptyTitle'))).toBeVisible();
  await capture('invites-empty');

  await page.getByRole('button', {name: t('staff.invite.create')}).click();
  await expect(page.getByText(t('staff.invite.share'))).toBeVisible();
  await capture('invites');
});

test('invites while offline', async ({phone, shop, page, t, capture}) => {
  await phone.open(shop.owner);
  await phone.goOffline();
  await phone.openFromMore(t('more.staff'));
  await page.getByRole('button', {name: t('staff.invite.title')}).click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('invites-offline');
});
