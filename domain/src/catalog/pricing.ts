import {divideHalfUp, toHundredths} from '../money/arithmetic';
import {calculateLineTotal} from '../money/totals';
import type {Service} from '../types/business';
import type {Dimensions, OrderLine} from '../types/order';

export function getServicePrice(
  service: Pick<Service, 'price' | 'branchPrices'>,
  branchId: string,
): number {
  const branchPrice = service.branchPrices.find(
    entry => entry.branchId === branchId,
  );
  return branchPrice?.price ?? service.price;
}

/** Square metres, rounded half up to two decimals. */
export function calculateArea({length, width}: Dimensions): number {
  return divideHalfUp(toHundredths(length) * toHundredths(width), 100) / 100;
}

/** Prices one line, applying the service's minimum weight and branch price. */
export function createOrderLine(input: {
  id: string;
  service: Service;
  branchId: string;
  /** A weight or an item count, or the dimensions for an `m2` service. */
  measurement: number | Dimensions;
  /** Defaults to the service's price in the branch. */
  unitPrice?: number;
}): OrderLine {
  const {service, measurement} = input;
  const listPrice = getServicePrice(service, input.branchId);
  const unitPrice = input.unitPrice ?? listPrice;
  const measuredQuantity =
    typeof measurement === 'number' ? measurement : calculateArea(measurement);
  const quantity = Math.max(measuredQuantity, service.minimumQuantity ?? 0);
  return {
    id: input.id,
    serviceId: service.id,
    serviceName: service.name,
    unit: service.unit,
    quantity,
    unitPrice,
    lineTotal: calculateLineTotal({quantity, unitPrice}),
    ...(quantity !== measuredQuantity && {measuredQuantity}),
    ...(typeof measurement !== 'number' && {dimensions: measurement}),
    ...(unitPrice !== listPrice && {listPrice}),
  };
}
