import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function openFilledForm() {
  const environment = await createTestEnvironment();
  await renderApp(environment.adapters, environment.shop.owner);
  await openScreen('ServiceList');
  await openScreen('ServiceForm');
  fireEvent.changeText(screen.getByLabelText('Service name'), 'Ironing');
  fireEvent.changeText(screen.getByLabelText('Price'), '5000');
  return environment;
}

it('lists a service after it is saved', async () => {
  await openFilledForm();

  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Save'})),
  );

  expect(await screen.findByText(/^Rp5,000\/kg/)).toBeOnTheScreen();
});

it('keeps the typed name when the server cannot be reached', async () => {
  const {server} = await openFilledForm();
  server.dropRequests('/services');

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Service name')).toHaveDisplayValue('Ironing');
});
