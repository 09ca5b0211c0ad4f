import {
  DRAWER_EVENT_KINDS,
  EXPENSE_CATEGORIES,
  PAYMENT_METHODS,
  type DrawerEvent,
  type Expense,
} from '@kilau/domain';
import {z} from 'zod';
import {drawerClosingSchema} from '../sync/mutationSchemas';

const cashRecordSchema = z.object({
  id: z.string(),
  version: z.number(),
  branchId: z.string(),
  amount: z.number(),
  note: z.string(),
  createdBy: z.string(),
  createdAt: z.string(),
  businessDate: z.string(),
});

export const expenseSchema = cashRecordSchema
  .extend({
    category: z.enum(EXPENSE_CATEGORIES),
    method: z.enum(PAYMENT_METHODS),
    voided: z
      .object({
        id: z.string(),
        reason: z.string(),
        voidedBy: z.string(),
        voidedAt: z.string(),
      })
      .nullable(),
  })
  .meta({id: 'Expense'}) satisfies z.ZodType<Expense>;

export const drawerEventSchema = cashRecordSchema
  .extend({
    kind: z.enum(DRAWER_EVENT_KINDS),
    closing: drawerClosingSchema.nullable(),
  })
  .meta({id: 'DrawerEvent'}) satisfies z.ZodType<DrawerEvent>;
