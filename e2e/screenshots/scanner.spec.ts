import {getQrCodeContent, openScanner, showQrCode} from '../support/printing';
import {expect, test} from '../support/test';

test('scanner', async ({shop, phone, page, t, capture}) => {
  const otherBranchOrder = await shop.addOrder({
    branch: await shop.addBranch(),
  });
  await phone.open(shop.owner);
  await openScanner(page, t);
  await expect(page.getByText(t('scanner.hint'))).toBeVisible();
  await capture('scanner');

  const codes = {
    'scanner-other-branch': getQrCodeContent(otherBranchOrder),
    'scanner-not-found': getQrCodeContent({trackingToken: 'f'.repeat(32)}),
    'scanner-not-kilau': 'WIFI:S:Laundry;;',
  };
  for (const [name, content] of Object.entries(codes)) {
    const scanAgainButton = page.getByRole('button', {
      name: t('scanner.scanAgain'),
    });
    await showQrCode(page, content);
    await expect(scanAgainButton).toBeVisible();
    await capture(name);
    await scanAgainButton.click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('scanner without the camera permission', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  await phone.open(shop.owner);
  await page.evaluate(() => {
    window.kilau.adapters.scanner.isPermissionGranted = false;
  });
  await openScanner(page, t);
  await expect(page.getByText(t('scanner.denied.title'))).toBeVisible();
  await capture('scanner-denied');
});
