import {createPinActions} from '../support/pin';
import {expect, test} from '../support/test';

const LONG_NAME =
  'Raden Roro Ayu Kusumawardhani Puspitaningrum Hadiningrat Suryakusuma Prameswari Notonegoro Wulandari';

test('setting a PIN', async ({shop, phone, page, t, capture}) => {
  const pin = createPinActions(phone, t);
  await phone.open(await shop.addEmployee());
  await phone.openFromMore(t('more.switchCashier'));
  await expect(page.getByText(t('cashiers.empty'))).toBeVisible();
  await capture('cashiers-empty');

  await pin.tap(t('cashiers.add'));
  await capture('cashiers-pin-first');
  await pin.tap(t('cashiers.setPin'));
  await pin.enterPin('25');
  await capture('cashiers-set-pin');
  await pin.tap('8');
  await pin.tap('0');
  await pin.enterPin('2581');
  await expect(page.getByText(t('cashiers.mismatch'))).toBeVisible();
  await capture('cashiers-set-pin-mismatch');
});

test('switching', async ({shop, phone, page, t, capture}) => {
  const pin = createPinActions(phone, t);
  const openList = (name: string) =>
    pin.tap(t('navigation.switchCashierLabel', {name}));
  await phone.open(await shop.addEmployee({displayName: LONG_NAME}));
  await pin.setOwnPin('2580');
  await pin.addCashier(await shop.addEmployee({displayName: 'Ayu'}), '1470');
  await openList('Ayu');
  await pin.addCashier(await shop.addEmployee({displayName: 'Budi'}), '3690');
  await phone.restart();
  await expect(phone.getTab('home')).toBeVisible();
  await capture('cashiers-top-bar');

  await openList('Budi');
  await capture('cashiers-list');
  await phone.goOffline();
  await pin.tap('Ayu');
  await pin.enterPin('9999');
  await expect(
    page.getByText(t('cashiers.wrongPin', {count: 4})),
  ).toBeVisible();
  await capture('cashiers-wrong-pin');
  await pin.tap(t('cashiers.forgotPin'));
  await expect(
    page.getByText(t('cashiers.forgotTitle', {name: 'Ayu'})),
  ).toBeVisible();
  await capture('cashiers-reset-pin');
  await pin.tap(t('cashiers.forgotConfirm'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('cashiers-removed-offline');

  await pin.tap(LONG_NAME);
  await pin.enterPin('2580');
  await expect(phone.getTab('home')).toBeVisible();
  await capture('cashiers-switched-long-name');

  await phone.goOnline();
  await phone.restart();
  await openList(LONG_NAME);
  await pin.tap(t('cashiers.add'));
  await pin.tap(t('cashiers.goToSignIn'));
  await expect(page.getByText(t('cashiers.signInWithPin'))).toBeVisible();
  await capture('cashiers-sign-in');
  await pin.tap(t('cashiers.signInWithPin'));
  await capture('cashiers-signed-out');
});

test('an owner', async ({shop, phone, t, capture}) => {
  await phone.open(shop.owner);
  await phone.openFromMore(t('more.switchCashier'));
  await capture('cashiers-owner');
  await createPinActions(phone, t).tap(t('cashiers.add'));
  await capture('cashiers-owner-add');
});
