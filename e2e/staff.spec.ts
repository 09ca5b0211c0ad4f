import {getOrderCard} from './support/orders';
import {expect, test} from './support/test';

test.describe('branches', () => {
  test('a new branch gets the next code', async ({phone, shop, page}) => {
    await phone.open(shop.owner);
    await phone.openFromMore('Branches');
    await page.getByRole('button', {name: 'Add branch'}).click();
    await page.getByLabel('Branch name').fill('Tebet');

    await page.getByRole('button', {name: 'Save'}).click();

    await expect(page.getByRole('button', {name: 'Tebet'})).toContainText(
      'BR2',
    );
  });

  test('a deactivated branch is marked', async ({phone, shop, page}) => {
    await shop.addBranch({name: 'Tebet'});
    await phone.open(shop.owner);
    await phone.openFromMore('Branches');
    await page.getByRole('button', {name: 'Tebet'}).click();
    await page.getByRole('switch', {name: 'Active'}).click();

    await page.getByRole('button', {name: 'Save'}).click();

    await expect(page.getByRole('button', {name: 'Tebet'})).toContainText(
      'Inactive',
    );
  });
});

test.describe('invites', () => {
  test('a shared code admits an employee to the chosen branch', async ({
    phone,
    shop,
    newAccount,
    page,
  }) => {
    const branch = await shop.addBranch({name: 'Tebet'});
    await phone.open(shop.owner);
    await phone.openFromMore('Staff');
    await page.getByRole('button', {name: 'Invite an employee'}).click();
    await page
      .getByLabel('Branch', {exact: true})
      .selectOption({label: 'Tebet'});
    await page.getByRole('button', {name: 'Create invite code'}).click();
    await page.getByRole('button', {name: 'Share code'}).click();
    const sharedText = await page.evaluate(
      () => window.kilau.adapters.sharing.sharedTexts[0]?.text,
    );

    const response = await newAccount.request('POST', '/invites/redeem', {
      inviteCode: sharedText?.match(/^\w{8}$/m)?.[0],
    });

    expect(response).toMatchObject({member: {branchId: branch.id}});
  });

  test('a revoked code leaves the list', async ({phone, shop, page}) => {
    await shop.createInviteCode();
    await phone.open(shop.owner);
    await phone.openFromMore('Staff');
    await page.getByRole('button', {name: 'Invite an employee'}).click();

    await page.getByRole('button', {name: 'Revoke invite'}).click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Revoke invite'})
      .click();

    await expect(page.getByText('No open invites')).toBeVisible();
  });
});

test.describe('an employee', () => {
  test('is moved to another branch', async ({phone, shop, page}) => {
    await shop.addBranch({name: 'Tebet'});
    await shop.addEmployee({displayName: 'Ayu'});
    await phone.open(shop.owner);
    await phone.openFromMore('Staff');
    await page.getByRole('button', {name: 'Ayu'}).click();
    await page
      .getByLabel('Branch', {exact: true})
      .selectOption({label: 'Tebet'});

    await page.getByRole('button', {name: 'Save'}).click();

    await expect(page.getByRole('button', {name: 'Ayu'})).toContainText(
      'Employee · Tebet',
    );
  });

  test('is deactivated after a confirmation', async ({phone, shop, page}) => {
    await shop.addEmployee({displayName: 'Ayu'});
    await phone.open(shop.owner);
    await phone.openFromMore('Staff');
    await page.getByRole('button', {name: 'Ayu'}).click();

    await page.getByRole('button', {name: 'Deactivate'}).click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Deactivate'})
      .click();

    await expect(page.getByRole('button', {name: 'Ayu'})).toContainText(
      'Inactive',
    );
  });

  test('is reactivated', async ({phone, shop, page}) => {
    const employee = await shop.addEmployee({displayName: 'Ayu'});
    await shop.updateEmployee(employee, {active: false});
    await phone.open(shop.owner);
    await phone.openFromMore('Staff');
    await page.getByRole('button', {name: 'Ayu'}).click();

    await page.getByRole('button', {name: 'Reactivate'}).click();

    await expect(page.getByRole('button', {name: 'Ayu'})).toContainText(
      'Employee · Kemang',
    );
  });
});

test('acceptance 9: an employee of branch A sees neither branch B’s orders nor Reports', async ({
  phone,
  shop,
  page,
}) => {
  const branchB = await shop.addBranch({name: 'Tebet'});
  await shop.addOrder({
    customer: await shop.addCustomer({name: 'Andi of Kemang'}),
  });
  await shop.addOrder({
    customer: await shop.addCustomer({name: 'Bayu of Tebet'}),
    branch: branchB,
  });
  const {email, password} = await shop.addEmployee();
  await phone.launch();

  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in'}).click();

  await phone.getTab('orders').click();
  await expect(getOrderCard(page, 'Andi of Kemang')).toBeVisible();
  await expect(getOrderCard(page, 'Bayu of Tebet')).toHaveCount(0);
  await expect(page.getByRole('button', {name: 'Switch branch'})).toHaveCount(
    0,
  );
  await phone.getTab('more').click();
  await expect(page.getByText('This phone', {exact: true})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Reports'})).toHaveCount(0);
});
