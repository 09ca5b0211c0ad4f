import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openPrinterScreen(
  nextErrorCode: 'bluetoothOff' | 'permissionDenied',
) {
  const {adapters, shop} = await createTestEnvironment();
  await renderApp(adapters, shop.owner);
  adapters.printer.nextErrorCode = nextErrorCode;
  await openScreen('Printer');
  return adapters;
}

it('lists the printers on returning from turning Bluetooth on', async () => {
  const adapters = await openPrinterScreen('bluetoothOff');
  await screen.findByText('Bluetooth is off');

  await act(async () => adapters.appLifecycle.setForeground(true));

  expect(await screen.findByText('RPP02N')).toBeOnTheScreen();
});

it('leads to the app settings when Bluetooth is not allowed', async () => {
  const adapters = await openPrinterScreen('permissionDenied');

  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Open settings'})),
  );

  expect(adapters.linkOpener.settingsOpenCount).toBe(1);
});
