import {LIMITS, ORDER_STATUSES, PAYMENT_STATES} from '@kilau/domain';
import {z} from 'zod';
import {customerSchema} from '../../schemas/business';
import {createTextSchema, idFilterSchema} from '../../schemas/common';
import {
  pageCursorSchema,
  pageLimitSchema,
  queryDateSchema,
} from '../../schemas/paging';
import {orderSchema} from './recordSchemas';

export const orderQuerySchema = z.object({
  branchId: idFilterSchema,
  customerId: idFilterSchema,
  status: z.enum(ORDER_STATUSES).optional(),
  paymentState: z
    .enum([...PAYMENT_STATES, 'outstanding'])
    .optional()
    .describe('`outstanding` is an order with a balance that is not void'),
  from: queryDateSchema.optional(),
  to: queryDateSchema.optional(),
  search: createTextSchema(LIMITS.nameLength)
    .optional()
    .describe(
      "The start of an order number, a phone number or a word of the customer's name",
    ),
  trackingToken: z
    .string()
    .regex(/^[0-9a-f]{32}$/)
    .optional(),
  cursor: pageCursorSchema.optional(),
  limit: pageLimitSchema,
});
export type OrderQuery = z.output<typeof orderQuerySchema>;

export const orderPageSchema = z.object({
  orders: z.array(orderSchema),
  customers: z.array(customerSchema),
  cursor: z.string().nullable(),
});
