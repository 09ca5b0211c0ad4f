import {expect, test} from '../support/test';

test('sign in', async ({phone, page, t, capture, newAccount}) => {
  await phone.launch();
  const submitButton = page.getByRole('button', {
    name: t('auth.signIn.submit'),
    exact: true,
  });
  await expect(submitButton).toBeVisible();
  await capture('auth-sign-in');

  await page.getByLabel(t('auth.email')).fill(newAccount.email);
  await page
    .getByLabel(t('auth.password'), {exact: true})
    .fill('not-the-password');
  await submitButton.click();
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await capture('auth-sign-in-error');

  await page.getByRole('button', {name: t('more.language')}).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capture('auth-language');
});

test('server address', async ({phone, page, t, capture}) => {
  await phone.launch();
  await page.getByRole('button', {name: t('auth.server.title')}).click();
  await page.getByLabel(t('auth.server.address')).fill('my server');
  await page.getByRole('button', {name: t('auth.server.submit')}).click();
  await expect(page.getByText(t('auth.server.invalid'))).toBeVisible();
  await capture('auth-server-error');

  await page.getByRole('button', {name: t('common.back')}).click();
  await expect(page.getByText(t('common.discard.title'))).toBeVisible();
  await capture('auth-discard');
});

test('sign up', async ({phone, page, t, capture}) => {
  await phone.launch();
  await page
    .getByRole('button', {name: t('auth.signIn.createAccount')})
    .click();
  await capture('auth-sign-up');

  await page.getByRole('button', {name: t('auth.signUp.submit')}).click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await capture('auth-sign-up-errors');
});

test('password reset', async ({phone, page, t, capture, newAccount}) => {
  await phone.launch();
  await page.getByLabel(t('auth.email')).fill(newAccount.email);
  await page
    .getByRole('button', {name: t('auth.signIn.forgotPassword')})
    .click();
  await capture('auth-forgot-password');

  await page.getByRole('button', {name: t('auth.forgot.submit')}).click();
  await expect(page.getByLabel(t('auth.reset.code'))).toBeVisible();
  await capture('auth-reset-password');
});

test('onboarding', async ({phone, page, t, capture, newAccount}) => {
  await phone.launch(newAccount);
  await expect(page.getByText(t('auth.onboarding.message'))).toBeVisible();
  await capture('auth-onboarding');

  await page
    .getByRole('button', {name: t('auth.createBusiness.title')})
    .click();
  await capture('auth-create-business');
});

test('expired invite', async ({phone, page, t, capture, newAccount, shop}) => {
  const inviteCode = await shop.createInviteCode();
  await shop.owner.request('DELETE', `/invites/${inviteCode}`);
  await phone.launch(newAccount);
  await page.getByRole('button', {name: t('auth.join.title')}).click();
  await page.getByLabel(t('auth.join.code')).fill(inviteCode);
  await page
    .getByRole('button', {name: t('auth.join.submit'), exact: true})
    .click();
  await expect(page.getByText(t('errors.invite_expired'))).toBeVisible();
  await capture('auth-invite-expired');
});

test('first download', async ({phone, page, t, capture, shop}) => {
  await phone.failRoute('/sync/pull');
  const release = await phone.delayRoute('/sync/pull');
  await phone.launch(shop.owner);
  await expect(page.getByText(t('auth.firstSync.title'))).toBeVisible();
  await capture('auth-first-sync');

  await release();
  await expect(page.getByText(t('auth.firstSync.failed'))).toBeVisible();
  await capture('auth-first-sync-error');
});

test('deactivated member', async ({phone, page, t, capture, shop}) => {
  const employee = await shop.addEmployee();
  await shop.updateEmployee(employee, {active: false});
  await phone.launch(employee);
  await expect(page.getByText(t('auth.deactivated.title'))).toBeVisible();
  await capture('auth-deactivated');
});

test('no server address', async ({phone, page, t, capture}) => {
  await phone.launch();
  await page.evaluate(() =>
    window.kilau.adapters.settingsStorage.setItem(
      'preferences/serverAddress',
      '""',
    ),
  );
  await phone.restart();
  await expect(page.getByText(t('auth.server.missingTitle'))).toBeVisible();
  await capture('auth-no-server');
});

test('crash', async ({phone, page, t, capture, shop, consoleProblems}) => {
  await phone.launch();
  await page.getByLabel(t('auth.email')).fill(shop.owner.email);
  await page
    .getByLabel(t('auth.password'), {exact: true})
    .fill(shop.owner.password);
  await page.evaluate(() => {
    window.kilau.adapters.notifications.onPress = () => {
      throw new Error('Injected by the test');
    };
  });
  await page
    .getByRole('button', {name: t('auth.signIn.submit'), exact: true})
    .click();
  await expect(page.getByText(t('common.crash.message'))).toBeVisible();
  await capture('crash');

  // React reports the injected error on the console.
  consoleProblems.length = 0;
});
