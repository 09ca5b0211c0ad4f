import {expect, test} from './support/test';

test('an expense reaches the server', async ({
  shop,
  phone,
  page,
  queryDatabase,
}) => {
  await phone.open(shop.owner);
  await phone.openFromMore('Expenses');
  await page.getByRole('button', {name: 'Add expense'}).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill('Rp 45.000');
  await page.getByRole('button', {name: 'Transport'}).click();
  await page.getByRole('button', {name: 'Save'}).click();

  await expect
    .poll(() =>
      queryDatabase(
        'select category, amount::int from expenses where business_id = $1',
        [shop.business.id],
      ),
    )
    .toEqual([{category: 'transport', amount: 45_000}]);
});

test("a voided expense leaves the day's total", async ({shop, phone, page}) => {
  await shop.push('expense.create', {
    branchId: shop.branch.id,
    category: 'supplies',
    amount: 45_000,
    method: 'cash',
    note: 'Detergent',
  });
  await phone.open(shop.owner);
  await phone.openFromMore('Expenses');
  await page.getByRole('button', {name: 'Detergent'}).click();
  await page.getByRole('textbox', {name: 'Reason'}).fill('Entered twice');
  await page.getByRole('button', {name: 'Void expense'}).click();

  await expect(
    page.getByText('Today', {exact: true}).last().locator('..'),
  ).toContainText('Rp0');
});
