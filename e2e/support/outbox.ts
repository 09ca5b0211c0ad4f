import type {Mutation} from '@kilau/domain';
import {
  buildLine,
  buildMutation,
  buildOrderPayload,
  buildPaymentInput,
} from '@kilau/domain/testing';
import type {Shop} from '../../dev/shop/Shop';
import type {OutboxEntry} from '../../src/services/outbox/Outbox';
import type {Phone} from './Phone';

/** Restarts the app with `mutations` saved but not yet sent. */
export async function restartWithOutbox(
  phone: Phone,
  shop: Shop,
  mutations: Mutation[],
  businessId = shop.business.id,
) {
  const entries: OutboxEntry[] = mutations.map((mutation, index) => ({
    sequence: index + 1,
    businessId,
    branchId: shop.branch.id,
    mutation,
    syncState: 'pending',
    errorCode: null,
    failedUploaderKey: null,
  }));
  await phone.page.evaluate(storedEntries => {
    for (const entry of storedEntries) {
      window.kilau.adapters.recordStorage.setItem(
        `outbox/${entry.mutation.id}`,
        JSON.stringify(entry),
      );
    }
  }, entries);
  await phone.restart();
}

/**
 * An order of Rp50,000 with Rp20,000 paid, which the server refuses because its
 * subtotal is wrong, and a payment of Rp30,000 that depends on it.
 */
export async function buildRefusedOrder(
  shop: Shop,
  customerName = 'Sari Wulandari',
): Promise<Mutation[]> {
  const envelope = {
    memberId: shop.owner.memberId,
    occurredAt: new Date().toISOString(),
  };
  const payload = buildOrderPayload({
    branchId: shop.branch.id,
    customerId: (await shop.addCustomer({name: customerName})).id,
    lines: [buildLine({serviceId: (await shop.addService()).id})],
    payment: buildPaymentInput(20_000),
    subtotal: 49_000,
  });
  const order = buildMutation('order.create', payload, envelope);
  const payment = buildMutation(
    'payment.create',
    {orderId: order.id, amount: 30_000, method: 'cash'},
    envelope,
  );
  return [order, payment];
}
