import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestEnvironment, renderApp} from '../../../dev/testing/renderApp';

const mockRenderedRowIds = new Set<string>();

// Every order row renders one library row, so profiling it counts row renders.
jest.mock('react-native-swipe-list-view', () => {
  const {Profiler, useId} = require('react');
  const {SwipeRow} = jest.requireActual('react-native-swipe-list-view');
  return {
    SwipeRow: function ProfiledSwipeRow(props: object) {
      return (
        <Profiler
          id={useId()}
          onRender={(id: string) => mockRenderedRowIds.add(id)}>
          <SwipeRow {...props} />
        </Profiler>
      );
    },
  };
});

async function openOrderList(orderCount: number) {
  const {adapters, shop} = await createTestEnvironment();
  const orders = [];
  for (let index = 0; index < orderCount; index++) {
    orders.push(await shop.addOrder());
  }
  await renderApp(adapters, shop.owner);
  mockRenderedRowIds.clear();
  fireEvent.press(screen.getByRole('tab', {name: 'Orders'}));
  await screen.findAllByText('Sari Wulandari');
  return {adapters, shop, orders};
}

it('renders only the rows near the viewport', async () => {
  await openOrderList(300);

  expect(mockRenderedRowIds.size).toBeGreaterThan(0);
  expect(mockRenderedRowIds.size).toBeLessThan(30);
});

it('renders only the row of the order that a sync changed', async () => {
  const {adapters, shop, orders} = await openOrderList(5);
  await shop.push('payment.create', {
    orderId: orders[2].id,
    amount: 20_000,
    method: 'cash',
  });
  mockRenderedRowIds.clear();

  await act(async () => adapters.pushGateway.emit({type: 'changed'}));

  expect(await screen.findByText('Rp30,000 left')).toBeOnTheScreen();
  expect(mockRenderedRowIds.size).toBe(1);
});

it('starts a selection on a long press', async () => {
  await openOrderList(1);

  fireEvent(screen.getByText('Sari Wulandari'), 'longPress');

  expect(screen.getByRole('checkbox')).toBeChecked();
});
