import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {serviceSchema} from '../../schemas/business';
import {idParamsSchema} from '../../schemas/common';
import {changeService, createServices, deleteService} from './catalog';
import {listServices} from './repository';
import {newServiceSchema, serviceChangesSchema} from './schemas';

const MAX_BATCH_SIZE = 100;

const serviceListSchema = z.object({services: z.array(serviceSchema)});

export const serviceRoutes: FastifyPluginAsyncZod = async app => {
  const {database} = app;

  app.get(
    '/services',
    {
      schema: {
        summary: 'List the services',
        response: {200: serviceListSchema},
      },
    },
    async request => ({
      services: await database.runAsMember(request.user, 'read', listServices),
    }),
  );

  app.post(
    '/services',
    {
      schema: {
        summary: 'Add a service',
        body: newServiceSchema,
        response: {201: serviceSchema},
      },
    },
    async (request, reply) => {
      const [service] = await database.runAsOwner(
        request.user,
        'write',
        transaction => createServices(transaction, [request.body]),
      );
      reply.status(201);
      return service;
    },
  );

  app.post(
    '/services/batch',
    {
      schema: {
        summary: 'Add several services, all or none',
        body: z.object({
          services: z.array(newServiceSchema).min(1).max(MAX_BATCH_SIZE),
        }),
        response: {201: serviceListSchema},
      },
    },
    (request, reply) => {
      reply.status(201);
      return database.runAsOwner(request.user, 'write', async transaction => ({
        services: await createServices(transaction, request.body.services),
      }));
    },
  );

  app.patch(
    '/services/:id',
    {
      schema: {
        summary: 'Change a service',
        params: idParamsSchema,
        body: serviceChangesSchema,
        response: {200: serviceSchema},
      },
    },
    request =>
      database.runAsOwner(request.user, 'write', transaction =>
        changeService(transaction, request.params.id, request.body),
      ),
  );

  app.delete(
    '/services/:id',
    {
      schema: {
        summary: 'Delete a service, or deactivate it if an order uses it',
        params: idParamsSchema,
        response: {200: serviceSchema},
      },
    },
    request =>
      database.runAsOwner(request.user, 'write', transaction =>
        deleteService(transaction, request.params.id),
      ),
  );
};
