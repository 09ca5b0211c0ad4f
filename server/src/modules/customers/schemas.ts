import type {Customer} from '@kilau/domain';
import {z} from 'zod';

export const customerSchema = z
  .object({
    id: z.string(),
    version: z.number(),
    name: z.string(),
    phone: z.string().nullable(),
    address: z.string(),
    note: z.string(),
    archived: z.boolean(),
    hasOrders: z.boolean(),
    deleted: z.boolean(),
    updatedAt: z.string(),
  })
  .meta({id: 'Customer'}) satisfies z.ZodType<Customer>;
