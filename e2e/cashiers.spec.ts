import {Cashier} from './support/Cashier';
import {createPinActions} from './support/pin';
import {expect, test} from './support/test';

test('an order taken after switching cashier offline is credited to that cashier', async ({
  shop,
  phone,
  page,
  t,
}) => {
  const pin = createPinActions(phone, t);
  const ayu = await shop.addEmployee({displayName: 'Ayu'});
  await shop.addService();
  await shop.addCustomer({phone: null});
  await phone.open(ayu);
  await pin.setOwnPin('2580');
  await pin.addCashier(await shop.addEmployee({displayName: 'Budi'}), '1470');
  await phone.goOffline();
  await phone.restart();

  await pin.tap('Switch cashier: Budi');
  await pin.tap('Ayu');
  await pin.enterPin('2580');
  await expect(
    page.getByRole('button', {name: 'Switch cashier: Ayu'}),
  ).toBeVisible();
  const cashier = new Cashier(page, t);
  await cashier.enterOrder();
  await cashier.payLater();
  await phone.goOnline();

  await expect
    .poll(() => shop.listOrders())
    .toMatchObject([{createdBy: ayu.memberId}]);
});

test('a cashier comes back from Sign in with a PIN', async ({
  shop,
  phone,
  page,
  t,
}) => {
  const pin = createPinActions(phone, t);
  await phone.open(await shop.addEmployee({displayName: 'Ayu'}));
  await pin.setOwnPin('2580');
  await pin.tap('Add a cashier');
  await pin.tap('Go to sign-in');

  await pin.tap('Switch cashier with a PIN');
  await pin.tap('Ayu');
  await pin.enterPin('2580');

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});
