import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {listActivityEntries} from './repository';
import {activityPageSchema, activityQuerySchema} from './schemas';

export const activityRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/activity',
    {
      schema: {
        summary: 'List the activity log, newest first',
        querystring: activityQuerySchema,
        response: {200: activityPageSchema},
      },
    },
    ({user, query}) =>
      app.database.runAsOwner(user, 'read', transaction =>
        listActivityEntries(transaction, query),
      ),
  );
};
