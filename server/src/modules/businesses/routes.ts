import {LANGUAGES, TIME_ZONES} from '@kilau/domain';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {
  branchSchema,
  businessSchema,
  currentMemberSchema,
} from '../../schemas/business';
import {addressSchema, nameSchema} from '../../schemas/fields';
import {createBusiness} from './createBusiness';

export const businessRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    '/businesses',
    {
      schema: {
        summary: 'Create a business with its first branch and become its owner',
        body: z.object({
          name: nameSchema,
          language: z.enum(LANGUAGES).default('en'),
          branchName: nameSchema,
          branchAddress: addressSchema.default(''),
          timeZone: z.enum(TIME_ZONES).default('Asia/Jakarta'),
        }),
        response: {
          201: z.object({
            business: businessSchema,
            branch: branchSchema,
            member: currentMemberSchema,
          }),
        },
      },
    },
    (request, reply) => {
      reply.status(201);
      return app.database.runAsUser(request.user, transaction =>
        createBusiness(transaction, request.user.userId, request.body),
      );
    },
  );
};
