import type {Page} from '@playwright/test';
import type {Phone} from './Phone';

export const getDaysAgo = (dayCount: number) =>
  new Date(Date.now() - dayCount * 86_400_000).toISOString();

/** The list's card whose text contains `text`. */
export function getOrderCard(page: Page, text: string) {
  return page
    .getByRole('button')
    .filter({hasText: / · /})
    .filter({hasText: text});
}

export async function openOrder(phone: Phone, text = 'Sari Wulandari') {
  await phone.getTab('orders').click();
  await getOrderCard(phone.page, text).first().click();
}

/** Leaves out the screens under the current one, which stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function getOpenedUrls(page: Page) {
  return page.evaluate(() => window.kilau.adapters.linkOpener.openedUrls);
}
