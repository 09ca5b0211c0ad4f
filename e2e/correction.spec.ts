import {Cashier} from './support/Cashier';
import {expect, test} from './support/test';

test('correcting an order voids it and carries its payment to the replacement', async ({
  shop,
  phone,
  page,
  t,
}) => {
  const cashier = new Cashier(page, t);
  const original = await shop.addOrder({quantity: 5, paidAmount: 20_000});
  await phone.open(shop.owner);
  await phone.getTab('orders').click();
  await cashier.tap('Sari Wulandari');
  await cashier.tap('More actions');
  await cashier.tap('Correct order');
  await cashier.tap('Edit Wash & iron');
  await cashier.pressKeys('3');
  await cashier.reviewFromSheet();
  await page
    .getByRole('textbox', {name: 'Reason for the correction'})
    .fill('Wrong weight');
  await cashier.tap('Save correction');

  await expect
    .poll(() => shop.listOrders())
    .toMatchObject([
      {
        status: 'received',
        total: 30_000,
        paidAmount: 20_000,
        replacesOrderId: original.id,
      },
      {status: 'void', voidReason: 'Wrong weight'},
    ]);
});
