import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {listMethodPayments} from './listMethodPayments';
import {getReport} from './repository';
import {
  methodPaymentPageSchema,
  methodPaymentQuerySchema,
  reportQuerySchema,
  reportSchema,
} from './schemas';

export const reportRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/reports',
    {
      schema: {
        summary: 'Get the report for an inclusive range of dates',
        querystring: reportQuerySchema,
        response: {200: reportSchema},
      },
    },
    ({user, query}) =>
      app.database.runAsOwner(user, 'snapshot', transaction =>
        getReport(transaction, query),
      ),
  );

  app.get(
    '/reports/payments',
    {
      schema: {
        summary: "List the payments behind one method's revenue, newest first",
        querystring: methodPaymentQuerySchema,
        response: {200: methodPaymentPageSchema},
      },
    },
    ({user, query}) =>
      app.database.runAsOwner(user, 'snapshot', transaction =>
        listMethodPayments(transaction, query),
      ),
  );
};
