import {canAccessBranch} from '@kilau/domain';
import {
  validatorCompiler,
  type FastifyPluginAsyncZod,
} from 'fastify-type-provider-zod';
import {ApiError} from '../../errors';
import {recordDeviceSync} from '../devices/repository';
import {eventRoutes} from './events/routes';
import {pullChanges} from './pull/pullChanges';
import {pushMutations} from './push/pushMutations';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushEnvelopeSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './schemas';

export const syncRoutes: FastifyPluginAsyncZod = async app => {
  await app.register(eventRoutes);

  app.post(
    '/sync/push',
    {
      validatorCompiler: route =>
        validatorCompiler({...route, schema: pushEnvelopeSchema}),
      schema: {
        summary: 'Apply mutations in sequence, each at most once',
        description:
          'Returns a result for each mutation, and the current state of the records that they concern.',
        body: pushRequestSchema,
        response: {200: pushResponseSchema},
      },
    },
    ({user, body}) => pushMutations(app.database, user, body.mutations),
  );

  app.get(
    '/sync/pull',
    {
      schema: {
        summary: 'Get one page of the records that changed after a cursor',
        querystring: pullQuerySchema,
        response: {200: pullResponseSchema},
      },
    },
    async ({user, query}) => {
      const {branchId, installationId} = query;
      const page = await app.database.runAsMember(
        user,
        'snapshot',
        transaction => {
          if (branchId && !canAccessBranch(transaction.member, branchId)) {
            throw new ApiError(
              403,
              'forbidden',
              `The member may not read branch ${branchId}.`,
            );
          }
          return pullChanges(transaction, query);
        },
      );
      // Outside the snapshot, where concurrent pulls would conflict.
      if (branchId && installationId && !page.hasMore) {
        await app.database.runAsMember(user, 'read', transaction =>
          recordDeviceSync(transaction, {installationId, branchId}),
        );
      }
      return page;
    },
  );
};
