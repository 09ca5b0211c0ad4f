// Writes the images that the README and the shop guides show.
import path from 'node:path';
import type {Language} from '@kilau/domain';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import type {DemoShop} from '../../dev/demoShop/createDemoShop';
import {waitUntilSettled} from '../support/capture';
import {Cashier} from '../support/Cashier';
import {getOrderCard} from '../support/orders';
import {expect, test} from '../support/test';
import {createTranslate} from '../support/translate';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

async function saveScreenshot(page: Page, language: Language, name: string) {
  await waitUntilSettled(page);
  await sharp(await page.screenshot())
    .png({palette: true})
    .toFile(path.join(OUTPUT_DIRECTORY, language, `${name}.png`));
}

/** The demo shop's own text is English. */
async function translateShop(shop: DemoShop) {
  const english = createTranslate('en');
  const indonesian = createTranslate('id');
  await shop.updateSettings({
    language: 'id',
    receiptFooter: 'Terima kasih! Mohon diambil dalam 30 hari.',
  });
  const nameKeys = [
    'washAndIron',
    'ironing',
    'express',
    'shoes',
    'suit',
    'carpet',
  ] as const;
  for (const key of nameKeys) {
    const service = shop.services.find(
      ({name}) => name === english(`catalog.starter.name.${key}`),
    );
    await shop.owner.request('PATCH', `/services/${service?.id}`, {
      name: indonesian(`catalog.starter.name.${key}`),
    });
  }
}

test('README and guide images', async ({demoShop, phone, page, t, locale}) => {
  const language = locale === 'id-ID' ? 'id' : 'en';
  const cashier = new Cashier(page, t);
  if (language === 'id') {
    await translateShop(demoShop);
  }
  await phone.open(demoShop.owner);
  await expect(page.getByText(t('dashboard.attention.title'))).toBeVisible();
  await saveScreenshot(page, language, 'dashboard');

  await phone.openFromMore(t('more.reports'));
  await expect(
    page.getByText(t('reports.revenue'), {exact: true}),
  ).toBeVisible();
  await saveScreenshot(page, language, 'reports');

  await phone.restart();
  await cashier.tap(t('navigation.tabs.newOrder'));
  await page.getByRole('searchbox').last().fill('Sari');
  await cashier.tap('Sari Wulandari');
  await cashier.tap('Bed cover');
  await cashier.tap(t('catalog.starter.name.washAndIron'));
  await cashier.pressKeys(language === 'id' ? '3,5' : '3.5');
  await saveScreenshot(page, language, 'weight');

  await cashier.reviewFromSheet();
  await cashier.openPayment();
  const cashInput = page.getByRole('textbox', {
    name: t('cashier.tender.cashReceived'),
  });
  await cashInput.fill('20000');
  await cashInput.blur();
  await saveScreenshot(page, language, 'payment');
  await cashier.save();

  await phone.restart();
  await phone.getTab('orders').click();
  await getOrderCard(page, 'Sari Wulandari').first().click();
  await expect(page.getByText(t('orders.detail.pending'))).toBeHidden();
  await saveScreenshot(page, language, 'order');

  await cashier.tap(t('orders.detail.shareReceipt'));
  await expect(
    page.getByRole('heading', {name: t('receipt.title')}),
  ).toBeVisible();
  await saveScreenshot(page, language, 'receipt');
});
