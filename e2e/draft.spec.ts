import {test} from './support/cashierTest';
import {expect} from './support/test';

test.describe('drafts', () => {
  test.beforeEach(async ({shop, phone, cashier}) => {
    await shop.addCustomer({name: 'Dewi', phone: null});
    await phone.open(shop.owner);
    await cashier.enterOrder();
  });

  test('a draft survives a restart', async ({phone, page, cashier}) => {
    await page.getByRole('textbox', {name: 'Note'}).fill('No starch');
    await phone.restart();
    await cashier.tap('New order');

    await expect(page.getByRole('textbox', {name: 'Note'})).toHaveValue(
      'No starch',
    );
  });

  test("a draft left with Back is not added to another customer's order unasked", async ({
    page,
    cashier,
  }) => {
    for (let step = 0; step < 3; step++) {
      await cashier.tap('Back');
    }
    await cashier.start('Dewi');
    await cashier.tap('Discard it and start again');

    await expect(page.getByText('0 services')).toBeVisible();
  });

  test('discarding a draft asks first', async ({page, cashier}) => {
    await cashier.tap('Discard this order');
    await cashier.tap('Keep editing');

    await expect(
      page.getByRole('button', {name: 'Pay Rp17,500'}),
    ).toBeVisible();
  });

  test('a saved order leaves no draft', async ({page, cashier}) => {
    await cashier.payLater();
    await cashier.tap('Back');
    await cashier.start();

    await expect(page.getByText('0 services')).toBeVisible();
  });

  test('a failed write is reported and the draft can be saved afterwards', async ({
    shop,
    page,
    cashier,
  }) => {
    await page.evaluate(
      () => (window.kilau.adapters.recordStorage.shouldFailWrites = true),
    );
    await cashier.tap('Pay later');
    await expect(page.getByRole('alert').last()).toContainText(/storage/i);
    await page.evaluate(
      () => (window.kilau.adapters.recordStorage.shouldFailWrites = false),
    );
    await cashier.payLater();

    await expect.poll(() => shop.listOrders()).toMatchObject([{total: 17_500}]);
  });
});

test('a draft does not follow an employee who is moved to another branch', async ({
  shop,
  phone,
  page,
  cashier,
}) => {
  const branch = await shop.addBranch();
  const employee = await shop.addEmployee();
  await phone.open(employee);
  await cashier.enterOrder();

  await shop.updateEmployee(employee, {branchId: branch.id});

  await expect(page.getByText('Step 3 of 4')).toBeHidden();
});
