import {choosePrinter, failNextPrint} from '../support/printing';
import {expect, test} from '../support/test';

test('printer', async ({shop, phone, page, t, capture}) => {
  const refreshButton = page.getByRole('button', {name: t('printer.refresh')});
  await phone.open(shop.owner);
  await choosePrinter(phone, t);
  await capture('printer');

  await failNextPrint(page, 'bluetoothOff');
  await refreshButton.click();
  await expect(
    page.getByText(t('printer.errors.bluetoothOff.title')),
  ).toBeVisible();
  await capture('printer-bluetooth-off');

  await page.evaluate(() => {
    window.kilau.adapters.printer.devices = [];
  });
  await refreshButton.click();
  await expect(page.getByText(t('printer.noDevices.title'))).toBeVisible();
  await capture('printer-empty');
});

test('printer on iOS', async ({shop, phone, page, t, capture}) => {
  await phone.open(shop.owner);
  await page.evaluate(() => {
    window.kilau.adapters.printer.isSupported = false;
  });
  await phone.openFromMore(t('more.printer'));
  await expect(page.getByText(t('printer.unsupported.title'))).toBeVisible();
  await capture('printer-ios');
});
