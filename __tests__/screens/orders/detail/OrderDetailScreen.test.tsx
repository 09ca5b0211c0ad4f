import {createTestId} from '@kilau/domain/testing';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function pressButton(name: string) {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
}

async function openOrder() {
  const {adapters, shop} = await createTestEnvironment();
  const order = await shop.addOrder();
  await renderApp(adapters, shop.owner);
  await openScreen('OrderDetail', {orderId: order.id});
  return adapters;
}

describe('as an employee', () => {
  beforeEach(async () => {
    const {adapters, shop} = await createTestEnvironment();
    const order = await shop.addOrder({paidAmount: 20_000});
    await renderApp(adapters, await shop.addEmployee());
    await openScreen('OrderDetail', {orderId: order.id});
  });

  it('offers neither voiding nor correcting', async () => {
    await pressButton('More actions');

    expect(await screen.findByText('Edit details')).toBeOnTheScreen();
    expect(screen.queryByText(/Void order|Correct order/)).toBeNull();
  });

  it('cannot reverse a payment that someone else took', () => {
    expect(screen.getByText('Rp20,000')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Reverse/})).toBeNull();
  });
});

it('keeps the typed amount when the payment cannot be stored', async () => {
  const adapters = await openOrder();
  await pressButton('Add payment');
  fireEvent.changeText(await screen.findByLabelText('Cash received'), '20000');
  adapters.recordStorage.beforeWrite = () => {
    throw new Error('No space left on device');
  };

  await pressButton('Save payment');

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash received')).toHaveDisplayValue('20000');
});

it('asks for a reason before voiding', async () => {
  await openOrder();
  await pressButton('More actions');
  await pressButton('Void order');
  await screen.findByLabelText('Reason');

  await pressButton('Void order');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

it('opens an SMS in the syntax of the operating system', async () => {
  const adapters = await openOrder();
  await pressButton('Send a message');

  await pressButton('Send by SMS');

  expect(adapters.linkOpener.openedUrls[0]).toContain(
    Platform.select({
      android: 'sms:+6281255500142?body=Hi',
      ios: 'sms:+6281255500142&body=Hi',
    }),
  );
});

it('says so when WhatsApp does not open', async () => {
  const adapters = await openOrder();
  adapters.linkOpener.shouldFail = true;
  await pressButton('Send a message');

  await pressButton('Send by WhatsApp');

  expect(await screen.findByText(/WhatsApp did not open/)).toBeOnTheScreen();
});

it('finishes in one tap for a customer without a phone number', async () => {
  const {adapters, shop} = await createTestEnvironment();
  const customer = await shop.addCustomer({phone: null});
  const order = await shop.addOrder({customer, status: 'processing'});
  await renderApp(adapters, shop.owner);
  await openScreen('OrderDetail', {orderId: order.id});

  await pressButton('Mark finished');

  expect(
    await screen.findByRole('button', {name: 'Hand over'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Tell the customer?')).toBeNull();
});

it('explains an order that the server does not have', async () => {
  const {adapters, shop} = await createTestEnvironment();
  await renderApp(adapters, shop.owner);

  await openScreen('OrderDetail', {orderId: createTestId()});

  expect(await screen.findByText('Order not found')).toBeOnTheScreen();
});
