import {LIMITS, MUTATION_ERROR_CODES} from '@kilau/domain';
import {z} from 'zod';
import {
  branchSchema,
  businessSchema,
  customerSchema,
  memberSchema,
  serviceSchema,
  templateSchema,
} from '../../schemas/business';
import {idFilterSchema} from '../../schemas/common';
import {drawerEventSchema, expenseSchema} from '../cash/schemas';
import {orderSchema} from '../orders/recordSchemas';
import {mutationSchema} from './mutationSchemas';

/** What a client sends, as openapi.json documents it. */
export const pushRequestSchema = z.object({
  mutations: z.array(mutationSchema).max(LIMITS.pushMutationCount),
});

/** What the route requires. An invalid mutation must not fail the others. */
export const pushEnvelopeSchema = z.object({
  mutations: z
    .array(z.looseObject({id: z.string()}))
    .max(LIMITS.pushMutationCount),
});

const recordsSchema = z.object({
  services: z.array(serviceSchema),
  customers: z.array(customerSchema),
  orders: z.array(orderSchema),
  expenses: z.array(expenseSchema),
  drawerEvents: z.array(drawerEventSchema),
});

const pushResultSchema = z
  .object({
    id: z.string(),
    syncState: z.enum(['synced', 'failed']),
    errorCode: z.enum(MUTATION_ERROR_CODES).optional(),
  })
  .meta({id: 'PushResult'});
export type PushResult = z.output<typeof pushResultSchema>;

export const pushResponseSchema = z
  .object({
    epoch: z.string(),
    results: z.array(pushResultSchema),
    ...recordsSchema.shape,
  })
  .meta({id: 'PushResponse'});
export type PushResponse = z.output<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: z
    .string()
    .optional()
    .describe('A cursor of another epoch or scope starts a full pull'),
  branchId: idFilterSchema.describe(
    'Adds the orders, expenses and drawer events of this branch',
  ),
  installationId: idFilterSchema.describe(
    'Records when this phone last synced the branch',
  ),
});
export type PullQuery = z.output<typeof pullQuerySchema>;

export const pullResponseSchema = z
  .object({
    epoch: z.string(),
    cursor: z.string(),
    hasMore: z.boolean(),
    serverTime: z.string(),
    business: businessSchema.nullable().describe('`null` when unchanged'),
    branches: z.array(branchSchema),
    members: z.array(memberSchema),
    templates: z.array(templateSchema),
    ...recordsSchema.shape,
  })
  .meta({id: 'PullResponse'});
export type PullResponse = z.output<typeof pullResponseSchema>;
