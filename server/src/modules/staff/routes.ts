import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {memberSchema} from '../../schemas/business';
import {idSchema} from '../../schemas/common';
import {changeMember} from './changeMember';
import {listMembers} from './repository';

export const staffRoutes: FastifyPluginAsyncZod = async app => {
  const {database} = app;

  app.get(
    '/staff',
    {
      schema: {
        summary: 'List the members',
        response: {200: z.object({members: z.array(memberSchema)})},
      },
    },
    async request => ({
      members: await database.runAsOwner(request.user, 'read', listMembers),
    }),
  );

  app.patch(
    '/staff/:memberId',
    {
      schema: {
        summary: 'Move, deactivate or reactivate an employee',
        params: z.object({memberId: idSchema}),
        body: z.object({branchId: idSchema, active: z.boolean()}).partial(),
        response: {200: memberSchema},
      },
    },
    request =>
      database.runAsOwner(request.user, 'write', transaction =>
        changeMember(transaction, request.params.memberId, request.body),
      ),
  );
};
