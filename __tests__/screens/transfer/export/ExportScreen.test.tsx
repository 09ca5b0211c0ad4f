import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function openExport() {
  const {adapters, shop} = await createTestEnvironment();
  await renderApp(adapters, shop.owner);
  await openScreen('Export', {
    kind: 'payments',
    from: '2026-08-01',
    to: '2026-08-31',
  });
  return adapters;
}

function pressExport() {
  fireEvent.press(screen.getByRole('button', {name: 'Export and share'}));
}

it('shares a file named after its data and dates', async () => {
  const {sharing} = await openExport();

  pressExport();

  await waitFor(() =>
    expect(sharing.sharedFiles).toMatchObject([
      {name: 'kilau_payments_2026-08-01_2026-08-31.xlsx'},
    ]),
  );
});

it('shares no partial file when the download is interrupted', async () => {
  const {fileDownloader, sharing} = await openExport();
  fileDownloader.nextResults.push(new Error('Download interrupted'));

  pressExport();

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(sharing.sharedFiles).toEqual([]);
});
