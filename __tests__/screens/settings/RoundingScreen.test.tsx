import {fireEvent, screen} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../dev/testing/renderApp';

it('updates the example when another multiple is chosen', async () => {
  const {adapters, shop} = await createTestEnvironment();
  await shop.updateSettings({roundingMode: 'down'});
  await renderApp(adapters, shop.owner);
  await openScreen('Rounding');

  fireEvent.press(screen.getByRole('button', {name: 'Rp1,000'}));

  expect(await screen.findByText('Rp17,000')).toBeOnTheScreen();
});
