import {fireEvent, screen} from '@testing-library/react-native';
import {createTestEnvironment, renderApp} from '../../../dev/testing/renderApp';

function submitCredentials({
  email,
  password,
}: {
  email: string;
  password: string;
}) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
}

it('opens the counter after signing in', async () => {
  const {adapters, shop} = await createTestEnvironment();
  await renderApp(adapters);

  submitCredentials(shop.owner);

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
});

it('keeps the typed email when the server cannot be reached', async () => {
  const {adapters, server} = await createTestEnvironment();
  server.dropRequests('/auth/signin');
  await renderApp(adapters);

  submitCredentials({email: 'ratna@example.com', password: 'any-password'});

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'ratna@example.com',
  );
});

it('asks for a server address when the build has none', async () => {
  const {adapters} = await createTestEnvironment();

  await renderApp({...adapters, defaultServerAddress: ''});

  expect(
    screen.getByRole('button', {name: 'Enter the address'}),
  ).toBeOnTheScreen();
});
