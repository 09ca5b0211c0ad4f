import type {Shop} from '../../dev/shop/Shop';
import {Cashier} from '../support/Cashier';
import {openOrder} from '../support/orders';
import {expect, test} from '../support/test';

const LONG_NAME = 'Raden Ayu Siti Nurhaliza Kusumawardhani Prawiranegara '
  .repeat(2)
  .slice(0, 100);

async function addCatalog(shop: Shop) {
  await shop.updateSettings({
    roundingMode: 'up',
    roundingMultiple: 500,
    fragrances: ['Lavender', 'Sakura', 'Ocean'],
  });
  await shop.addService({
    name: 'Bed cover',
    unit: 'item',
    price: 25_000,
    iconName: 'bed-outline',
  });
  await shop.addService({
    name: 'Carpet',
    unit: 'm2',
    price: 15_000,
    estimatedDays: 5,
    iconName: 'rug',
  });
  await shop.addService({
    name: 'Express',
    price: 14_000,
    turnaroundHours: 6,
    iconName: 'lightning-bolt-outline',
  });
  await shop.addService({
    name: 'Ironing',
    price: 5_000,
    estimatedDays: 1,
    minimumQuantity: 3,
    iconName: 'iron-outline',
  });
  await shop.addService({
    name: 'Shoes',
    unit: 'item',
    price: 35_000,
    estimatedDays: 4,
    iconName: 'shoe-sneaker',
  });
}

test('the four steps', async ({shop, phone, page, t, locale, capture}) => {
  const cashier = new Cashier(page, t);
  const separator = locale?.startsWith('id') ? ',' : '.';
  await addCatalog(shop);
  await shop.addOrder();
  await shop.addCustomer({
    name: 'Satria Pratama',
    phone: '6285755500177',
    address: 'Jl. Bangka IX No. 4',
  });
  await shop.addCustomer({name: 'Rudi Santoso', phone: null, address: ''});
  await phone.open(shop.owner);

  await cashier.tap(t('navigation.tabs.newOrder'));
  await capture('cashier-1-recent');
  await page.getByRole('searchbox').fill('sa');
  await capture('cashier-1-search');
  await cashier.tap('Sari Wulandari');
  await cashier.tap('Bed cover');
  await cashier.tap('Express');
  await cashier.pressKeys(`3${separator}5`);
  await capture('cashier-2-weight');
  await cashier.pressKeys('5');
  await capture('cashier-2-weight-error');
  await cashier.tap(t('cashier.line.backspace'));
  await cashier.tap(t('cashier.line.addAnother'));
  await capture('cashier-2-services');
  await cashier.tap('Carpet');
  await cashier.pressKeys('2');
  await cashier.tap(t('cashier.line.next'));
  await cashier.pressKeys('3');
  await capture('cashier-2-carpet');
  await cashier.reviewFromSheet();
  await page.getByRole('radio', {name: '%'}).click();
  await page.getByRole('textbox', {name: t('common.discount')}).fill('120');
  await cashier.tap(t('cashier.review.payLater'));
  await capture('cashier-3-error');
  await page.getByRole('textbox', {name: t('common.discount')}).fill('10');
  await capture('cashier-3-review');
  await cashier.openPayment();
  await cashier.tap('Rp200');
  await capture('cashier-4-change');
  await page
    .getByRole('textbox', {name: t('cashier.tender.cashReceived')})
    .fill('17.5');
  await capture('cashier-4-error');
  await cashier.tap(t('cashier.draft.discard'));
  await capture('cashier-discard');
});

test('a new shop', async ({shop, phone, page, t, capture}) => {
  const cashier = new Cashier(page, t);
  await phone.open(shop.owner);
  await cashier.tap(t('navigation.tabs.newOrder'));
  await capture('cashier-1-empty');
  await cashier.tap(t('customers.add'));
  await cashier.tap(t('cashier.customer.saveAndContinue'));
  await capture('cashier-1-add-customer');
  await page
    .getByRole('textbox', {name: t('customers.name'), exact: true})
    .fill('Budi');
  await cashier.tap(t('cashier.customer.saveAndContinue'));
  await expect(page.getByText(t('cashier.services.emptyTitle'))).toBeVisible();
  await capture('cashier-2-empty');
});

test('long names and the largest total', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  const cashier = new Cashier(page, t);
  await shop.addCustomer({name: LONG_NAME});
  await shop.addService({
    name: `Gaun ${LONG_NAME}`.slice(0, 100),
    price: 100_000_000,
  });
  await phone.open(shop.owner);
  await cashier.start('Raden');
  await cashier.tap('Gaun');
  await cashier.pressKeys('10');
  await cashier.tap(t('cashier.line.addAnother'));
  await capture('cashier-2-extreme');
  await cashier.tap(t('cashier.step.review'));
  await capture('cashier-3-extreme');
  await cashier.openPayment();
  await capture('cashier-4-extreme');
  for (let step = 0; step < 3; step++) {
    await cashier.tap(t('common.back'));
  }
  await capture('cashier-1-draft');
});

test('a correction', async ({shop, phone, page, t, capture}) => {
  const cashier = new Cashier(page, t);
  await shop.addOrder({paidAmount: 50_000});
  await phone.open(shop.owner);
  await openOrder(phone);
  await cashier.startCorrection();
  await cashier.tap('Wash & iron');
  await cashier.pressKeys('3');
  await capture('cashier-correction-weight');
  await cashier.reviewFromSheet();
  await capture('cashier-correction-review');
});

test("another customer's draft", async ({shop, phone, page, t, capture}) => {
  const cashier = new Cashier(page, t);
  await shop.addService();
  await shop.addCustomer();
  await shop.addCustomer({name: 'Rudi Santoso', phone: null});
  await phone.open(shop.owner);
  await cashier.enterOrder({weight: '3'});
  for (let step = 0; step < 3; step++) {
    await cashier.tap(t('common.back'));
  }
  await cashier.start('Rudi Santoso');
  await capture('cashier-draft-conflict');
});

test('an inactive branch', async ({shop, phone, page, t, capture}) => {
  await shop.addBranch();
  const employee = await shop.addEmployee();
  await shop.owner.request('PATCH', `/branches/${shop.branch.id}`, {
    active: false,
  });
  await phone.open(employee);
  await new Cashier(page, t).tap(t('navigation.tabs.newOrder'));
  await capture('cashier-branch-inactive');
});
