import {DAY_MILLISECONDS} from '@kilau/domain';
import type {Locator} from '@playwright/test';
import {expect, test} from '../support/test';

const scrollToTop = (locator: Locator) =>
  locator.evaluate(element => element.scrollIntoView({block: 'start'}));

test('reports with data', async ({demoShop, phone, page, t, capture}) => {
  await phone.open(demoShop.owner);
  await phone.openFromMore(t('more.reports'));
  await expect(
    page.getByText(t('reports.revenue'), {exact: true}),
  ).toBeVisible();
  await capture('reports-week');

  await page.getByRole('button', {name: t('reports.selectBranch')}).click();
  await page.getByRole('radio', {name: t('common.allBranches')}).click();
  await page.getByRole('button', {name: t('reports.preset.thisMonth')}).click();
  await expect(page.getByText(t('reports.byBranch'))).toBeVisible();
  await capture('reports-month');

  await page.getByRole('radio', {name: t('reports.dimension.method')}).click();
  await scrollToTop(page.getByRole('radiogroup'));
  await capture('reports-breakdowns');

  await scrollToTop(page.getByRole('heading', {name: t('reports.calendar')}));
  await capture('reports-calendar');

  await page.getByRole('button', {name: t('common.method.transfer')}).click();
  await expect(page.getByText(t('reports.payments.total'))).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('reports-payments');
});

test('reports over three years, with large amounts', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  const service = await shop.addService({
    name: 'Hotel linen '.repeat(8).trim(),
    price: 10_000_000,
  });
  for (let index = 0; index < 12; index++) {
    const occurredAt = new Date(
      Date.now() - index * 85 * DAY_MILLISECONDS,
    ).toISOString();
    await shop.addOrder({
      service,
      quantity: 100,
      paidAmount: 1_000_000_000 - index * 70_000_000,
      occurredAt,
    });
  }
  await phone.open(shop.owner);
  await phone.openFromMore(t('more.reports'));
  await page
    .getByRole('button', {name: t('reports.dates'), exact: true})
    .click();
  const dialog = page.getByRole('dialog');
  const firstDay = dialog.getByRole('button', {name: /, 1 /});
  await firstDay.click();
  await dialog
    .getByRole('button', {name: t('common.calendar.previousYear')})
    .click({clickCount: 3});
  await dialog
    .getByRole('button', {name: t('common.calendar.nextMonth')})
    .click();
  await dialog.getByRole('button', {name: /, 10 /}).click();
  await capture('reports-date-range');

  await page.getByRole('button', {name: t('common.apply')}).click();
  await expect(dialog).toBeHidden();
  await expect(
    page.getByText(t('reports.revenue'), {exact: true}),
  ).toBeVisible();
  await capture('reports-three-years');
});

test('reports without data', async ({shop, phone, page, t, capture}) => {
  await phone.open(shop.owner);
  const restore = await phone.failRoute('/reports');
  const release = await phone.delayRoute('/reports');
  await phone.openFromMore(t('more.reports'));
  await capture('reports-loading');

  await release();
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await capture('reports-error');

  await restore();
  await page.getByRole('button', {name: t('common.retry')}).click();
  await expect(page.getByText(t('reports.empty.title'))).toBeVisible();
  await capture('reports-empty');
});

test('reports offline', async ({shop, phone, page, t, capture}) => {
  await shop.addOrder({paidAmount: 20_000});
  await phone.open(shop.owner);
  await phone.openFromMore(t('more.reports'));
  await expect(
    page.getByText(t('reports.revenue'), {exact: true}),
  ).toBeVisible();
  await phone.goOffline();
  await page.getByRole('button', {name: t('reports.preset.today')}).click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await capture('reports-offline');
});
