import {test} from '../support/test';

test.beforeEach(({phone, shop}) => phone.open(shop.owner));

test('rounding', async ({phone, page, t, capture}) => {
  await phone.openFromMore(t('more.rounding'));
  await page.getByLabel(t('settings.rounding.mode')).selectOption('up');
  await capture('rounding');

  await page.getByLabel(t('settings.rounding.multiple')).fill('250');
  await page.getByRole('button', {name: t('common.save')}).click();
  await capture('rounding-error');

  await page.getByRole('button', {name: 'Rp500'}).click();
  await phone.delayRoute('/settings');
  await page.getByRole('button', {name: t('common.save')}).click();
  await capture('rounding-saving');
});

test('message templates', async ({phone, page, t, capture}) => {
  await phone.openFromMore(t('more.templates'));
  await capture('templates');

  await page
    .getByRole('button', {name: t('messages.templates.received')})
    .first()
    .click();
  await capture('template-form');

  await page
    .getByLabel(t('settings.templates.body'), {exact: true})
    .fill('Hi {nama}, {order_no}: {total}');
  await page
    .getByRole('button', {name: t('settings.templates.restore')})
    .scrollIntoViewIfNeeded();
  await capture('template-form-warning');
});

test('receipt settings', async ({phone, page, t, capture}) => {
  await phone.openFromMore(t('more.receiptHint'));
  await page
    .getByLabel(t('settings.receipt.header'))
    .fill('Open daily 07:00–21:00');
  await capture('receipt-settings');
});

test('fragrances', async ({phone, page, t, capture}) => {
  await phone.openFromMore(t('more.fragrances'));
  await capture('fragrances-empty');

  await page.getByRole('button', {name: 'Sakura'}).click();
  await page.getByRole('button', {name: 'Lavender'}).click();
  await capture('fragrances');
});

test('business settings', async ({phone, t, capture}) => {
  await phone.openFromMore(t('more.business'));
  await capture('business-settings');
});
