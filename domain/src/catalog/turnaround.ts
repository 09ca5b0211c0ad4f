import {
  addDays,
  getBusinessDate,
  HOUR_MILLISECONDS,
  type Timestamp,
} from '../dates';
import type {Service} from '../types/business';
import type {TimeZone} from '../types/enums';
import type {OrderDetails} from '../types/order';

/**
 * An order is due when its slowest service is. It has a due time only when that
 * service is an express one.
 */
export function calculateDue(
  services: readonly Pick<Service, 'estimatedDays' | 'turnaroundHours'>[],
  receivedAt: Timestamp,
  timeZone: TimeZone,
): Pick<OrderDetails, 'dueDate' | 'dueAt'> {
  const regularServices = services.filter(
    service => service.turnaroundHours === null,
  );
  const dayCount = Math.max(
    0,
    ...regularServices.map(service => service.estimatedDays),
  );
  const hourCount = Math.max(
    0,
    ...services.map(service => service.turnaroundHours ?? 0),
  );

  const regularDate = addDays(getBusinessDate(receivedAt, timeZone), dayCount);
  const expressTime = new Date(
    new Date(receivedAt).getTime() + hourCount * HOUR_MILLISECONDS,
  );
  const expressDate = getBusinessDate(expressTime, timeZone);

  return hourCount > 0 && expressDate >= regularDate
    ? {dueDate: expressDate, dueAt: expressTime.toISOString()}
    : {dueDate: regularDate, dueAt: null};
}
