import {getPaymentState} from '../money/totals';
import type {Customer, Service} from '../types/business';
import type {MutationContext, OrderInput} from '../types/mutation';
import type {Order} from '../types/order';
import type {MutationEnvelope, MutationHandler} from './handler';
import {getBranchDate, requireBranchAccess, requireCustomer} from './lookups';
import {assertValidOrderInput} from './orderValidation';
import {takePayment} from './payments';
import {MutationRejection} from './rejection';

/** A customer deleted while the phone was offline returns as archived. */
function getChangedCustomers(
  context: MutationContext,
  customerId: string,
): Customer[] {
  const customer = requireCustomer(context, customerId);
  if (customer.deleted) {
    return [{...customer, hasOrders: true, deleted: false, archived: true}];
  }
  return customer.hasOrders ? [] : [{...customer, hasOrders: true}];
}

/** A service deleted while the phone was offline returns as inactive. */
function getChangedServices(
  context: MutationContext,
  input: OrderInput,
): Service[] {
  const serviceIds = [...new Set(input.lines.map(line => line.serviceId))];
  return serviceIds.flatMap(serviceId => {
    const service = context.getService(serviceId);
    if (!service) {
      throw new MutationRejection(
        'service_not_found',
        `Service ${serviceId} does not exist`,
      );
    }
    return service.deleted ? [{...service, deleted: false, active: false}] : [];
  });
}

/** Builds an unpaid order, with the records that its creation changes. */
export function prepareOrder(
  {id, memberId, occurredAt}: MutationEnvelope,
  input: OrderInput,
  context: MutationContext,
) {
  requireBranchAccess(context, input.branchId);
  assertValidOrderInput(input);
  const order: Order = {
    id,
    version: 0,
    orderNumber: input.orderNumber,
    branchId: input.branchId,
    customerId: input.customerId,
    lines: input.lines,
    discount: input.discount,
    rounding: input.rounding,
    subtotal: input.subtotal,
    discountAmount: input.discountAmount,
    roundingAdjustment: input.roundingAdjustment,
    total: input.total,
    note: input.note,
    dueDate: input.dueDate,
    dueAt: input.dueAt ?? null,
    pieceCount: input.pieceCount ?? null,
    fragrance: input.fragrance ?? null,
    rackLocation: null,
    trackingToken: input.trackingToken,
    businessDate: getBranchDate(context, input.branchId, occurredAt),
    createdBy: memberId,
    createdAt: occurredAt,
    updatedAt: occurredAt,
    status: 'received',
    paidAmount: 0,
    paymentState: getPaymentState({total: input.total, paidAmount: 0}),
    payments: [],
    reversals: [],
    refunds: [],
    statusEvents: [
      {
        id,
        fromStatus: null,
        toStatus: 'received',
        changedBy: memberId,
        changedAt: occurredAt,
      },
    ],
    openedMessages: [],
    collectorName: null,
    voidReason: null,
    replacesOrderId: null,
    replacedByOrderId: null,
    carriedAmount: 0,
  };
  return {
    order,
    customers: getChangedCustomers(context, input.customerId),
    services: getChangedServices(context, input),
  };
}

export const createOrder: MutationHandler<'order.create'> = (
  mutation,
  context,
) => {
  if (context.getOrder(mutation.id)) {
    return {};
  }
  const {order, customers, services} = prepareOrder(
    mutation,
    mutation.payload,
    context,
  );
  const {payment} = mutation.payload;
  return {
    orders: [payment ? takePayment(order, payment, mutation, context) : order],
    customers,
    services,
  };
};
