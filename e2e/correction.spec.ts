import type {Order} from '@kilau/domain';
import {test} from './support/cashierTest';
import {getVisibleText, openOrder} from './support/orders';
import {expect} from './support/test';

test.describe('correcting 5 kg, Rp40,000 paid, to 3 kg', () => {
  let original: Order;

  test.beforeEach(async ({shop, phone, page, cashier}) => {
    original = await shop.addOrder({quantity: 5, paidAmount: 40_000});
    await phone.open(shop.owner);
    await openOrder(phone);
    await cashier.startCorrection();
    await cashier.tap('Edit Wash & iron');
    await cashier.pressKeys('3');
    await cashier.reviewFromSheet();
    await page
      .getByRole('textbox', {name: 'Reason for the correction'})
      .fill('Wrong weight');
  });

  test('voids the order and carries its payment to the replacement', async ({
    shop,
    cashier,
  }) => {
    await cashier.tap('Save correction');

    await expect
      .poll(() => shop.listOrders())
      .toMatchObject([
        {
          status: 'received',
          total: 30_000,
          payments: [{amount: 30_000, excessAmount: 10_000}],
          replacesOrderId: original.id,
        },
        {status: 'void', voidReason: 'Wrong weight'},
      ]);
  });

  test('names the refund before saving', async ({page}) => {
    await expect(
      page.getByText('Rp10,000 of it becomes a refund due.'),
    ).toBeVisible();
  });

  test('goes back from the replacement to the list, not to the void order', async ({
    phone,
    page,
    cashier,
  }) => {
    await cashier.tap('Save correction');
    await expect(getVisibleText(page, 'Order saved')).toBeVisible();

    await cashier.tap('Back');

    await expect(phone.getTab('orders')).toBeVisible();
  });

  test('asks before the unsaved correction is left', async ({
    page,
    cashier,
  }) => {
    for (let step = 0; step < 3; step++) {
      await cashier.tap('Back');
    }

    await expect(page.getByText('Discard your changes?')).toBeVisible();
  });
});

test('the line of a service that is off sale can be corrected', async ({
  shop,
  phone,
  cashier,
}) => {
  const service = await shop.addService({name: 'Ironing'});
  await shop.addOrder({service});
  await shop.owner.request('PATCH', `/services/${service.id}`, {active: false});
  await phone.open(shop.owner);
  await openOrder(phone);

  await cashier.startCorrection();

  await expect(cashier.getButton('Edit Ironing')).toBeVisible();
});

test('a correction whose order leaves the phone does not become a new order', async ({
  shop,
  phone,
  page,
  cashier,
}) => {
  await shop.updateSettings({employeesCanCorrectOrders: true});
  await shop.addOrder();
  const branch = await shop.addBranch();
  const employee = await shop.addEmployee();
  await phone.open(employee);
  await openOrder(phone);
  await cashier.startCorrection();

  await shop.updateEmployee(employee, {branchId: branch.id});

  await expect(page.getByText(/^Step 2 of/)).toBeHidden();
});
