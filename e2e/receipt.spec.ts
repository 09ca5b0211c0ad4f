import {readFile} from 'node:fs/promises';
import {openReceipt} from './support/printing';
import {expect, test} from './support/test';

test('a receipt is shared as a PNG image, offline too', async ({
  shop,
  phone,
  page,
  t,
}) => {
  const order = await shop.addOrder();
  await phone.open(shop.owner);
  await openReceipt(page, t, order);
  await phone.goOffline();

  const sharing = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Share', exact: true}).click();

  const sharedFile = await sharing;
  const image = await readFile(await sharedFile.path());
  expect(sharedFile.suggestedFilename()).toBe(`${order.orderNumber}.png`);
  expect(image.toString('ascii', 1, 4)).toBe('PNG');
});

test('a failed share is reported on the receipt', async ({
  shop,
  phone,
  page,
  t,
}) => {
  const order = await shop.addOrder();
  await phone.open(shop.owner);
  await openReceipt(page, t, order);
  await page.evaluate(() => {
    window.kilau.adapters.sharing.shouldFail = true;
  });

  await page.getByRole('button', {name: 'Share', exact: true}).click();

  await expect(
    page.getByText('Couldn’t share the image. Try again.'),
  ).toBeVisible();
});
