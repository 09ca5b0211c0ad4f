import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

export const deviceRoutes: FastifyPluginAsyncZod = async () => {};
