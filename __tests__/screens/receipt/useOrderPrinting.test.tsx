import {
  act,
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../dev/testing/renderApp';
import {savePrinterSettings} from '../../../src/services/printing/printerSettings';

async function renderWithAutomaticPrinting() {
  const {adapters, shop} = await createTestEnvironment();
  const order = await shop.addOrder();
  savePrinterSettings(adapters.recordStorage, {
    device: adapters.printer.devices[0],
    paperWidth: '58',
    printsReceiptAfterSaving: true,
    printsTagAfterSaving: true,
  });
  await renderApp(adapters, shop.owner);
  return {adapters, printer: adapters.printer, orderId: order.id};
}

it('prints the receipt and then a bag tag after an order is saved', async () => {
  const {printer, orderId} = await renderWithAutomaticPrinting();

  await openScreen('OrderDetail', {orderId, isNew: true});

  await screen.findByText('Sent to the printer');
  expect(printer.printouts.map(({text}) => text.includes('Rp50,000'))).toEqual([
    true,
    false,
  ]);
});

it('prints nothing when an earlier order is opened', async () => {
  const {printer, orderId} = await renderWithAutomaticPrinting();

  await openScreen('OrderDetail', {orderId});

  expect(printer.printouts).toEqual([]);
});

it('prints both documents on retrying a failed automatic print', async () => {
  const {printer, orderId} = await renderWithAutomaticPrinting();
  printer.nextErrorCode = 'unreachable';
  await openScreen('OrderDetail', {orderId, isNew: true});

  fireEvent.press(await screen.findByRole('button', {name: 'Try again'}));

  await waitForElementToBeRemoved(() => screen.queryByText('Try again'));
  expect(printer.printouts).toHaveLength(2);
});

it('prints through the share sheet where Bluetooth printers are unsupported', async () => {
  const {adapters, printer, orderId} = await renderWithAutomaticPrinting();
  printer.isSupported = false;
  await openScreen('Receipt', {orderId});

  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Print'})),
  );

  expect(adapters.sharing.sharedFiles).toMatchObject([{mimeType: 'image/png'}]);
});
