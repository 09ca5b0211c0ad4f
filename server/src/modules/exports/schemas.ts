import {LANGUAGES} from '@kilau/domain';
import {z} from 'zod';
import {idFilterSchema} from '../../schemas/common';
import {queryDateSchema} from '../../schemas/paging';

export const exportParamsSchema = z.object({
  kind: z
    .enum([
      'orders',
      'lines',
      'payments',
      'expenses',
      'report',
      'customers',
      'services',
    ])
    .meta({id: 'ExportKind'}),
});
export type ExportKind = z.output<typeof exportParamsSchema>['kind'];

const RANGE_DESCRIPTION =
  'Inclusive. Required except for customers and services';

export const exportQuerySchema = z.object({
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
  language: z
    .enum(LANGUAGES)
    .optional()
    .describe("The business's language when omitted"),
  from: queryDateSchema.optional().describe(RANGE_DESCRIPTION),
  to: queryDateSchema.optional().describe(RANGE_DESCRIPTION),
  branch: idFilterSchema.describe('All branches when omitted'),
});
export type ExportQuery = z.output<typeof exportQuerySchema>;
