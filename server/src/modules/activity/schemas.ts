import {ACTIVITY_KINDS, type ActivityEntry} from '@kilau/domain';
import {z} from 'zod';
import {idFilterSchema} from '../../schemas/common';
import {
  pageCursorSchema,
  pageLimitSchema,
  queryDateSchema,
} from '../../schemas/paging';

export const activityQuerySchema = z.object({
  branchId: idFilterSchema,
  memberId: idFilterSchema.describe('The author'),
  kind: z.enum(ACTIVITY_KINDS).optional(),
  from: queryDateSchema.optional(),
  to: queryDateSchema.optional(),
  cursor: pageCursorSchema.optional(),
  limit: pageLimitSchema,
});
export type ActivityQuery = z.output<typeof activityQuerySchema>;

const activityEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(ACTIVITY_KINDS),
    branchId: z.string().nullable(),
    amount: z.number().nullable(),
    referenceAmount: z.number().nullable(),
    orderId: z.string().nullable(),
    orderNumber: z.string().nullable(),
    subject: z.string().nullable(),
    note: z.string(),
    memberId: z.string(),
    uploaderId: z.string(),
    occurredAt: z.string(),
    businessDate: z.string(),
  })
  .meta({id: 'ActivityEntry'}) satisfies z.ZodType<ActivityEntry>;

export const activityPageSchema = z.object({
  entries: z.array(activityEntrySchema),
  cursor: z.string().nullable(),
});
export type ActivityPage = z.output<typeof activityPageSchema>;
