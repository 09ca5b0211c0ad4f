import {
  buildBranch,
  buildCustomer,
  buildLine,
  buildOrder,
  buildPaymentInput,
} from '@kilau/domain/testing';
import {describe, expect, it} from 'vitest';
import {
  getMessageValues,
  type MessageSource,
} from '../../../src/services/messages/getMessageValues';

function getValues(overrides: Partial<MessageSource>) {
  return getMessageValues({
    order: buildOrder(),
    customer: buildCustomer(),
    branch: buildBranch({timeZone: 'Asia/Jakarta'}),
    language: 'en',
    serverAddress: 'https://pos.example.com',
    ...overrides,
  });
}

describe('getMessageValues', () => {
  it('shows the stored rounded total, not the sum of the lines', () => {
    const order = buildOrder({
      lines: [buildLine({quantity: 2.5, unitPrice: 7_000})],
      rounding: {mode: 'up', multiple: 1_000},
    });
    expect(getValues({order}).total).toBe('Rp18,000');
  });

  it('shows the paid amount and the balance of a partly paid order', () => {
    const order = buildOrder({payment: buildPaymentInput(20_000)});
    expect(getValues({order})).toMatchObject({
      paid: 'Rp20,000',
      balance: 'Rp30,000',
    });
  });

  it('asks for no balance on a void order', () => {
    expect(getValues({order: buildOrder({}, {status: 'void'})}).balance).toBe(
      'Rp0',
    );
  });

  it('lists one service on each line', () => {
    const order = buildOrder({
      lines: [
        buildLine({serviceName: 'Wash', quantity: 2.5, unitPrice: 7_000}),
        buildLine({
          serviceName: 'Shoes',
          unit: 'item',
          quantity: 2,
          unitPrice: 35_000,
        }),
      ],
    });
    expect(getValues({order}).lines).toBe(
      '- Wash, 2.5 kg: Rp17,500\n- Shoes, 2 items: Rp70,000',
    );
  });

  it('writes in the language of the business', () => {
    expect(getValues({language: 'id'})).toMatchObject({
      total: 'Rp50.000',
      status: 'diterima',
      due_date: 'Kam, 17 Sep',
    });
  });

  it('gives the due time of an express order in the time zone of the branch', () => {
    const order = buildOrder({
      dueDate: '2026-09-15',
      dueAt: '2026-09-15T09:00:00.000Z',
    });
    expect(getValues({order}).due_date).toBe('Tue, 15 Sep 16:00');
  });

  it('links to the tracking page', () => {
    const order = buildOrder({
      trackingToken: '0123456789abcdef0123456789abcdef',
    });
    expect(getValues({order}).tracking_link).toBe(
      'https://pos.example.com/t/0123456789abcdef0123456789abcdef',
    );
  });
});
