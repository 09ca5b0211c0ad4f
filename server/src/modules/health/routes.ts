import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../../errors';

export const healthRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/health',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Check that the database answers',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async request => {
      try {
        await app.database.runAsGuest(async () => {});
      } catch (error) {
        request.log.warn({err: error}, 'Health check failed');
        throw new ApiError(
          503,
          'service_unavailable',
          'The database does not answer.',
        );
      }
      return {status: 'ok' as const};
    },
  );
};
