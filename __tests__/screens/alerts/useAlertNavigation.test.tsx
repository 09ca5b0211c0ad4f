import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestEnvironment, renderApp} from '../../../dev/testing/renderApp';
import {navigationRef} from '../../../src/navigation/navigationRef';

async function createShownAlert(kind: 'due' | 'unsent') {
  const environment = await createTestEnvironment();
  const {notifications} = environment.adapters;
  await notifications.schedule({
    id: 'shown',
    title: '',
    body: '',
    channelName: '',
    fireAt: 0,
    data: {kind},
  });
  return {...environment, pressAlert: () => notifications.press('shown')};
}

it('opens the orders due today when their alert starts the app', async () => {
  const {adapters, shop, pressAlert} = await createShownAlert('due');
  pressAlert();

  await renderApp(adapters, shop.owner);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Orders',
    params: {filter: {attention: 'dueToday'}},
  });
});

it('opens the Sync screen from the alert for unsent records', async () => {
  const {adapters, shop, pressAlert} = await createShownAlert('unsent');
  await renderApp(adapters, shop.owner);

  await act(async () => pressAlert());

  expect(
    await screen.findByRole('button', {name: 'Sync now'}),
  ).toBeOnTheScreen();
});

it('hides a sheet that would cover the screen that an alert opens', async () => {
  const {adapters, shop, pressAlert} = await createShownAlert('unsent');
  await renderApp(adapters, shop.owner);
  fireEvent.press(screen.getByRole('button', {name: /^Switch branch/}));
  await screen.findByText('Manage branches');

  await act(async () => pressAlert());

  await waitFor(() =>
    expect(
      screen.queryByText('Manage branches', {includeHiddenElements: true}),
    ).toBeNull(),
  );
});
