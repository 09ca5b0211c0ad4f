import {fireEvent, screen} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../../dev/testing/renderApp';

it('refuses an oversized file without spending mobile data on it', async () => {
  const {adapters, shop} = await createTestEnvironment();
  const appendTo = jest.fn();
  adapters.filePicker.nextFile = {
    name: 'pelanggan.xlsx',
    byteCount: 5_000_001,
    appendTo,
  };
  await renderApp(adapters, shop.owner);
  await openScreen('Import', {kind: 'customers'});

  fireEvent.press(screen.getByRole('button', {name: 'Choose a file'}));

  expect(await screen.findByText(/The limit is 5 MB/)).toBeOnTheScreen();
  expect(appendTo).not.toHaveBeenCalled();
});
