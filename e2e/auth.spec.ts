import type {Page} from '@playwright/test';
import {TEST_PASSWORD} from '../dev/testLogins';
import {getEnvironment} from './support/environment';
import {receiveSharedFile} from './support/files';
import {getDaysAgo} from './support/orders';
import {expect, test} from './support/test';

const NEW_PASSWORD = 'a-new-password';

async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByLabel('Email', {exact: true}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in'}).click();
}

async function submitInviteCode(page: Page, inviteCode: string) {
  await page.getByRole('button', {name: 'Join with a code'}).click();
  await page.getByLabel('Invite code').fill(inviteCode);
  await page.getByRole('button', {name: 'Join', exact: true}).click();
}

async function readResetCode(email: string) {
  const response = await fetch(`${getEnvironment().apiUrl}/dev/mail`);
  const mails = (await response.json()) as {to: string; text: string}[];
  return mails.find(mail => mail.to === email)?.text.match(/\d{8}/)?.[0] ?? '';
}

test('acceptance 1: a new account creates a business and sees an empty dashboard', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await page.getByRole('button', {name: 'Create an account'}).click();
  await page.getByLabel('Your name').fill('Ratna Dewi');
  await page
    .getByRole('textbox', {name: 'Email'})
    .fill(`${crypto.randomUUID()}@example.com`);
  await page.getByRole('textbox', {name: 'Password'}).fill(TEST_PASSWORD);
  await page.getByRole('button', {name: 'Sign up'}).click();

  await page.getByRole('button', {name: 'Create business'}).click();
  await page.getByLabel('Business name').fill('Fresh Wash');
  await page.getByLabel('Branch name').fill('Kemang');
  await page.getByLabel('Branch address').fill('Jl. Kemang Selatan 5');
  await page.getByRole('button', {name: 'Create business'}).click();

  await expect(page.getByText('Ready for your first order')).toBeVisible();
  await expect(page.getByText('Fresh Wash')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^Revenue today/}),
  ).toContainText('Rp0');
  await expect(page.getByRole('button', {name: /^Outstanding/})).toContainText(
    'Rp0',
  );
  await expect(page.getByRole('button', {name: /^Orders today/})).toHaveText(
    'Orders today0',
  );
});

test('a session survives a restart without a connection', async ({
  shop,
  phone,
  page,
}) => {
  await phone.launch();
  await submitSignIn(page, shop.owner.email, TEST_PASSWORD);
  await expect(phone.getTab('home')).toBeVisible();

  await phone.goOffline();
  await phone.restart();

  await expect(
    page.getByText('Offline. Orders are saved on this phone.'),
  ).toBeVisible();
});

test('signing up with a registered email shows the error beside the field', async ({
  newAccount,
  phone,
  page,
}) => {
  await phone.launch();
  await page.getByRole('button', {name: 'Create an account'}).click();
  await page.getByLabel('Your name').fill('Ratna Dewi');
  await page.getByRole('textbox', {name: 'Email'}).fill(newAccount.email);
  await page.getByRole('textbox', {name: 'Password'}).fill(TEST_PASSWORD);
  await page.getByRole('button', {name: 'Sign up'}).click();

  await expect(
    page.getByText('This email already has an account.'),
  ).toBeVisible();
});

test('an invite code typed in lower case joins its branch', async ({
  shop,
  newAccount,
  phone,
  page,
}) => {
  const branch = await shop.addBranch({name: 'Tebet'});
  const inviteCode = await shop.createInviteCode(branch.id);
  await phone.launch(newAccount);

  await submitInviteCode(page, inviteCode.toLowerCase());

  await expect(page.getByRole('heading', {name: 'Tebet'})).toBeVisible();
});

test('an expired invite shows "Invite expired"', async ({
  shop,
  newAccount,
  phone,
  page,
  queryDatabase,
}) => {
  const inviteCode = await shop.createInviteCode();
  await queryDatabase(
    "UPDATE invites SET expires_at = now() - interval '1 minute' WHERE code = $1",
    [inviteCode],
  );
  await phone.launch(newAccount);

  await submitInviteCode(page, inviteCode);

  await expect(page.getByText('Invite expired')).toBeVisible();
});

test('a mailed code sets a new password and signs in', async ({
  shop,
  phone,
  page,
}) => {
  const {email} = shop.owner;
  await phone.launch();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', {name: 'Forgot password?'}).click();
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect.poll(() => readResetCode(email)).not.toBe('');

  await page.getByLabel('Code from the email').fill(await readResetCode(email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', {name: 'Save and sign in'}).click();

  await expect(phone.getTab('home')).toBeVisible();
});

test('a server address is saved after the server answers', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await page.getByRole('button', {name: /^Server/}).click();
  await page.getByLabel('Server address').fill(`${getEnvironment().apiUrl}/`);
  await page.getByRole('button', {name: 'Connect'}).click();

  await expect(page.getByText('Connected to the server')).toBeVisible();
  await expect(page.getByText('Welcome back')).toBeVisible();
});

test('the chosen language survives a restart', async ({phone, page}) => {
  await phone.launch();
  await page.getByRole('button', {name: /^Language/}).click();
  await page.getByRole('radio', {name: 'Bahasa Indonesia'}).click();

  await phone.restart();

  await expect(page.getByText('Selamat datang')).toBeVisible();
});

test('an employee who is deactivated while working loses the counter', async ({
  shop,
  phone,
  page,
}) => {
  const employee = await shop.addEmployee();
  await phone.open(employee);
  await phone.getTab('more').click();

  await shop.updateEmployee(employee, {active: false});

  await expect(page.getByText('Your access is turned off')).toBeVisible();
});

test('a changed password signs in after signing out', async ({
  shop,
  phone,
  page,
}) => {
  await phone.open(shop.owner);
  await phone.openFromMore('Account');
  await page.getByRole('button', {name: 'Change password'}).click();
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await submitSignIn(page, shop.owner.email, NEW_PASSWORD);

  await expect(phone.getTab('home')).toBeVisible();
});

test('deleting the owner’s account deletes the business', async ({
  shop,
  phone,
  page,
  queryDatabase,
}) => {
  await shop.addOrder();
  await phone.open(shop.owner);
  await phone.openFromMore('Account');
  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByLabel('Password', {exact: true}).fill(TEST_PASSWORD);
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await page.getByRole('button', {name: 'Delete permanently'}).click();

  await expect(page.getByText('Welcome back')).toBeVisible();
  expect(
    await queryDatabase('SELECT id FROM orders WHERE business_id = $1', [
      shop.business.id,
    ]),
  ).toEqual([]);
});

test('the export before deleting an account includes earlier months', async ({
  shop,
  phone,
  page,
}) => {
  const order = await shop.addOrder({occurredAt: getDaysAgo(60)});
  await phone.open(shop.owner);
  await phone.openFromMore('Account');
  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByRole('button', {name: 'Export your data first'}).click();
  await page.getByRole('radio', {name: 'CSV'}).click();

  const file = await receiveSharedFile(
    page.getByRole('button', {name: 'Export and share'}),
  );

  expect(file.content.toString()).toContain(order.orderNumber);
});
