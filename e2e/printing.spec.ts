import type {Order} from '@kilau/domain';
import type {Page} from '@playwright/test';
import {
  choosePrinter,
  failNextPrint,
  getPrintedPaper,
  getQrCodeContent,
  openReceipt,
} from './support/printing';
import {expect, test} from './support/test';

const tapButton = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true}).last().click();

test('the test page has the width of the chosen paper', async ({
  shop,
  phone,
  page,
}) => {
  await phone.open(shop.owner);
  await phone.openFromMore('Printer');
  await page.getByRole('radio', {name: 'POS-80'}).click();
  await page.getByRole('radio', {name: '80 mm'}).click();

  await tapButton(page, 'Print a test page');

  await expect(
    getPrintedPaper(page).getByText('-'.repeat(48), {exact: true}),
  ).toHaveCount(2);
});

test('printing with no printer chosen leads to the printer screen', async ({
  shop,
  phone,
  page,
  t,
}) => {
  const order = await shop.addOrder();
  await phone.open(shop.owner);
  await openReceipt(page, t, order);

  await tapButton(page, 'Print');
  await tapButton(page, 'Choose a printer');

  await expect(page.getByRole('radio', {name: 'RPP02N'})).toBeVisible();
});

test.describe('with a printer chosen before a restart', () => {
  let order: Order;

  test.beforeEach(async ({shop, phone, page, t}) => {
    order = await shop.addOrder();
    await phone.open(shop.owner);
    await choosePrinter(phone, t);
    await phone.restart();
    await openReceipt(page, t, order);
  });

  test('a receipt prints offline, with its total and tracking code', async ({
    phone,
    page,
  }) => {
    await phone.goOffline();

    await tapButton(page, 'Print');

    await expect(getPrintedPaper(page)).toContainText(/Total +Rp50,000/);
    await expect(
      getPrintedPaper(page).getByRole('img', {name: getQrCodeContent(order)}),
    ).toBeVisible();
  });

  test('a reprint is marked as a copy', async ({page}) => {
    await tapButton(page, 'Print');
    await tapButton(page, 'Tear off');

    await tapButton(page, 'Print');

    await expect(getPrintedPaper(page)).toContainText('*** COPY ***');
  });

  test('the retry of an interrupted print is the original', async ({page}) => {
    await failNextPrint(page, 'interrupted');
    await tapButton(page, 'Print');

    await tapButton(page, 'Try again');

    await expect(getPrintedPaper(page)).toContainText(order.orderNumber);
    await expect(getPrintedPaper(page)).not.toContainText('COPY');
  });

  test('bag tags print in the chosen number of copies', async ({page}) => {
    await tapButton(page, 'Bag tags');
    await tapButton(page, 'One more copy');

    await tapButton(page, 'Print 2 tags');

    await expect(
      getPrintedPaper(page).getByText(order.orderNumber),
    ).toHaveCount(2);
  });
});
