import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestEnvironment, renderApp} from '../../../dev/testing/renderApp';
import {navigationRef} from '../../../src/navigation/navigationRef';

const openMoreTab = () =>
  fireEvent.press(screen.getByRole('tab', {name: 'More'}));

it('shows an employee neither Reports nor Settings', async () => {
  const {adapters, shop} = await createTestEnvironment();
  await renderApp(adapters, await shop.addEmployee());

  openMoreTab();

  expect(await screen.findByText('This phone')).toBeOnTheScreen();
  expect(screen.queryByText('Reports')).toBeNull();
  expect(screen.queryByText('Settings')).toBeNull();
});

it('registers no owner-only route for an employee', async () => {
  const {adapters, shop} = await createTestEnvironment();

  await renderApp(adapters, await shop.addEmployee());

  expect(navigationRef.getRootState()?.routeNames).not.toContain('Reports');
});

it('translates the app when the language changes', async () => {
  const {adapters, shop} = await createTestEnvironment();
  await renderApp(adapters, shop.owner);
  openMoreTab();

  fireEvent.press(await screen.findByText('Language'));
  fireEvent.press(await screen.findByRole('radio', {name: 'Bahasa Indonesia'}));

  expect(await screen.findByText('Pengaturan')).toBeOnTheScreen();
});

it("applies the chosen theme to the system's own controls", async () => {
  const {adapters, shop} = await createTestEnvironment();
  await renderApp(adapters, shop.owner);
  openMoreTab();

  fireEvent.press(await screen.findByText('Theme'));
  const darkOption = await screen.findByRole('radio', {name: 'Dark'});
  fireEvent.press(darkOption);
  await waitFor(() => expect(darkOption).not.toBeOnTheScreen());

  expect(adapters.appearance.theme).toBe('dark');
});
