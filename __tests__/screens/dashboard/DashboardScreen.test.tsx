import {screen} from '@testing-library/react-native';
import type {Shop} from '../../../dev/shop/Shop';
import {createTestEnvironment, renderApp} from '../../../dev/testing/renderApp';

async function addOverRefundedOrder(shop: Shop) {
  const {id: orderId} = await shop.addOrder({paidAmount: 20_000});
  await shop.push('order.void', {orderId, reason: 'Cancelled'});
  await shop.push('refund.create', {orderId, amount: 25_000, method: 'cash'});
}

it('shows an over-refund to the owner', async () => {
  const {adapters, shop} = await createTestEnvironment();
  await addOverRefundedOrder(shop);

  await renderApp(adapters, shop.owner);

  expect(screen.getByText('Rp5,000 more than was due')).toBeOnTheScreen();
});

it('hides an over-refund from an employee', async () => {
  const {adapters, shop} = await createTestEnvironment();
  await addOverRefundedOrder(shop);

  await renderApp(adapters, await shop.addEmployee());

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

it('shows since when the cash drawer is open', async () => {
  const {adapters, shop} = await createTestEnvironment();
  await shop.addOrder();
  await shop.push('drawer.open', {
    branchId: shop.branch.id,
    amount: 100_000,
    note: '',
  });

  await renderApp(adapters, shop.owner);

  expect(screen.getByText(/^Open since \d\d:\d\d$/)).toBeOnTheScreen();
});
