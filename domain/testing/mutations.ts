import {
  calculateLineTotal,
  calculateOrderTotals,
  type Mutation,
  type MutationPayloads,
  type MutationType,
  type OrderLine,
  type PaymentInput,
} from '../src';
import {
  BRANCH_ID,
  createTestId,
  createTestTrackingToken,
  CUSTOMER_ID,
  DEFAULT_TIMESTAMP,
  OWNER_ID,
  SERVICE_ID,
} from './ids';

export type EnvelopeOverrides = Partial<
  Pick<Mutation, 'id' | 'memberId' | 'occurredAt'>
>;
export type OrderPayload = MutationPayloads['order.create'];

export function buildMutation<Type extends MutationType>(
  type: Type,
  payload: MutationPayloads[Type],
  overrides: EnvelopeOverrides = {},
): Mutation<Type> {
  return {
    id: createTestId(),
    type,
    memberId: OWNER_ID,
    occurredAt: DEFAULT_TIMESTAMP,
    payload,
    ...overrides,
  };
}

/** Defaults to 5 kg at Rp10,000, which is Rp50,000. */
export function buildLine(overrides: Partial<OrderLine> = {}): OrderLine {
  const line = {
    id: createTestId(),
    serviceId: SERVICE_ID,
    serviceName: 'Wash per kg',
    unit: 'kg' as const,
    quantity: 5,
    unitPrice: 10_000,
    ...overrides,
  };
  return {lineTotal: calculateLineTotal(line), ...line};
}

export function buildPaymentInput(
  amount: number,
  method: PaymentInput['method'] = 'cash',
): PaymentInput {
  return {id: createTestId(), amount, method};
}

/** Defaults to an unpaid order of Rp50,000. The totals follow the overrides. */
export function buildOrderPayload(
  overrides: Partial<OrderPayload> = {},
): OrderPayload {
  const payload = {
    orderNumber: 'BR1-20260915-0001',
    branchId: BRANCH_ID,
    customerId: CUSTOMER_ID,
    lines: [buildLine()],
    discount: {type: 'amount' as const, value: 0},
    rounding: {mode: 'off' as const, multiple: 500},
    dueDate: '2026-09-17',
    note: '',
    trackingToken: createTestTrackingToken(),
    payment: null,
    ...overrides,
  };
  return {...calculateOrderTotals(payload), ...payload};
}
