import {fireEvent, screen} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openReportWithOneOrder() {
  const environment = await createTestEnvironment();
  await environment.shop.addOrder({paidAmount: 20_000});
  await renderApp(environment.adapters, environment.shop.owner);
  await openScreen('Reports');
  await screen.findByText('Revenue received');
  return environment;
}

it('keeps the last report, with its own dates, when other dates fail to load', async () => {
  const {server} = await openReportWithOneOrder();
  server.dropRequests('/reports');

  fireEvent.press(screen.getByRole('button', {name: 'Today'}));

  expect(await screen.findByText(/Showing the last report/)).toBeOnTheScreen();
  expect(screen.getByText('9 – 15 Sep · Kemang')).toBeOnTheScreen();
});

it('removes the stored report when the owner signs out', async () => {
  const {adapters} = await openReportWithOneOrder();
  expect(adapters.recordStorage.getAllKeys()).toContain('reports/last');
  await openScreen('Account');

  fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));
  await screen.findByText('Sign out of this phone?');
  const confirmButton = screen
    .getAllByRole('button', {name: 'Sign out'})
    .at(-1);
  fireEvent.press(confirmButton);
  await screen.findByText('Welcome back');

  expect(adapters.recordStorage.getAllKeys()).not.toContain('reports/last');
});
