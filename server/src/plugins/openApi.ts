import fastifySwagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import {errorSchema} from '../schemas/common';

/** Collects the routes' schemas for `app.swagger()`. It serves nothing. */
export const openApiPlugin = fastifyPlugin(async app => {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Kilau API', version: '1.0.0'},
      components: {
        securitySchemes: {
          accessToken: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
        },
      },
      security: [{accessToken: []}],
    },
    transform: ({schema = {}, ...input}) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...schema,
          ...(input.route.config?.isPublic && {security: []}),
          response: {default: errorSchema, ...Object(schema.response)},
        },
      }),
    transformObject: jsonSchemaTransformObject,
  });
});
