import {buildMutation} from '@kilau/domain/testing';
import type {Shop} from '../dev/shop/Shop';
import type {Phone} from './support/Phone';
import {expect, test} from './support/test';

const DISCOUNT = {discount: {type: 'amount', value: 5_000}} as const;

async function openActivityLog(shop: Shop, phone: Phone) {
  await phone.open(shop.owner);
  await phone.openFromMore('Activity log');
}

function buildExpense(
  shop: Shop,
  amount: number,
  occurredAt = new Date().toISOString(),
  memberId = shop.owner.memberId,
) {
  const payload = {
    branchId: shop.branch.id,
    category: 'supplies',
    amount,
    method: 'cash',
    note: '',
  } as const;
  return buildMutation('expense.create', payload, {memberId, occurredAt});
}

test('a void shows its reason and opens its order', async ({
  shop,
  phone,
  page,
}) => {
  const order = await shop.addOrder();
  await shop.push('order.void', {orderId: order.id, reason: 'Entered twice'});
  await openActivityLog(shop, phone);

  await page
    .getByRole('button', {name: /Rp50,000 order voided.*Entered twice/})
    .click();

  await expect(
    page.getByRole('heading', {name: order.orderNumber}),
  ).toBeVisible();
});

test('an entry names an uploader who is not its author', async ({
  shop,
  phone,
  page,
}) => {
  const author = await shop.addEmployee({displayName: 'Ayu'});
  const uploader = await shop.addEmployee({displayName: 'Budi'});
  await shop.pushMutations(
    [buildExpense(shop, 9_000, undefined, author.memberId)],
    uploader,
  );

  await openActivityLog(shop, phone);

  await expect(page.getByText('Uploaded by Budi')).toBeVisible();
});

test("the person filter leaves that person's entries", async ({
  shop,
  phone,
  page,
}) => {
  await shop.addOrder({
    ...DISCOUNT,
    author: await shop.addEmployee({displayName: 'Citra'}),
  });
  await shop.pushMutations([buildExpense(shop, 9_000)]);
  await openActivityLog(shop, phone);

  await page.getByRole('button', {name: 'Person'}).click();
  await page.getByRole('radio', {name: 'Citra'}).click();

  await expect(page.getByText('Rp9,000 expense')).toBeHidden();
  await expect(page.getByText('Rp5,000 discount')).toBeVisible();
});

test("another branch's entries appear once it is chosen", async ({
  shop,
  phone,
  page,
}) => {
  await shop.addOrder({...DISCOUNT, branch: await shop.addBranch()});
  await openActivityLog(shop, phone);
  await expect(page.getByText('No activity matches')).toBeVisible();

  await page.getByRole('button', {name: 'Kemang'}).click();
  await page.getByRole('radio', {name: 'Tebet'}).click();

  await expect(page.getByText('Rp5,000 discount')).toBeVisible();
});

test('the date filter leaves out earlier days', async ({shop, phone, page}) => {
  const order = await shop.addOrder(DISCOUNT);
  await shop.pushMutations([
    buildExpense(shop, 9_000, '2025-01-01T03:00:00.000Z'),
  ]);
  await openActivityLog(shop, phone);

  await page.getByRole('button', {name: 'Dates'}).click();
  await page
    .getByRole('dialog')
    .getByText(String(Number(order.businessDate.slice(8))), {exact: true})
    .click();
  await page.getByRole('button', {name: 'Apply'}).click();

  await expect(page.getByText('Rp9,000 expense')).toBeHidden();
  await expect(page.getByText('Rp5,000 discount')).toBeVisible();
});

test('scrolling loads entries beyond the first page', async ({
  shop,
  phone,
  page,
}) => {
  const recentExpenses = Array.from({length: 50}, () =>
    buildExpense(shop, 1_000),
  );
  await shop.pushMutations([
    buildExpense(shop, 9_000, '2025-01-01T03:00:00.000Z'),
    ...recentExpenses,
  ]);
  await openActivityLog(shop, phone);
  await page.getByText('Rp1,000 expense').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByText('Rp9,000 expense')).toBeVisible({timeout: 200});
  }).toPass();
});
