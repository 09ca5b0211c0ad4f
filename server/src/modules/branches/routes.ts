import {
  normalizePhoneNumber,
  TIME_ZONES,
  validatePhoneNumber,
} from '@kilau/domain';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {branchSchema} from '../../schemas/business';
import {idParamsSchema, withValidator} from '../../schemas/common';
import {addressSchema, nameSchema} from '../../schemas/fields';
import {insertBranch, listBranches, updateBranch} from './repository';

const phoneSchema = withValidator(
  z
    .string()
    .trim()
    .overwrite(text => normalizePhoneNumber(text) ?? text),
  text => (text === '' ? null : validatePhoneNumber(text)),
).describe('Stored as international digits; empty for none');

const branchFieldsSchema = z.object({
  name: nameSchema,
  address: addressSchema,
  phone: phoneSchema,
  timeZone: z.enum(TIME_ZONES),
});

export const branchRoutes: FastifyPluginAsyncZod = async app => {
  const {database} = app;

  app.get(
    '/branches',
    {
      schema: {
        summary: "List the branches; an employee's list has only their own",
        response: {200: z.object({branches: z.array(branchSchema)})},
      },
    },
    async request => ({
      branches: await database.runAsMember(request.user, 'read', listBranches),
    }),
  );

  app.post(
    '/branches',
    {
      schema: {
        summary: 'Add a branch',
        body: branchFieldsSchema.partial({phone: true}),
        response: {201: branchSchema},
      },
    },
    (request, reply) => {
      reply.status(201);
      return database.runAsOwner(request.user, 'write', transaction =>
        insertBranch(transaction, {
          ...request.body,
          businessId: transaction.member.businessId,
          version: transaction.version,
        }),
      );
    },
  );

  app.patch(
    '/branches/:id',
    {
      schema: {
        summary: 'Change a branch',
        params: idParamsSchema,
        body: branchFieldsSchema.extend({active: z.boolean()}).partial(),
        response: {200: branchSchema},
      },
    },
    request =>
      database.runAsOwner(request.user, 'write', transaction =>
        updateBranch(transaction, request.params.id, request.body),
      ),
  );

  app.delete(
    '/branches/:id',
    {
      schema: {
        summary: 'Deactivate a branch; its orders stay in the books',
        params: idParamsSchema,
        response: {200: branchSchema},
      },
    },
    request =>
      database.runAsOwner(request.user, 'write', transaction =>
        updateBranch(transaction, request.params.id, {active: false}),
      ),
  );
};
