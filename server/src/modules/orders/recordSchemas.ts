import {
  ORDER_STATUSES,
  PAYMENT_METHODS,
  PAYMENT_STATES,
  TEMPLATE_STATUSES,
  UNITS,
  type Order,
} from '@kilau/domain';
import {z} from 'zod';
import {discountSchema, roundingSchema} from '../sync/mutationSchemas';

const orderLineSchema = z.object({
  id: z.string(),
  serviceId: z.string(),
  serviceName: z.string(),
  unit: z.enum(UNITS),
  quantity: z.number(),
  unitPrice: z.number(),
  lineTotal: z.number(),
  measuredQuantity: z.number().optional(),
  dimensions: z.object({length: z.number(), width: z.number()}).optional(),
  listPrice: z.number().optional(),
});

export const paymentSchema = z.object({
  id: z.string(),
  amount: z.number(),
  excessAmount: z.number(),
  method: z.enum(PAYMENT_METHODS),
  receivedBy: z.string(),
  paidAt: z.string(),
  businessDate: z.string(),
  carriedFromPaymentId: z.string().nullable(),
});

const paymentReversalSchema = z.object({
  id: z.string(),
  paymentId: z.string(),
  reason: z.string(),
  reversedBy: z.string(),
  reversedAt: z.string(),
});

const refundSchema = z.object({
  id: z.string(),
  amount: z.number(),
  method: z.enum(PAYMENT_METHODS),
  refundedBy: z.string(),
  refundedAt: z.string(),
  businessDate: z.string(),
});

const statusEventSchema = z.object({
  id: z.string(),
  fromStatus: z.enum(ORDER_STATUSES).nullable(),
  toStatus: z.enum(ORDER_STATUSES),
  changedBy: z.string(),
  changedAt: z.string(),
});

export const orderSchema = z
  .object({
    id: z.string(),
    version: z.number(),
    orderNumber: z.string(),
    branchId: z.string(),
    customerId: z.string(),
    lines: z.array(orderLineSchema),
    discount: discountSchema,
    rounding: roundingSchema,
    subtotal: z.number(),
    discountAmount: z.number(),
    roundingAdjustment: z.number(),
    total: z.number(),
    note: z.string(),
    dueDate: z.string(),
    dueAt: z.string().nullable(),
    pieceCount: z.number().nullable(),
    fragrance: z.string().nullable(),
    rackLocation: z.string().nullable(),
    trackingToken: z.string(),
    businessDate: z.string(),
    createdBy: z.string(),
    createdAt: z.string(),
    updatedAt: z.string(),
    status: z.enum(ORDER_STATUSES),
    paidAmount: z.number(),
    paymentState: z.enum(PAYMENT_STATES),
    payments: z.array(paymentSchema),
    reversals: z.array(paymentReversalSchema),
    refunds: z.array(refundSchema),
    statusEvents: z.array(statusEventSchema),
    openedMessages: z.array(
      z.object({status: z.enum(TEMPLATE_STATUSES), openedAt: z.string()}),
    ),
    collectorName: z.string().nullable(),
    voidReason: z.string().nullable(),
    replacesOrderId: z.string().nullable(),
    replacedByOrderId: z.string().nullable(),
    carriedAmount: z.number(),
  })
  .meta({id: 'Order'}) satisfies z.ZodType<Order>;
