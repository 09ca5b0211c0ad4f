import type {Page} from '@playwright/test';
import {expect, test} from './support/test';

const tapButton = (page: Page, name: string) =>
  page.getByRole('button', {name}).last().click();

async function closeDrawer(page: Page, countedAmount: string) {
  await tapButton(page, 'Close drawer');
  await page.getByRole('textbox', {name: 'Counted cash'}).fill(countedAmount);
  await tapButton(page, 'Continue');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Close drawer'})
    .click();
  await expect(
    page.getByRole('heading', {name: 'Shift summary'}),
  ).toBeVisible();
}

test('the drawer opens offline with a float', async ({shop, phone, page}) => {
  await phone.open(shop.owner);
  await phone.goOffline();
  await phone.openFromMore('Cash drawer');
  await tapButton(page, 'Open drawer');
  await page.getByRole('textbox', {name: 'Opening float'}).fill('100.000');
  await tapButton(page, 'Save');

  await expect(page.getByText('Expected cash').locator('..')).toContainText(
    'Rp100,000',
  );
});

test.describe('with a float of Rp100,000 and Rp50,000 taken', () => {
  test.beforeEach(async ({shop}) => {
    await shop.push('drawer.open', {
      branchId: shop.branch.id,
      amount: 100_000,
      note: '',
    });
    await shop.addOrder({paidAmount: 50_000});
  });

  test('cash taken out lowers the expected cash', async ({
    shop,
    phone,
    page,
  }) => {
    await phone.open(shop.owner);
    await phone.openFromMore('Cash drawer');
    await tapButton(page, 'Cash out');
    await page.getByRole('textbox', {name: 'Amount'}).fill('30000');
    await page.getByRole('textbox', {name: 'Reason'}).fill('Bank deposit');
    await tapButton(page, 'Save');

    await expect(page.getByText('Expected cash').locator('..')).toContainText(
      'Rp120,000',
    );
  });

  test('an employee sees the expected cash only after the count', async ({
    shop,
    phone,
    page,
  }) => {
    await phone.open(await shop.addEmployee());
    await phone.openFromMore('Cash drawer');
    await expect(
      page.getByText('Shown after you count the cash'),
    ).toBeVisible();
    await expect(page.getByText('Rp150,000')).toHaveCount(0);
    await closeDrawer(page, '148000');

    await expect(page.getByText('Rp150,000')).toBeVisible();
  });

  test('a close reports a shortage', async ({shop, phone, page}) => {
    await phone.open(shop.owner);
    await phone.openFromMore('Cash drawer');
    await closeDrawer(page, '148000');

    await expect(page.getByText('Rp2,000 short').last()).toBeVisible();
  });

  test("another phone's payment that the close missed appears as late", async ({
    shop,
    phone,
    page,
  }) => {
    await phone.open(shop.owner);
    await phone.goOffline();
    await shop.addOrder({paidAmount: 20_000});
    await phone.openFromMore('Cash drawer');
    await closeDrawer(page, '150000');
    await phone.goOnline();

    await expect(
      page.getByRole('heading', {name: 'Late entries'}),
    ).toBeVisible();
    await expect(page.getByText('Balanced').last()).toBeVisible();
  });

  test('the summary is shared as an image', async ({shop, phone, page}) => {
    await phone.open(shop.owner);
    await phone.openFromMore('Cash drawer');
    await closeDrawer(page, '150000');
    const download = page.waitForEvent('download');
    await tapButton(page, 'Share');

    expect((await download).suggestedFilename()).toMatch(/\.png$/);
  });
});
