import {TEST_PASSWORD} from '../dev/testLogins';
import {Cashier} from './support/Cashier';
import {receiveSharedFile} from './support/files';
import {expect, test} from './support/test';

test('a new owner goes from sign-up to a shared receipt in 17 taps, 6 fields and a weight', async ({
  phone,
  page,
  t,
}) => {
  const owner = new Cashier(page, t);
  let fieldCount = 0;
  async function fillField(name: string, text: string) {
    fieldCount += 1;
    await page.getByRole('textbox', {name, exact: true}).fill(text);
  }
  await phone.launch();

  await owner.tap('Create an account');
  await fillField('Your name', 'Ratna Dewi');
  await fillField('Email', `${crypto.randomUUID()}@example.com`);
  await fillField('Password', TEST_PASSWORD);
  await owner.tap('Sign up');

  await owner.tap('Create business');
  await fillField('Business name', 'Fresh Wash');
  await fillField('Branch name', 'Kemang');
  await owner.tap('Create business');

  await owner.tap('Add services');
  await owner.tap('Choose from common services');
  await owner.tap('Add 8 services');
  await expect(owner.getButton('Wash & iron')).toBeVisible();
  await owner.tap('Back');

  await owner.tap('New order');
  await owner.tap('Add customer');
  await fillField('Name', 'Sari Wulandari');
  await owner.tap('Save and continue');
  await owner.tap('Wash & iron');
  await owner.pressKeys('2.5');
  await owner.reviewFromSheet();
  await owner.openPayment();
  await owner.save();

  await owner.tap('Share receipt');
  const receipt = await receiveSharedFile(
    page.getByRole('button', {name: 'Share', exact: true}),
  );

  expect(receipt.name).toMatch(/^BR1-\d{8}-0001\.png$/);
  // The last tap, on "Share", is not the cashier driver's.
  expect({tapCount: owner.tapCount + 1, fieldCount}).toEqual({
    tapCount: 17,
    fieldCount: 6,
  });
});
