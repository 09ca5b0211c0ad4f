import {getTrackingLink} from '@kilau/domain';
import type {Page} from '@playwright/test';
import axe from 'axe-core';
import {getEnvironment} from './support/environment';
import {expect, test} from './support/test';

function openTrackingPage(page: Page, trackingToken: string) {
  return page.goto(getTrackingLink(getEnvironment().apiUrl, trackingToken));
}

async function findViolations(page: Page) {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const pageAxe = (window as typeof window & {axe: typeof axe}).axe;
    return (await pageAxe.run({preload: false})).violations;
  });
}

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('the customer follows an order until it is ready', async ({
    shop,
    page,
  }) => {
    const order = await shop.addOrder();
    await openTrackingPage(page, order.trackingToken);
    await expect(page.getByRole('heading', {level: 1})).toHaveText(
      'We have your laundry',
    );

    await shop.push('status.change', {orderId: order.id, toStatus: 'done'});
    await page.reload();

    await expect(page.getByRole('heading', {level: 1})).toHaveText(
      'Ready to collect',
    );
  });
});

test('the page and its fonts weigh under 30 KB', async ({shop, page}) => {
  const order = await shop.addOrder();
  await openTrackingPage(page, order.trackingToken);

  const byteCounts = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance
      .getEntries()
      .flatMap(entry =>
        entry instanceof PerformanceResourceTiming ? entry.decodedBodySize : [],
      );
  });

  expect(byteCounts).toHaveLength(3);
  expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThan(30_000);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode, axe finds no violation`, () => {
    test.use({colorScheme});

    for (const status of ['received', 'done'] as const) {
      test(`for an order that is ${status}`, async ({shop, page}) => {
        await shop.owner.request('PATCH', `/branches/${shop.branch.id}`, {
          phone: '6281255500100',
        });
        const order = await shop.addOrder({
          status,
          paidAmount: status === 'done' ? 50_000 : 20_000,
        });
        await openTrackingPage(page, order.trackingToken);

        expect(await findViolations(page)).toEqual([]);
      });
    }

    test('for a void order', async ({shop, page}) => {
      const order = await shop.addOrder();
      await shop.push('order.void', {orderId: order.id, reason: 'Duplicate'});
      await openTrackingPage(page, order.trackingToken);

      expect(await findViolations(page)).toEqual([]);
    });

    test('for an unknown token', async ({page}) => {
      await openTrackingPage(page, '0'.repeat(32));

      expect(await findViolations(page)).toEqual([]);
    });
  });
}
