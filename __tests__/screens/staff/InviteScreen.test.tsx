import {fireEvent, screen} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../dev/testing/renderApp';

it('says what to do when sharing fails', async () => {
  const {adapters, shop} = await createTestEnvironment();
  await shop.createInviteCode();
  adapters.sharing.shouldFail = true;
  await renderApp(adapters, shop.owner);
  await openScreen('Invite');

  fireEvent.press(await screen.findByRole('button', {name: 'Share code'}));

  expect(await screen.findByText(/Read the code out/)).toBeOnTheScreen();
});
