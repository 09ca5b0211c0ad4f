import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

export const businessRoutes: FastifyPluginAsyncZod = async () => {};
