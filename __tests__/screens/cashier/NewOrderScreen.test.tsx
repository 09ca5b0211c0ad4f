import {CommonActions} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../dev/testing/renderApp';
import {navigationRef} from '../../../src/navigation/navigationRef';

const mockRenderedIconNames = new Set();

// The service tiles and the keypad each draw an icon, so profiling icons shows which of them render.
jest.mock('@react-native-vector-icons/material-design-icons/static', () => {
  const {Profiler} = require('react');
  const {default: Icon} = jest.requireActual(
    '@react-native-vector-icons/material-design-icons/static',
  );
  return function ProfiledIcon(props) {
    return (
      <Profiler
        id={props.name}
        onRender={name => mockRenderedIconNames.add(name)}>
        <Icon {...props} />
      </Profiler>
    );
  };
});

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));

async function openServicesStep() {
  const {adapters, shop} = await createTestEnvironment();
  await shop.addService({name: 'Wash per kg', price: 7_000});
  await shop.addService({
    name: 'Shoes',
    unit: 'item',
    price: 100_000_000,
    iconName: 'shoe-sneaker',
  });
  const customer = await shop.addCustomer();
  await renderApp(adapters, shop.owner);
  await openScreen('NewOrder', {customerId: customer.id});
}

it('goes back one step, not out of the order', async () => {
  await openServicesStep();

  await act(async () => navigationRef.dispatch(CommonActions.goBack()));

  expect(screen.getByText('Step 1 of 4 · Customer')).toBeOnTheScreen();
});

it('renders neither the service grid nor the keypad on a key press', async () => {
  await openServicesStep();
  await pressButton(/^Wash per kg/);
  const key = await screen.findByRole('button', {name: '3'});
  expect([...mockRenderedIconNames]).toEqual(
    expect.arrayContaining(['shoe-sneaker', 'backspace-outline']),
  );
  mockRenderedIconNames.clear();

  fireEvent.press(key);

  expect(screen.getByText('Rp21,000')).toBeOnTheScreen();
  expect([...mockRenderedIconNames]).not.toContain('shoe-sneaker');
  expect([...mockRenderedIconNames]).not.toContain('backspace-outline');
});

it('names the limit when the total is too large', async () => {
  await openServicesStep();
  for (let itemCount = 0; itemCount < 11; itemCount++) {
    await pressButton(/^Shoes/);
  }

  await pressButton('Review');

  expect(
    await screen.findByText('An order can total at most Rp1,000,000,000.'),
  ).toBeOnTheScreen();
});
