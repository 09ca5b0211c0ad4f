import {fireEvent, screen} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../dev/testing/renderApp';

it('says why “Sync now” failed', async () => {
  const {adapters, server, shop} = await createTestEnvironment();
  await renderApp(adapters, await shop.addEmployee());
  await openScreen('Sync');
  server.dropRequests('/sync');

  fireEvent.press(screen.getByRole('button', {name: 'Sync now'}));

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});

it('reports a damaged unsent record until it is dismissed', async () => {
  const {adapters, shop} = await createTestEnvironment();
  adapters.recordStorage.setItem('outbox/damaged', '{"seq');
  await renderApp(adapters, await shop.addEmployee());
  await openScreen('Sync');
  expect(screen.getByText(/1 unsent record was damaged/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', {name: 'Got it'}));

  expect(screen.queryByText(/was damaged/)).not.toBeOnTheScreen();
});

it('tells the owner of a branch that no phone has synced', async () => {
  const {adapters, shop} = await createTestEnvironment();
  await shop.addBranch();
  await renderApp(adapters, shop.owner);

  await openScreen('Sync');

  expect(
    await screen.findByText('No phone has synced this branch yet.'),
  ).toBeOnTheScreen();
});
