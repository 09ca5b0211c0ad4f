import {getOrderCard, getVisibleText, openOrder} from './support/orders';
import {expect, test} from './support/test';

test.describe('handover', () => {
  test('acceptance 6: handing over a finished order with a balance asks for confirmation', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder({status: 'done', paidAmount: 20_000});
    await phone.open(shop.owner);
    await openOrder(phone);

    await page.getByRole('button', {name: 'Hand over'}).click();

    await expect(page.getByRole('dialog')).toContainText(
      'Rp30,000 is still unpaid',
    );
    expect((await shop.getOrder(order.id)).status).toBe('done');
    await page.getByRole('button', {name: 'Hand over unpaid'}).click();
    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({status: 'delivered', paidAmount: 20_000});
  });

  test('takes the balance and hands over in one flow', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder({status: 'done', paidAmount: 20_000});
    await phone.open(shop.owner);
    await openOrder(phone);

    await page.getByRole('button', {name: 'Hand over'}).click();
    await page
      .getByRole('button', {name: 'Take payment and hand over'})
      .click();
    await page.getByRole('button', {name: 'Save and hand over'}).click();

    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({status: 'delivered', paidAmount: 50_000});
  });

  test('confirms the name of a paid order and records who collected it', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder({status: 'done', paidAmount: 50_000});
    await phone.open(shop.owner);
    await openOrder(phone);
    const sheet = page.getByRole('dialog');

    await page.getByRole('button', {name: 'Hand over'}).click();
    await expect(sheet).toContainText(
      'Hand this order over to Sari Wulandari?',
    );
    await page.getByLabel('Collected by').fill('Pak Joko');
    await sheet.getByRole('button', {name: 'Hand over'}).click();

    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({status: 'delivered', collectorName: 'Pak Joko'});
  });

  test('closes when another phone voids the order', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder({status: 'done'});
    await phone.open(shop.owner);
    await openOrder(phone);
    await page.getByRole('button', {name: 'Hand over'}).click();
    await expect(page.getByRole('dialog')).toBeVisible();

    await shop.push('order.void', {orderId: order.id, reason: 'Entered twice'});

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a received order can be handed over directly', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder();
    await phone.open(shop.owner);
    await openOrder(phone);

    await page.getByRole('button', {name: 'More actions'}).click();
    await page.getByRole('button', {name: 'Hand over'}).click();
    await page.getByRole('button', {name: 'Hand over unpaid'}).click();

    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({
        statusEvents: [{toStatus: 'received'}, {toStatus: 'delivered'}],
      });
  });
});

test('a double tap advances an order by one status', async ({
  shop,
  phone,
  page,
}) => {
  await shop.addOrder();
  await phone.open(shop.owner);
  await openOrder(phone);

  await page.getByRole('button', {name: 'Start processing'}).dblclick();

  await expect(page.getByRole('button', {name: 'Mark finished'})).toBeEnabled();
});

test('racking: the rack entered on finishing shows in the list and at handover', async ({
  shop,
  phone,
  page,
}) => {
  const order = await shop.addOrder({status: 'processing'});
  await phone.open(shop.owner);
  await openOrder(phone);

  await page.getByRole('button', {name: 'Mark finished'}).click();
  await page.getByLabel('Rack', {exact: true}).fill('B3');
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: 'Back'}).click();

  await getOrderCard(page, 'Rack B3').click();
  await page.getByRole('button', {name: 'Hand over'}).click();
  await expect(page.getByRole('dialog')).toContainText('Rack B3');
  await expect
    .poll(() => shop.getOrder(order.id))
    .toMatchObject({rackLocation: 'B3'});
});

test('the owner voids an order with a reason', async ({shop, phone, page}) => {
  const order = await shop.addOrder();
  await phone.open(shop.owner);
  await openOrder(phone);

  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('button', {name: 'Void order'}).click();
  await page.getByLabel('Reason').fill('Entered twice');
  await page.getByRole('button', {name: 'Void order'}).click();

  await expect(
    page.getByText(/^Voided by Ratna Dewi.*Entered twice/),
  ).toBeVisible();
  await expect
    .poll(() => shop.getOrder(order.id))
    .toMatchObject({status: 'void', voidReason: 'Entered twice'});
});

test('editing details keeps another phone’s edit of a different field', async ({
  shop,
  phone,
  page,
}) => {
  const order = await shop.addOrder();
  await phone.open(shop.owner);
  await openOrder(phone);
  await page.getByRole('button', {name: 'Edit details'}).click();
  await page.getByLabel('Note').fill('No bleach');
  await shop.push('order.update', {
    orderId: order.id,
    changes: {pieceCount: 12},
  });

  await page.getByRole('button', {name: 'Save'}).click();

  await expect(getVisibleText(page, 'No bleach')).toBeVisible();
  await expect
    .poll(() => shop.getOrder(order.id))
    .toMatchObject({note: 'No bleach', pieceCount: 12});
});
