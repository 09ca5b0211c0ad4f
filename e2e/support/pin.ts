import {expect} from '@playwright/test';
import type {Account} from '../../dev/shop/accounts';
import type {Phone} from './Phone';
import type {Translate} from './translate';

/** Drives the screens that set a PIN and add a cashier. */
export function createPinActions(phone: Phone, t: Translate) {
  const {page} = phone;
  const tap = (name: string) =>
    page.getByRole('button', {name, exact: true}).last().click();

  async function enterPin(pin: string) {
    const label = t('cashiers.digitsEntered', {entered: 0, total: 4});
    await expect(page.getByRole('img', {name: label})).toBeVisible();
    for (const digit of pin) {
      await tap(digit);
    }
  }

  async function choosePin(pin: string) {
    await enterPin(pin);
    await enterPin(pin);
    await expect(page.getByText(t('cashiers.step.confirm'))).toBeHidden();
  }

  return {
    tap,
    enterPin,
    choosePin,

    /** Starts on a tab and ends on the Switch cashier screen. */
    async setOwnPin(pin: string) {
      await phone.openFromMore(t('more.switchCashier'));
      await tap(t('cashiers.setPin'));
      await choosePin(pin);
    },

    /** Starts on the Switch cashier screen and ends on the dashboard. */
    async addCashier({email, password}: Account, pin: string) {
      await tap(t('cashiers.add'));
      await tap(t('cashiers.goToSignIn'));
      await page.getByLabel(t('auth.email'), {exact: true}).fill(email);
      await page.getByLabel(t('auth.password'), {exact: true}).fill(password);
      await tap(t('auth.signIn.submit'));
      await choosePin(pin);
    },
  };
}
