import {
  calculateDue,
  createOrderLine,
  formatOrderNumber,
  type Service,
} from '@kilau/domain';
import {
  buildOrderPayload,
  createTestId,
  type OrderPayload,
} from '@kilau/domain/testing';

import type {BranchPlan} from './BranchPlan';
import {FRAGRANCES, ORDER_NOTES, SERVICE_POPULARITY} from './content';
import type {Random} from './random';

export const ROUNDING = {mode: 'up', multiple: 500} as const;

function drawMeasurement({unit}: Service, random: Random) {
  switch (unit) {
    case 'kg':
      return random.getInteger(18, 85) / 10;
    case 'item':
      return random.pickItem([1, 1, 1, 2, 3]);
    case 'm2':
      return {length: random.pickItem([2, 2.3, 3]), width: 1.6};
  }
}

export function createOrderNumber(plan: BranchPlan, createdAt: string) {
  const businessDate = plan.getDate(createdAt);
  return formatOrderNumber({
    branchCode: plan.setup.branch.branchCode,
    businessDate,
    deviceCode: plan.setup.deviceCode,
    sequenceNumber: plan.takeSequenceNumber(businessDate),
  });
}

/** Draws an unpaid order of one or two lines. */
export function createOrderInput(
  plan: BranchPlan,
  createdAt: string,
): OrderPayload {
  const {branch, customers, random} = plan.setup;
  const serviceIndexes = [random.pickItem(SERVICE_POPULARITY)];
  if (random.isDrawn(0.3)) {
    serviceIndexes.push(random.pickItem(SERVICE_POPULARITY));
  }
  const services = plan.setup.services.filter((_service, index) =>
    serviceIndexes.includes(index),
  );
  const isWeighed = services.some(({unit}) => unit === 'kg');
  return buildOrderPayload({
    orderNumber: createOrderNumber(plan, createdAt),
    branchId: branch.id,
    customerId: random.pickItem(customers).id,
    lines: services.map(service =>
      createOrderLine({
        id: createTestId(),
        service,
        branchId: branch.id,
        measurement: drawMeasurement(service, random),
      }),
    ),
    discount: {type: 'percent', value: random.isDrawn(0.07) ? 10 : 0},
    rounding: ROUNDING,
    note: random.isDrawn(0.15) ? random.pickItem(ORDER_NOTES) : '',
    pieceCount: isWeighed ? random.getInteger(8, 32) : null,
    fragrance: isWeighed ? random.pickItem(FRAGRANCES) : null,
    ...calculateDue(services, createdAt, branch.timeZone),
  });
}
