import type {Page} from '@playwright/test';
import {swipeRow} from './support/gestures';
import {expect, test} from './support/test';

const getCustomerRow = (page: Page, name = 'Sari Wulandari') =>
  page.getByRole('button', {name}).filter({visible: true});

async function openDeleteSheet(page: Page) {
  await getCustomerRow(page).click();
  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('button', {name: 'Delete'}).click();
}

test('acceptance 10: deleting a customer with orders is blocked and archiving is offered', async ({
  shop,
  phone,
  page,
}) => {
  await shop.addOrder();
  await phone.open(shop.owner);
  await phone.getTab('customers').click();
  await openDeleteSheet(page);

  await expect(page.getByText('This customer can’t be deleted')).toBeVisible();
  await page.getByRole('button', {name: 'Archive'}).click();
  await expect(page.getByText('This customer is archived.')).toBeVisible();
});

test.describe('with one customer and no orders', () => {
  test.beforeEach(async ({shop, phone}) => {
    await shop.addCustomer({phone: '6281234567890'});
    await phone.open(shop.owner);
    await phone.getTab('customers').click();
  });

  test('the customer can be deleted', async ({page}) => {
    await openDeleteSheet(page);
    await expect(page.getByText('Delete Sari Wulandari?')).toBeVisible();
    await page.getByRole('button', {name: 'Delete'}).click();

    await expect(page.getByText('No customers yet')).toBeVisible();
  });

  test('a customer added offline appears in the list', async ({
    phone,
    page,
  }) => {
    await phone.goOffline();
    await page.getByRole('button', {name: 'Add customer'}).click();
    await page
      .getByRole('textbox', {name: 'Name', exact: true})
      .fill('Budi Hartono');
    await page.getByRole('button', {name: 'Save'}).click();

    await expect(getCustomerRow(page, 'Budi Hartono')).toBeVisible();
  });

  test('an edit reaches the server', async ({shop, page, queryDatabase}) => {
    await getCustomerRow(page).click();
    await page.getByRole('button', {name: 'Edit customer'}).click();
    await page.getByRole('textbox', {name: 'Address'}).fill('Jl. Bangka 4');
    await page.getByRole('button', {name: 'Save'}).click();

    await expect
      .poll(() =>
        queryDatabase('select address from customers where business_id = $1', [
          shop.business.id,
        ]),
      )
      .toEqual([{address: 'Jl. Bangka 4'}]);
  });

  test('a phone number that exists offers its customer', async ({page}) => {
    await page.getByRole('button', {name: 'Add customer'}).click();
    await page
      .getByRole('textbox', {name: 'Phone number'})
      .fill('+62 812 3456 7890');

    await expect(
      page.getByText('This number already belongs to a customer:'),
    ).toBeVisible();
  });

  test('an invalid phone number shows its error and keeps the text', async ({
    page,
  }) => {
    await page.getByRole('button', {name: 'Add customer'}).click();
    await page.getByRole('textbox', {name: 'Phone number'}).fill('0812');
    await page.getByRole('button', {name: 'Save'}).click();

    await expect(page.getByText('Enter a phone number, such as')).toBeVisible();
    await expect(page.getByRole('textbox', {name: 'Phone number'})).toHaveValue(
      '0812',
    );
  });

  test('a search finds the customer by a local phone number', async ({
    page,
  }) => {
    await page.getByRole('searchbox').fill('0812-3456');

    await expect(getCustomerRow(page)).toBeVisible();
  });

  test('a customer archived by a swipe can be restored', async ({page}) => {
    await swipeRow(getCustomerRow(page), -200);
    await page.getByRole('button', {name: 'Archive', exact: true}).click();
    await page.getByRole('button', {name: 'Archived'}).click();
    await getCustomerRow(page).click();
    await page.getByRole('button', {name: 'Restore'}).last().click();

    await expect(page.getByText('Customer restored')).toBeVisible();
  });
});

test("a customer's page says when their older orders fail to load", async ({
  shop,
  phone,
  page,
}) => {
  await shop.addOrder({branch: await shop.addBranch()});
  await phone.open(shop.owner);
  await phone.failRoute('/orders');
  await phone.getTab('customers').click();

  await getCustomerRow(page).click();

  await expect(page.getByText('Older orders didn’t load.')).toBeVisible();
});
