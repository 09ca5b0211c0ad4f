import {fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {createFakeAdapters} from '../../../dev/adapters/fakeAdapters';
import '../../../src/i18n';
import {createAppStore} from '../../../src/store/createAppStore';
import {Text} from '../../../src/components/display/Text';
import {ErrorBoundary} from '../../../src/components/feedback/ErrorBoundary';

async function renderBrokenContent() {
  const content = {isBroken: true};
  function Content() {
    if (content.isBroken) {
      throw new Error('Render failed');
    }
    return <Text>Orders</Text>;
  }
  const store = createAppStore(createFakeAdapters(), {
    defaultServerAddress: '',
  });
  await store.started;
  // React reports each caught error on the console.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  render(
    <Provider store={store}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </Provider>,
  );
  consoleError.mockRestore();
  return content;
}

it('replaces content that throws with a message', async () => {
  await renderBrokenContent();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the content again after "Try again"', async () => {
  const content = await renderBrokenContent();
  content.isBroken = false;

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Orders')).toBeOnTheScreen();
});
