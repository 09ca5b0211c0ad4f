import {expect, type Page} from '@playwright/test';
import type {Translate} from './translate';

/** Drives the cashier's steps, and counts the taps other than digits. */
export class Cashier {
  tapCount = 0;

  constructor(
    private readonly page: Page,
    private readonly t: Translate,
  ) {}

  /** Taps the button whose name starts with `name`, in the open sheet if there is one. */
  async tap(name: string) {
    this.tapCount += 1;
    await this.getButton(name).click();
  }

  getButton(name: string) {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.page
      .getByRole('button', {name: new RegExp(`^${escapedName}`)})
      .last();
  }

  async start(customerName = 'Sari Wulandari') {
    await this.tap(this.t('navigation.tabs.newOrder'));
    await expect(
      this.page
        .getByRole('searchbox', {name: this.t('customers.search')})
        .last(),
    ).toBeVisible();
    await this.tap(customerName);
  }

  /** Goes from an order's detail screen to the services step of its correction. */
  async startCorrection() {
    await this.tap(this.t('common.moreActions'));
    await this.tap(this.t('orders.detail.correct'));
    await expect(this.getButton(this.t('cashier.step.review'))).toBeVisible();
  }

  /** Types on the line sheet's keypad. Write the separator as the language does. */
  async pressKeys(keys: string) {
    for (const key of keys) {
      await this.page
        .getByRole('dialog')
        .getByRole('button', {name: key, exact: true})
        .click();
    }
  }

  async reviewFromSheet() {
    this.tapCount += 1;
    await this.page
      .getByRole('dialog')
      .getByRole('button', {name: this.t('cashier.step.review')})
      .click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Goes from a tab to the review step with one weighed line. */
  async enterOrder({
    customerName = 'Sari Wulandari',
    serviceName = 'Wash per kg',
    weight = '2.5',
  } = {}) {
    await this.start(customerName);
    await this.tap(serviceName);
    await this.pressKeys(weight);
    await this.reviewFromSheet();
  }

  async payLater() {
    await this.tap(this.t('cashier.review.payLater'));
    await this.waitUntilSaved();
  }

  async openPayment() {
    await this.tap(this.t('cashier.review.pay', {amount: 'Rp'}));
  }

  async save() {
    await this.tap(this.t('cashier.saveOrder'));
    await this.waitUntilSaved();
  }

  async waitUntilSaved() {
    await expect(
      this.page.getByRole('heading', {name: /^BR\d+-\d{8}-/}).last(),
    ).toBeVisible();
  }
}
