import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createTestEnvironment,
  openScreen,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openSetPin() {
  const {adapters, shop} = await createTestEnvironment();
  await renderApp(adapters, await shop.addEmployee());
  await openScreen('SetPin');
}

async function enterPin(pin: string) {
  for (const digit of pin) {
    await act(async () =>
      fireEvent.press(screen.getByRole('button', {name: digit})),
    );
  }
}

it('refuses a PIN that is easy to guess', async () => {
  await openSetPin();

  await enterPin('1234');

  expect(screen.getByText(/too easy to guess/)).toBeOnTheScreen();
});

it('starts again when the two PINs differ', async () => {
  await openSetPin();

  await enterPin('2580');
  await enterPin('2581');

  expect(screen.getByText('Choose a 4-digit PIN')).toBeOnTheScreen();
});

it('asks for the current PIN before changing it', async () => {
  await openSetPin();
  await enterPin('2580');
  await enterPin('2580');
  await screen.findByText('PIN saved');

  await openScreen('SetPin');
  await enterPin('9713');

  expect(await screen.findByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});
