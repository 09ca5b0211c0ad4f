import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openLogAfterStorageFault() {
  const {adapters, shop} = await createTestEnvironment();
  adapters.recordStorage.setItem('outbox/damaged', '{"seq');
  await renderApp(adapters, shop.owner);
  await openScreen('Logs');
  return adapters;
}

it('shares the log as text', async () => {
  const {sharing} = await openLogAfterStorageFault();

  fireEvent.press(screen.getByRole('button', {name: 'Share log'}));

  await waitFor(() =>
    expect(sharing.sharedTexts[0]?.text).toContain(
      '2026-09-15T03:00:00.000Z error record_quarantined source=outbox',
    ),
  );
});

it('says so when the share sheet cannot open', async () => {
  const {sharing} = await openLogAfterStorageFault();
  sharing.shouldFail = true;

  fireEvent.press(screen.getByRole('button', {name: 'Share log'}));

  expect(
    await screen.findByText(/Couldn’t open the share sheet/),
  ).toBeOnTheScreen();
});
