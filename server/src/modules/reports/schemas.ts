import {
  countDaysBetween,
  EXPENSE_CATEGORIES,
  LIMITS,
  PAYMENT_METHODS,
  UNITS,
  type Report,
} from '@kilau/domain';
import {z} from 'zod';
import {idFilterSchema} from '../../schemas/common';
import {
  pageCursorSchema,
  pageLimitSchema,
  queryDateSchema,
} from '../../schemas/paging';
import {paymentSchema} from '../orders/recordSchemas';

export const reportQuerySchema = z
  .object({
    from: queryDateSchema,
    to: queryDateSchema,
    branch: idFilterSchema.describe('All branches when omitted'),
  })
  .refine(({from, to}) => from <= to, {
    path: ['to'],
    error: '`to` must not be before `from`',
  })
  .refine(({from, to}) => countDaysBetween(from, to) < LIMITS.reportRangeDays, {
    path: ['to'],
    error: `The range must not exceed ${LIMITS.reportRangeDays} days`,
  });
export type ReportQuery = z.output<typeof reportQuerySchema>;

const activityTotalsSchema = z.object({
  revenueReceived: z.number(),
  orderCount: z.number(),
  orderTotal: z.number(),
});

export const reportSchema = activityTotalsSchema
  .extend({
    discountTotal: z.number(),
    roundingTotal: z.number(),
    outstandingAmount: z.number(),
    expenseTotal: z.number(),
    byService: z.array(
      z.object({
        serviceId: z.string(),
        serviceName: z.string(),
        unit: z.enum(UNITS),
        quantity: z.number(),
        amount: z.number(),
      }),
    ),
    byMethod: z.array(
      z.object({method: z.enum(PAYMENT_METHODS), amount: z.number()}),
    ),
    byEmployee: z.array(
      activityTotalsSchema.extend({
        memberId: z.string(),
        displayName: z.string(),
      }),
    ),
    byBranch: z.array(
      activityTotalsSchema.extend({
        branchId: z.string(),
        branchName: z.string(),
      }),
    ),
    byExpenseCategory: z.array(
      z.object({category: z.enum(EXPENSE_CATEGORIES), amount: z.number()}),
    ),
    dailyTotals: z.array(
      activityTotalsSchema.extend({date: z.string(), expenseTotal: z.number()}),
    ),
  })
  .meta({id: 'Report'}) satisfies z.ZodType<Report>;

export const methodPaymentQuerySchema = reportQuerySchema.extend({
  method: z.enum(PAYMENT_METHODS),
  cursor: pageCursorSchema.optional(),
  limit: pageLimitSchema,
});
export type MethodPaymentQuery = z.output<typeof methodPaymentQuerySchema>;

export const methodPaymentPageSchema = z.object({
  payments: z.array(
    paymentSchema
      .extend({
        orderId: z.string(),
        orderNumber: z.string(),
        branchId: z.string(),
        customerName: z.string(),
      })
      .meta({id: 'MethodPayment'}),
  ),
  cursor: z.string().nullable(),
});
export type MethodPaymentPage = z.output<typeof methodPaymentPageSchema>;
