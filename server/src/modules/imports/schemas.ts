import {z} from 'zod';
import {customerSchema, serviceSchema} from '../../schemas/business';
import {ROW_ERROR_CODES} from './rowError';

export const importQuerySchema = z.object({
  dryRun: z
    .stringbool()
    .default(false)
    .describe('Reports the result without writing anything'),
});

const importResultSchema = z.object({
  createdCount: z.number(),
  skippedCount: z.number().describe('Valid rows that already exist'),
  errors: z.array(
    z
      .object({
        rowNumber: z.number(),
        errorCode: z.enum(ROW_ERROR_CODES),
        value: z.string().describe('The start of the text that caused it'),
      })
      .meta({id: 'ImportRowError'}),
  ),
  sheetName: z.string().nullable().describe('The XLSX sheet that was read'),
  ignoredColumns: z.array(z.string()),
});

const previewFields = {rowNumber: z.number(), isSkipped: z.boolean()};

export const customerImportSchema = importResultSchema
  .extend({
    previewRows: z.array(
      customerSchema
        .pick({
          name: true,
          phone: true,
          address: true,
          note: true,
          archived: true,
        })
        .extend(previewFields),
    ),
  })
  .meta({id: 'CustomerImport'});

export const serviceImportSchema = importResultSchema
  .extend({
    previewRows: z.array(
      serviceSchema
        .pick({
          name: true,
          unit: true,
          price: true,
          estimatedDays: true,
          turnaroundHours: true,
        })
        .extend(previewFields),
    ),
  })
  .meta({id: 'ServiceImport'});
