import type {Customer, Order, Service} from '@kilau/domain';
import {
  buildLine,
  buildOrderPayload,
  buildPaymentInput,
  createTestId,
  type OrderPayload,
} from '@kilau/domain/testing';

import {selectOrderById} from '../../src/store/orders/selectors';
import {
  type MutationInput,
  saveMutation,
  saveOrder,
  type SaveResult,
} from '../../src/store/outbox/thunks';
import type {FakeCoreAdapters} from '../adapters/fakeCoreAdapters';
import {TestPhone} from './TestPhone';

interface OrderOptions extends Partial<OrderPayload> {
  id?: string;
  /** Cash taken when the order is created. */
  paidAmount?: number;
}

function getSavedId(result: SaveResult): string {
  if (!result.saved) {
    throw new Error(`Saving failed with ${result.errorCode}`);
  }
  return result.id;
}

/** A phone with a cashier's actions. Those that return an id throw on failure. */
export class CounterPhone extends TestPhone {
  constructor(
    adapters: FakeCoreAdapters,
    private readonly defaults: {customer: Customer; service: Service},
  ) {
    super(adapters);
  }

  /** Defaults to an unpaid order of Rp50,000. */
  trySaveOrder({
    id = createTestId(),
    paidAmount,
    ...fields
  }: OrderOptions = {}) {
    const order = buildOrderPayload({
      customerId: this.defaults.customer.id,
      lines: [buildLine({serviceId: this.defaults.service.id})],
      ...fields,
    });
    const payment = paidAmount ? buildPaymentInput(paidAmount) : null;
    return this.dispatch(saveOrder({id, order, payment}));
  }

  saveOrder(options?: OrderOptions) {
    return getSavedId(this.trySaveOrder(options));
  }

  save(input: MutationInput) {
    return getSavedId(this.dispatch(saveMutation(input)));
  }

  saveCustomer(name: string, phone: string | null = null) {
    const payload = {name, phone, address: '', note: ''};
    return this.save({type: 'customer.create', payload});
  }

  pay(orderId: string, amount: number, id?: string) {
    const payload = {orderId, amount, method: 'cash' as const};
    return this.save({id, type: 'payment.create', payload});
  }

  advance(orderId: string, toStatus: 'processing' | 'done' | 'delivered') {
    return this.save({type: 'status.change', payload: {orderId, toStatus}});
  }

  getOrder(id: string): Order | undefined {
    return this.select(selectOrderById, id);
  }
}
