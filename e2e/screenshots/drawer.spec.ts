import {expect, test} from '../support/test';

test('a shift from opening to summary', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  const tapButton = (name: string) =>
    page.getByRole('button', {name}).last().click();
  await phone.open(shop.owner);
  await phone.openFromMore(t('more.drawer'));
  await capture('drawer-closed');
  await tapButton(t('drawer.sheet.open.title'));
  await page.getByRole('textbox', {name: t('drawer.float')}).fill('200000');
  await capture('drawer-open-sheet');
  await tapButton(t('common.save'));
  await shop.addOrder({paidAmount: 50_000});
  await shop.push('expense.create', {
    branchId: shop.branch.id,
    category: 'supplies',
    amount: 45_000,
    method: 'cash',
    note: 'Deterjen 5 liter',
  });
  await expect(
    page.getByText(t('drawer.entryCount', {count: 2})),
  ).toBeVisible();
  await capture('drawer-open');
  await tapButton(t('drawer.entries'));
  await capture('drawer-entries');
  await tapButton(t('common.back'));

  await phone.goOffline();
  await shop.addOrder({paidAmount: 20_000});
  await tapButton(t('drawer.close.action'));
  await page.getByRole('textbox', {name: t('drawer.counted')}).fill('225000');
  await capture('drawer-count-offline');
  await tapButton(t('common.continue'));
  await capture('drawer-count-confirm');
  await tapButton(t('drawer.close.action'));
  await phone.goOnline();
  await expect(
    page.getByText(t('drawer.lateEntries'), {exact: true}),
  ).toBeAttached();
  await capture('drawer-summary');
});

test("an employee's open drawer", async ({shop, phone, t, capture}) => {
  await shop.push('drawer.open', {
    branchId: shop.branch.id,
    amount: 1_000_000_000,
    note: '',
  });
  await phone.open(await shop.addEmployee());
  await phone.openFromMore(t('more.drawer'));
  await capture('drawer-employee');
});

test('a month of shifts and expenses', async ({
  demoShop,
  phone,
  page,
  t,
  capture,
}) => {
  await phone.open(demoShop.owner);
  await phone.openFromMore(t('more.drawer'));
  await capture('drawer-history');
  await page.getByRole('button', {name: t('common.back')}).click();
  await phone.openFromMore(t('more.expenses'));
  await capture('expenses-list');
  await page
    .getByRole('button', {name: /Rp/})
    .filter({visible: true})
    .first()
    .click();
  await capture('expenses-void');
});

test('the first expense', async ({shop, phone, page, t, capture}) => {
  await phone.open(shop.owner);
  await phone.openFromMore(t('more.expenses'));
  await capture('expenses-empty');
  await page.getByRole('button', {name: t('expenses.add')}).click();
  await page.getByRole('button', {name: t('common.save')}).click();
  await capture('expenses-form-error');
});
