import {
  calculateOrderTotals,
  createDrawerClosing,
  createOrderLine,
  getActivePayments,
  getBalance,
  getCashEntries,
  getDrawerShifts,
  getLaterStatuses,
  getRefundDue,
  type MutationPayloads,
  type MutationType,
  type Order,
  PAYMENT_METHODS,
} from '@kilau/domain';

import {
  selectBusiness,
  selectCurrentBranch,
  selectServices,
} from '../../src/store/business/selectors';
import {
  selectDrawerEvents,
  selectExpenses,
} from '../../src/store/cash/selectors';
import {selectCustomers} from '../../src/store/customers/selectors';
import {selectAllOrders} from '../../src/store/orders/selectors';
import {createId, type NewOrder} from '../../src/store/outbox/thunks';
import type {Random} from '../demoShop/random';
import type {TestPhone} from '../testPhone/TestPhone';

/** Orders are numbered when they are saved, so their payloads lack the number. */
type ActionPayloads = Omit<
  MutationPayloads,
  'order.create' | 'order.correct'
> & {
  'order.create': {order: NewOrder} & Pick<
    MutationPayloads['order.create'],
    'payment'
  >;
  'order.correct': {order: NewOrder; orderId: string; reason: string};
};

/** Changing only the latest few orders makes the phones collide often. */
const RECENT_ORDER_COUNT = 3;

/**
 * For each mutation type, makes a payload from what `phone` shows, or
 * `undefined` when it shows nothing to act on.
 */
export function createPayloadFactories(phone: TestPhone, random: Random) {
  const pickItem = <Item>(items: readonly Item[]): Item | undefined =>
    random.pickItem(items);
  const getAmount = () => random.getInteger(1, 40) * 500;
  const getMethod = () => random.pickItem(PAYMENT_METHODS);
  const getText = () => `Text ${random.getInteger(1, 9_999)}`;
  const getNewId = () => phone.dispatch(createId());
  const createPayment = (amount: number) =>
    amount > 0 ? {id: getNewId(), amount, method: getMethod()} : null;

  const branchId = phone.select(selectCurrentBranch).id;
  const orders = phone.select(selectAllOrders);
  const expenses = phone.select(selectExpenses);
  const drawerEvents = phone.select(selectDrawerEvents);
  const customer = pickItem(phone.select(selectCustomers, ''));
  const order = pickItem(orders.slice(0, RECENT_ORDER_COUNT));
  const getPaymentAmount = (target: Order) =>
    (random.isDrawn(0.5) && getBalance(target)) || getAmount();
  const createDrawerInput = () => ({branchId, amount: getAmount(), note: ''});

  function createOrder(): NewOrder | undefined {
    const service = pickItem(phone.select(selectServices));
    if (!customer || !service) {
      return undefined;
    }
    const business = phone.select(selectBusiness);
    const measurement =
      service.unit === 'kg'
        ? random.getInteger(5, 90) / 10
        : random.getInteger(1, 3);
    const pricing = {
      lines: [
        createOrderLine({id: getNewId(), service, branchId, measurement}),
      ],
      discount: {
        type: 'percent' as const,
        value: random.pickItem([0, 0, 12.5, 100]),
      },
      rounding: {
        mode: business.roundingMode,
        multiple: business.roundingMultiple,
      },
    };
    return {
      ...pricing,
      ...calculateOrderTotals(pricing),
      customerId: customer.id,
      dueDate: '2099-09-18',
      note: '',
    };
  }

  const factories: {
    [Type in MutationType]: () => ActionPayloads[Type] | undefined;
  } = {
    'customer.create': () => ({
      name: getText(),
      phone: null,
      address: '',
      note: '',
    }),
    'customer.update': () =>
      customer && {customerId: customer.id, changes: {name: getText()}},
    'order.create': () => {
      const newOrder = createOrder();
      const amount = random.pickItem([0, 1_000, newOrder?.total ?? 0]);
      return newOrder && {order: newOrder, payment: createPayment(amount)};
    },
    'order.update': () =>
      order && {orderId: order.id, changes: {note: getText()}},
    'order.void': () => order && {orderId: order.id, reason: getText()},
    'order.correct': () => {
      const newOrder = createOrder();
      return (
        order &&
        newOrder && {order: newOrder, orderId: order.id, reason: getText()}
      );
    },
    'status.change': () => {
      const toStatus = order && pickItem(getLaterStatuses(order.status));
      return order && toStatus && {orderId: order.id, toStatus};
    },
    'message.open': () => order && {orderId: order.id, status: 'done'},
    'payment.create': () =>
      order && {
        orderId: order.id,
        amount: getPaymentAmount(order),
        method: getMethod(),
      },
    'payment.split': () =>
      order && {
        method: getMethod(),
        allocations: orders.slice(0, RECENT_ORDER_COUNT).map(target => ({
          id: getNewId(),
          orderId: target.id,
          amount: getPaymentAmount(target),
        })),
      },
    'payment.reverse': () => {
      const payment = order && pickItem(getActivePayments(order));
      return (
        order &&
        payment && {
          orderId: order.id,
          paymentId: payment.id,
          reason: getText(),
          replacement: createPayment(random.pickItem([0, getAmount()])),
        }
      );
    },
    'refund.create': () => {
      const target = orders.find(candidate => getRefundDue(candidate) > 0);
      return (
        target && {
          orderId: target.id,
          amount: getRefundDue(target),
          method: getMethod(),
        }
      );
    },
    'expense.create': () => ({
      ...createDrawerInput(),
      category: 'supplies',
      method: getMethod(),
    }),
    'expense.void': () =>
      expenses[0] && {expenseId: expenses[0].id, reason: getText()},
    'drawer.open': createDrawerInput,
    'drawer.cashIn': createDrawerInput,
    'drawer.cashOut': createDrawerInput,
    'drawer.close': () => {
      const entries = getCashEntries({orders, expenses, drawerEvents});
      const [shift] = getDrawerShifts(drawerEvents, entries);
      return shift?.close === null
        ? {...createDrawerInput(), closing: createDrawerClosing(shift)}
        : undefined;
    },
  };
  return factories;
}
