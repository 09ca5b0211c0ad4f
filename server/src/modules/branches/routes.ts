import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

export const branchRoutes: FastifyPluginAsyncZod = async () => {};
