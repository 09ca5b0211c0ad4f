import {CommonActions} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {navigationRef} from '../../src/navigation/navigationRef';
import type {StackParamList} from '../../src/navigation/types';
import {createFakeAdapters, type FakeAdapters} from '../adapters/fakeAdapters';
import {createMemoryServer} from '../memoryServer/createMemoryServer';
import type {Account} from '../shop/accounts';
import {Shop} from '../shop/Shop';

/** A new business on an in-memory server, and the fake adapters of one phone. */
export async function createTestEnvironment() {
  const getTime = (): number => adapters.clock.getTime();
  const server = createMemoryServer(getTime);
  const adapters = createFakeAdapters(server.handleRequest);
  const shop = await Shop.create(server.handleRequest, {getTime});
  return {server, adapters, shop};
}

/** Renders the whole app, signed in as `account` if given, and waits for its first screen. */
export async function renderApp(adapters: FakeAdapters, account?: Account) {
  const session = await account?.createSession();
  if (session) {
    const userId = session.user.id;
    await adapters.settingsStorage.setItem('activeUserId', userId);
    await adapters.tokenStorage.setItem(
      `session/${userId}`,
      JSON.stringify(session),
    );
  }
  render(<App adapters={adapters} />);
  await (session?.member
    ? screen.findByRole('tab', {name: 'Home'})
    : screen.findByText('Kilau'));
}

export async function openScreen<Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
) {
  await act(async () =>
    navigationRef.dispatch(CommonActions.navigate(name, params)),
  );
}
