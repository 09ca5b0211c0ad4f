import type {Order} from '@kilau/domain';
import type {Page} from '@playwright/test';
import type {PrinterErrorCode} from '../../src/adapters/printer/Printer';
import {getEnvironment} from './environment';
import type {Phone} from './Phone';
import type {Translate} from './translate';

export function getQrCodeContent({
  trackingToken,
}: Pick<Order, 'trackingToken'>) {
  return `${getEnvironment().apiUrl}/t/${trackingToken}`;
}

export function openScanner(page: Page, t: Translate) {
  return page
    .getByRole('button', {name: t('navigation.scan')})
    .last()
    .click();
}

/** Holds `content` in front of the open scanner's camera. */
export async function showQrCode(page: Page, content: string) {
  const camera = page.getByLabel('QR code content');
  await camera.fill(content);
  await camera.press('Enter');
}

export async function scanOrder(page: Page, t: Translate, order: Order) {
  await openScanner(page, t);
  await showQrCode(page, getQrCodeContent(order));
}

export async function openReceipt(page: Page, t: Translate, order: Order) {
  await scanOrder(page, t, order);
  await page
    .getByRole('button', {name: t('orders.detail.shareReceipt')})
    .click();
}

/** Leaves the Printer screen open, with the 58 mm printer chosen. */
export async function choosePrinter(phone: Phone, t: Translate) {
  await phone.openFromMore(t('more.printer'));
  await phone.page.getByRole('radio', {name: 'RPP02N'}).click();
}

export function failNextPrint(page: Page, errorCode: PrinterErrorCode) {
  return page.evaluate(code => {
    window.kilau.adapters.printer.nextErrorCode = code;
  }, errorCode);
}

export function getPrintedPaper(page: Page) {
  return page.getByRole('region', {name: 'Printed paper'});
}
