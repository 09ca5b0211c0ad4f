import {addDays, type PaymentMethod} from '@kilau/domain';
import {
  buildOrderPayload,
  buildPaymentInput,
  createTestId,
  type OrderPayload,
} from '@kilau/domain/testing';

import {addMinutes, type BranchPlan} from './BranchPlan';
import {createOrderInput, createOrderNumber} from './createOrderInput';

/** What happens to an order besides being washed, paid and collected. */
export type Incident =
  | 'overdue'
  | 'uncollected'
  | 'unpaidHandover'
  | 'refundedVoid'
  | 'refundDue'
  | 'reversal'
  | 'correction';

const METHODS: PaymentMethod[] = [
  'cash',
  'cash',
  'cash',
  'ewallet',
  'ewallet',
  'transfer',
];

interface PlannedOrder {
  orderId: string;
  payload: OrderPayload;
  createdAt: string;
  incident?: Incident;
}

function planProgress(plan: BranchPlan, order: PlannedOrder) {
  const {orderId, payload, createdAt, incident} = order;
  const {random} = plan.setup;
  const processingAt = addMinutes(createdAt, random.getInteger(30, 170));
  plan.addMutation(processingAt, 'status.change', {
    orderId,
    toStatus: 'processing',
  });
  if (incident === 'overdue') {
    return;
  }

  const drawTime = (date: string, startTime: string, minuteCount: number) =>
    addMinutes(
      plan.getTimestamp(date, startTime),
      random.getInteger(0, minuteCount),
    );
  const doneAt = payload.dueAt
    ? addMinutes(createdAt, 180)
    : drawTime(payload.dueDate, '08:00', 480);
  plan.addMutation(doneAt, 'status.change', {
    orderId,
    toStatus: 'done',
    rackLocation: `${random.pickItem(['A', 'B', 'C'])}${random.getInteger(1, 6)}`,
  });
  if (random.isDrawn(0.85)) {
    plan.addMutation(addMinutes(doneAt, 2), 'message.open', {
      orderId,
      status: 'done',
    });
  }
  if (incident === 'uncollected') {
    return;
  }

  const pickupDate = addDays(payload.dueDate, random.pickItem([1, 1, 1, 2]));
  const deliveredAt = drawTime(pickupDate, '07:45', 690);
  const amount = payload.total - (payload.payment?.amount ?? 0);
  if (amount > 0 && incident !== 'unpaidHandover') {
    const method = random.pickItem(METHODS);
    plan.addMutation(deliveredAt, 'payment.create', {orderId, amount, method});
  }
  plan.addMutation(deliveredAt, 'status.change', {
    orderId,
    toStatus: 'delivered',
  });
}

function planVoid(plan: BranchPlan, order: PlannedOrder) {
  const {orderId, payload, createdAt, incident} = order;
  const voidedAt = addMinutes(createdAt, 20);
  const reason = 'The customer cancelled';
  plan.addMutation(
    voidedAt,
    'order.void',
    {orderId, reason},
    plan.setup.ownerId,
  );
  if (incident === 'refundedVoid') {
    plan.addMutation(addMinutes(voidedAt, 1), 'refund.create', {
      orderId,
      amount: payload.total,
      method: 'cash',
    });
  }
}

/** Returns the replacement, which gains the discount that the cashier forgot. */
function planCorrection(plan: BranchPlan, order: PlannedOrder): PlannedOrder {
  const {branchId, customerId, lines, rounding, dueDate, dueAt} = order.payload;
  const createdAt = addMinutes(order.createdAt, 3);
  const payload = buildOrderPayload({
    orderNumber: createOrderNumber(plan, createdAt),
    lines: lines.map(line => ({...line, id: createTestId()})),
    discount: {type: 'percent', value: 15},
    branchId,
    customerId,
    rounding,
    dueDate,
    dueAt,
  });
  const orderId = plan.addMutation(
    createdAt,
    'order.correct',
    {orderId: order.orderId, reason: 'Discount missed', replacement: payload},
    plan.setup.ownerId,
  );
  return {orderId, payload, createdAt};
}

function drawPayment(plan: BranchPlan, total: number, incident?: Incident) {
  const {random} = plan.setup;
  if (incident === 'unpaidHandover' || incident === 'correction') {
    return null;
  }
  if (['refundedVoid', 'refundDue', 'reversal'].includes(incident ?? '')) {
    return buildPaymentInput(total, 'cash');
  }
  const deposit = total > 20_000 ? 20_000 : 0;
  const amount = random.pickItem([total, total, total, total, deposit, 0, 0]);
  return amount > 0
    ? buildPaymentInput(amount, random.pickItem(METHODS))
    : null;
}

/** Plans one order from the counter to its collection. */
export function planOrder(
  plan: BranchPlan,
  createdAt: string,
  incident?: Incident,
) {
  const payload = createOrderInput(plan, createdAt);
  payload.payment = drawPayment(plan, payload.total, incident);
  const orderId = plan.addMutation(createdAt, 'order.create', payload);
  const order = {orderId, payload, createdAt, incident};

  if (incident === 'refundedVoid' || incident === 'refundDue') {
    planVoid(plan, order);
    return;
  }
  if (incident === 'reversal' && payload.payment) {
    plan.addMutation(addMinutes(createdAt, 4), 'payment.reverse', {
      orderId,
      paymentId: payload.payment.id,
      reason: 'Paid by transfer, not cash',
      replacement: buildPaymentInput(payload.total, 'transfer'),
    });
  }
  planProgress(
    plan,
    incident === 'correction' ? planCorrection(plan, order) : order,
  );
}
