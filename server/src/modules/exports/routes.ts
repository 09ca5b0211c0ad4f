import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../../errors';
import {reportQuerySchema, type ReportQuery} from '../reports/schemas';
import {createExportContext, type ExportContext} from './context';
import {
  exportParamsSchema,
  exportQuerySchema,
  type ExportKind,
  type ExportQuery,
} from './schemas';
import type {Table} from './table';
import {createCustomerTable} from './tables/customers';
import {createExpenseTable} from './tables/expenses';
import {createLineTable} from './tables/lines';
import {createOrderTable} from './tables/orders';
import {createPaymentTable} from './tables/payments';
import {createReportTable} from './tables/report';
import {createServiceTable} from './tables/services';
import {writeCsv} from './writeCsv';
import {writeXlsx} from './writeXlsx';

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const exportRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/exports/:kind',
    {
      config: {rateLimit: {}},
      // Fastify would generate the whole file and discard it.
      exposeHeadRoute: false,
      schema: {
        summary: 'Download records or the report as an XLSX or CSV file',
        params: exportParamsSchema,
        querystring: exportQuerySchema,
      },
    },
    async ({user, params: {kind}, query}, reply) => {
      const context = await createExportContext(
        work => app.database.runAsOwner(user, 'snapshot', work),
        query,
      );
      const table = await createExportTable(kind, context, query);
      return reply
        .type(CONTENT_TYPES[query.format])
        .header(
          'content-disposition',
          `attachment; filename="kilau-${kind}.${query.format}"`,
        )
        .send(
          query.format === 'csv'
            ? writeCsv(table, context.language)
            : writeXlsx(table, context.text.kinds[kind]),
        );
    },
  );
};

function createExportTable(
  kind: ExportKind,
  context: ExportContext,
  query: ExportQuery,
): Table | Promise<Table> {
  switch (kind) {
    case 'customers':
      return createCustomerTable(context);
    case 'services':
      return createServiceTable(context);
    case 'orders':
      return createOrderTable(context, parseRange(query));
    case 'lines':
      return createLineTable(context, parseRange(query));
    case 'payments':
      return createPaymentTable(context, parseRange(query));
    case 'expenses':
      return createExpenseTable(context, parseRange(query));
    case 'report':
      return createReportTable(context, parseRange(query));
  }
}

function parseRange(query: ExportQuery): ReportQuery {
  const {data, error} = reportQuerySchema.safeParse(query);
  if (error) {
    throw new ApiError(400, 'invalid_request', z.prettifyError(error));
  }
  return data;
}
