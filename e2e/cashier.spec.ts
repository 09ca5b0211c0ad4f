import {test} from './support/cashierTest';
import {expect} from './support/test';

test.describe('totals', () => {
  test('acceptance 2: 2.5 kg at Rp7,000 with rounding off totals Rp17,500', async ({
    shop,
    phone,
    cashier,
  }) => {
    await phone.open(shop.owner);
    await cashier.enterOrder({weight: '2.5'});
    await cashier.payLater();

    await expect.poll(() => shop.listOrders()).toMatchObject([{total: 17_500}]);
  });

  test('acceptance 3: rounding up to 1,000 totals Rp18,000 and the receipt shows +Rp500', async ({
    shop,
    phone,
    page,
    cashier,
  }) => {
    await shop.updateSettings({roundingMode: 'up', roundingMultiple: 1_000});
    await phone.open(shop.owner);
    await cashier.enterOrder({weight: '2.5'});
    await cashier.payLater();
    await page
      .getByRole('button', {name: /receipt/i})
      .last()
      .click();

    await expect(page.getByRole('heading', {name: 'Receipt'})).toBeVisible();
    await expect(
      page.getByText('+Rp500').filter({visible: true}),
    ).toBeVisible();
    await expect(
      page.getByText('Rp18,000').filter({visible: true}).first(),
    ).toBeVisible();
  });

  test('acceptance 4: rounding down gives the same revenue on the dashboard and in the report', async ({
    shop,
    phone,
    page,
    cashier,
  }) => {
    await shop.addService({name: 'Dry clean', price: 8_900});
    await shop.updateSettings({roundingMode: 'down', roundingMultiple: 500});
    await phone.open(shop.owner);
    await cashier.enterOrder({serviceName: 'Dry clean', weight: '2'});
    await cashier.openPayment();
    await cashier.save();
    await expect
      .poll(() => shop.listOrders())
      .toMatchObject([{subtotal: 17_800, total: 17_500}]);
    await cashier.tap('Back');

    await expect(
      page.getByRole('button', {name: /Revenue today/}),
    ).toContainText('Rp17,500');
    await phone.openFromMore('Reports');
    await expect(
      page
        .getByText(/^Revenue received/)
        .first()
        .locator('../..'),
    ).toContainText('Rp17,500');
  });

  test('acceptance 11: a discount of 120 percent is rejected with "0–100 only"', async ({
    shop,
    phone,
    page,
    cashier,
  }) => {
    await phone.open(shop.owner);
    await cashier.enterOrder();
    await page.getByRole('radio', {name: '%'}).click();
    await page.getByRole('textbox', {name: 'Discount'}).fill('120');
    await cashier.tap('Pay later');

    await expect(page.getByRole('alert')).toContainText('0–100 only');
    await expect(page.getByRole('textbox', {name: 'Discount'})).toHaveValue(
      '120',
    );
  });

  test('a weight below the minimum is billed at the minimum', async ({
    shop,
    phone,
    page,
    cashier,
  }) => {
    await shop.addService({name: 'Wash & fold', minimumQuantity: 3});
    await phone.open(shop.owner);
    await cashier.enterOrder({serviceName: 'Wash & fold', weight: '2.1'});

    await expect(page.getByText('Weighed 2.1 kg, billed 3 kg')).toBeVisible();
    await expect(cashier.getButton('Pay Rp21,000')).toBeVisible();
  });

  test('a carpet is priced by its length and width', async ({
    shop,
    phone,
    cashier,
  }) => {
    await shop.addService({name: 'Carpet', unit: 'm2', price: 15_000});
    await phone.open(shop.owner);
    await cashier.start();
    await cashier.tap('Carpet');
    await cashier.pressKeys('1.6');
    await cashier.tap('Next');
    await cashier.pressKeys('2.3');
    await cashier.reviewFromSheet();
    await cashier.payLater();

    await expect.poll(() => shop.listOrders()).toMatchObject([{total: 55_200}]);
  });

  test('a changed unit price is saved beside the list price', async ({
    shop,
    phone,
    cashier,
  }) => {
    await phone.open(shop.owner);
    await cashier.start();
    await cashier.tap('Wash per kg');
    await cashier.pressKeys('2');
    await cashier.tap('Price');
    await cashier.pressKeys('6500');
    await cashier.reviewFromSheet();
    await cashier.payLater();

    await expect
      .poll(() => shop.listOrders())
      .toMatchObject([
        {lines: [{unitPrice: 6_500, listPrice: 7_000, lineTotal: 13_000}]},
      ]);
  });

  test('an express service gives the order a due time', async ({
    shop,
    phone,
    cashier,
  }) => {
    await shop.addService({name: 'Express', turnaroundHours: 4});
    await phone.open(shop.owner);
    await cashier.enterOrder({serviceName: 'Express'});
    await cashier.payLater();

    await expect
      .poll(() => shop.listOrders())
      .toMatchObject([{dueAt: expect.any(String)}]);
  });
});

test.describe('customers and services', () => {
  test('a new customer is added without leaving the order', async ({
    shop,
    phone,
    page,
    cashier,
  }) => {
    await phone.open(shop.owner);
    await cashier.tap('New order');
    await page.getByRole('searchbox').fill('Budi Hartono');
    await cashier.tap('Add customer “Budi Hartono”');
    await cashier.tap('Save and continue');

    await expect(
      page.getByRole('heading', {name: 'Budi Hartono'}),
    ).toBeVisible();
  });

  test("Repeat copies the last order's services and asks for the weight", async ({
    shop,
    phone,
    cashier,
  }) => {
    await shop.addOrder({
      customer: await shop.addCustomer({name: 'Dewi', phone: null}),
    });
    await phone.open(shop.owner);
    await cashier.start('Dewi');
    await cashier.tap('Last order');
    await cashier.pressKeys('3');
    await cashier.reviewFromSheet();

    await expect(cashier.getButton('Pay Rp30,000')).toBeVisible();
  });

  test('each tap on a per-item service adds one', async ({
    shop,
    phone,
    page,
    cashier,
  }) => {
    await shop.addService({name: 'Bed cover', unit: 'item', price: 25_000});
    await phone.open(shop.owner);
    await cashier.start();
    await cashier.tap('Bed cover');
    await cashier.tap('Bed cover');

    await expect(page.getByText('Rp50,000')).toBeVisible();
  });

  test('an archived customer who is chosen again is restored', async ({
    shop,
    phone,
    page,
    cashier,
  }) => {
    const {id: customerId} = await shop.addCustomer({
      name: 'Dewi',
      phone: null,
    });
    await shop.push('customer.update', {customerId, changes: {archived: true}});
    await phone.open(shop.owner);
    await cashier.tap('New order');
    await page.getByRole('searchbox').fill('Dewi');
    await cashier.tap('Add customer “Dewi”');

    await cashier.tap('Dewi');

    await expect(page.getByText('Customer restored')).toBeVisible();
  });

  test("an inactive branch takes no order from a customer's page", async ({
    shop,
    phone,
    page,
    cashier,
  }) => {
    await shop.addBranch();
    const employee = await shop.addEmployee();
    await shop.owner.request('PATCH', `/branches/${shop.branch.id}`, {
      active: false,
    });
    await phone.open(employee);
    await phone.getTab('customers').click();
    await cashier.tap('Sari Wulandari');

    await cashier.tap('New order');

    await expect(page.getByText('This branch is inactive')).toBeVisible();
  });
});
