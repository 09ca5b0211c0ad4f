import {buildMutation, createTestId} from '@kilau/domain/testing';
import type {Page} from '@playwright/test';
import {getVisibleText} from '../support/orders';
import {buildRefusedOrder, restartWithOutbox} from '../support/outbox';
import {expect, test} from '../support/test';

function scrollToText(page: Page, text: string) {
  return getVisibleText(page, text)
    .last()
    .evaluate(element => element.scrollIntoView());
}

test('everything sent', async ({
  demoShop,
  phone,
  page,
  t,
  capture,
  queryDatabase,
}) => {
  await queryDatabase(
    "UPDATE device_syncs SET synced_at = now() - interval '3 hours' WHERE branch_id = $1",
    [demoShop.secondBranch.id],
  );
  await phone.open(demoShop.owner);
  await scrollToText(page, t('alerts.promptTitle'));
  await capture('alerts-prompt');

  const release = await phone.delayRoute('/devices');
  await phone.openFromMore(t('more.sync'));
  await capture('sync-loading');
  await release();
  await scrollToText(page, t('sync.phones.title'));
  await expect(getVisibleText(page, t('sync.phones.behind'))).toBeVisible();
  await capture('sync-sent');
});

test('a backlog', async ({shop, phone, page, t, capture}) => {
  const order = await shop.addOrder();
  const envelope = {memberId: shop.owner.memberId, occurredAt: order.createdAt};
  const orderId = order.id;
  await phone.open(shop.owner);
  await phone.goOffline();
  await restartWithOutbox(phone, shop, [
    buildMutation(
      'payment.create',
      {orderId, amount: 20_000, method: 'cash'},
      envelope,
    ),
    buildMutation('status.change', {orderId, toStatus: 'done'}, envelope),
    ...Array.from({length: 300}, () =>
      buildMutation(
        'drawer.cashIn',
        {
          branchId: shop.branch.id,
          amount: 1_000_000_000,
          note: 'Change for the counter',
        },
        envelope,
      ),
    ),
  ]);
  await phone.openFromMore(t('more.sync'));
  await capture('sync-offline');

  await phone.delayRoute('/sync/push');
  await phone.goOnline();
  await expect(
    page.getByRole('progressbar', {name: t('sync.status.sending')}),
  ).toBeVisible();
  await capture('sync-sending');
});

test('refused records', async ({shop, phone, page, t, capture}) => {
  const delivered = await shop.addOrder({status: 'delivered'});
  await phone.open(shop.owner);
  await restartWithOutbox(phone, shop, [
    buildMutation(
      'order.void',
      {orderId: delivered.id, reason: 'Cancelled'},
      {memberId: shop.owner.memberId, occurredAt: delivered.createdAt},
    ),
    ...(await buildRefusedOrder(
      shop,
      'Raden Roro Ayu Kusumawardhani Puspitaningrum Hadiningrat',
    )),
  ]);
  await phone.openFromMore(t('more.sync'));
  await expect(getVisibleText(page, t('sync.retryAll'))).toBeVisible();
  await capture('sync-failed');
  await scrollToText(page, t('sync.retryAll'));
  await capture('sync-failed-records');

  await page
    .getByRole('button', {name: t('sync.discard.action')})
    .last()
    .click();
  await capture('sync-discard');
});

test('faults, and their log', async ({shop, phone, page, t, capture}) => {
  await phone.open(shop.owner);
  await page.evaluate(() =>
    window.kilau.adapters.recordStorage.setItem('outbox/damaged', '{"seq'),
  );
  await phone.failRoute('/sync/pull', 503, 'service_unavailable');
  await phone.failRoute('/devices');
  await restartWithOutbox(
    phone,
    shop,
    await buildRefusedOrder(shop),
    createTestId(),
  );
  await phone.openFromMore(t('more.sync'));
  await expect(
    getVisibleText(page, t('sync.status.unreachable')),
  ).toBeVisible();
  await capture('sync-error');
  await scrollToText(page, t('sync.unreadable.title'));
  await capture('sync-unreadable');

  await page.getByRole('button', {name: t('common.back')}).click();
  await phone.openFromMore(t('diagnostics.title'));
  await expect(getVisibleText(page, 'record_quarantined')).toBeVisible();
  await capture('logs');
  await page.getByRole('button', {name: t('diagnostics.clear')}).click();
  await capture('logs-clear');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('diagnostics.clear')})
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('logs-empty');
});
