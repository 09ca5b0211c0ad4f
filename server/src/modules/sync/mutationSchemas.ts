// These schemas check shapes only: limits and arithmetic are checked by applyMutation.
import {
  CASH_ENTRY_KINDS,
  DISCOUNT_TYPES,
  EXPENSE_CATEGORIES,
  PAYMENT_METHODS,
  PROGRESS_STATUSES,
  ROUNDING_MODES,
  TEMPLATE_STATUSES,
  UNITS,
  type Mutation,
  type MutationType,
} from '@kilau/domain';
import {z} from 'zod';
import {idSchema} from '../../schemas/common';

/**
 * PostgreSQL stores neither U+0000 nor an unpaired surrogate. The latter is
 * what remains of a truncated emoji, which must not fail an order.
 */
const textSchema = z
  .string()
  .refine(text => !text.includes('\0'), 'Text must not contain U+0000')
  .overwrite(text => text.replace(/\p{Surrogate}/gu, '\uFFFD'));

/** From 1970, because no report or export reaches an earlier date. */
const timestampSchema = z.iso
  .datetime({offset: true, abort: true})
  .refine(timestamp => Date.parse(timestamp) >= 0, 'Expected a time from 1970')
  .overwrite(timestamp => new Date(timestamp).toISOString());

const methodSchema = z.enum(PAYMENT_METHODS);

export const discountSchema = z
  .object({type: z.enum(DISCOUNT_TYPES), value: z.number()})
  .meta({id: 'Discount'});

export const roundingSchema = z
  .object({mode: z.enum(ROUNDING_MODES), multiple: z.int()})
  .meta({id: 'Rounding'});

const orderLineSchema = z.object({
  id: idSchema,
  serviceId: idSchema,
  serviceName: textSchema,
  unit: z.enum(UNITS),
  quantity: z.number(),
  unitPrice: z.int(),
  lineTotal: z.int(),
  measuredQuantity: z.number().optional(),
  dimensions: z.object({length: z.number(), width: z.number()}).optional(),
  listPrice: z.int().optional(),
});

const orderInputSchema = z.object({
  orderNumber: textSchema,
  branchId: idSchema,
  customerId: idSchema,
  lines: z.array(orderLineSchema),
  discount: discountSchema,
  rounding: roundingSchema,
  subtotal: z.int(),
  discountAmount: z.int(),
  roundingAdjustment: z.int(),
  total: z.int(),
  dueDate: z.iso.date(),
  note: textSchema,
  trackingToken: z.string().toLowerCase(),
  dueAt: timestampSchema.nullish(),
  pieceCount: z.int().nullish(),
  fragrance: textSchema.nullish(),
});

const orderDetailsSchema = z.object({
  note: textSchema,
  dueDate: z.iso.date(),
  dueAt: timestampSchema.nullable(),
  pieceCount: z.int().nullable(),
  fragrance: textSchema.nullable(),
  rackLocation: textSchema.nullable(),
});

const customerFieldsSchema = z.object({
  name: textSchema,
  phone: textSchema.nullable(),
  address: textSchema,
  note: textSchema,
});

const paymentInputSchema = z.object({
  id: idSchema,
  amount: z.int(),
  method: methodSchema,
});

const orderAmountSchema = z.object({
  orderId: idSchema,
  amount: z.int(),
  method: methodSchema,
});

const drawerInputSchema = z.object({
  branchId: idSchema,
  amount: z.int(),
  note: textSchema,
});

export const drawerClosingSchema = z
  .object({
    openingId: idSchema,
    openingFloat: z.int(),
    expectedAmount: z.int(),
    entries: z.array(
      z.object({
        id: idSchema,
        kind: z.enum(CASH_ENTRY_KINDS),
        amount: z.int(),
      }),
    ),
  })
  .meta({id: 'DrawerClosing'});

function createMutationSchema<
  Type extends MutationType,
  Payload extends z.ZodType,
>(type: Type, payload: Payload) {
  return z.object({
    id: idSchema,
    type: z.literal(type),
    memberId: idSchema,
    occurredAt: timestampSchema,
    payload,
  });
}

export const mutationSchema = z
  .discriminatedUnion('type', [
    createMutationSchema('customer.create', customerFieldsSchema),
    createMutationSchema(
      'customer.update',
      z.object({
        customerId: idSchema,
        changes: customerFieldsSchema.extend({archived: z.boolean()}).partial(),
      }),
    ),
    createMutationSchema(
      'order.create',
      orderInputSchema.extend({payment: paymentInputSchema.nullable()}),
    ),
    createMutationSchema(
      'order.update',
      z.object({
        orderId: idSchema,
        changes: orderDetailsSchema.partial(),
      }),
    ),
    createMutationSchema(
      'order.void',
      z.object({orderId: idSchema, reason: textSchema}),
    ),
    createMutationSchema(
      'order.correct',
      z.object({
        orderId: idSchema,
        reason: textSchema,
        replacement: orderInputSchema,
      }),
    ),
    createMutationSchema(
      'status.change',
      z.object({
        orderId: idSchema,
        toStatus: z.enum(PROGRESS_STATUSES),
        rackLocation: textSchema.nullish(),
        collectorName: textSchema.nullish(),
      }),
    ),
    createMutationSchema(
      'message.open',
      z.object({orderId: idSchema, status: z.enum(TEMPLATE_STATUSES)}),
    ),
    createMutationSchema('payment.create', orderAmountSchema),
    createMutationSchema(
      'payment.split',
      z.object({
        method: methodSchema,
        allocations: z.array(
          z.object({
            id: idSchema,
            orderId: idSchema,
            amount: z.int(),
          }),
        ),
      }),
    ),
    createMutationSchema(
      'payment.reverse',
      z.object({
        orderId: idSchema,
        paymentId: idSchema,
        reason: textSchema,
        replacement: paymentInputSchema.nullable(),
      }),
    ),
    createMutationSchema('refund.create', orderAmountSchema),
    createMutationSchema(
      'expense.create',
      z.object({
        branchId: idSchema,
        category: z.enum(EXPENSE_CATEGORIES),
        amount: z.int(),
        method: methodSchema,
        note: textSchema,
      }),
    ),
    createMutationSchema(
      'expense.void',
      z.object({expenseId: idSchema, reason: textSchema}),
    ),
    createMutationSchema('drawer.open', drawerInputSchema),
    createMutationSchema('drawer.cashIn', drawerInputSchema),
    createMutationSchema('drawer.cashOut', drawerInputSchema),
    createMutationSchema(
      'drawer.close',
      drawerInputSchema.extend({closing: drawerClosingSchema}),
    ),
  ])
  .meta({id: 'Mutation'}) satisfies z.ZodType<Mutation>;
