import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {currentMemberSchema} from '../../schemas/business';
import {
  createTextSchema,
  idSchema,
  noContentSchema,
} from '../../schemas/common';
import {withAttemptLimit} from '../auth/attemptLimit';
import {assertActiveBranch} from '../branches/repository';
import {redeemInvite} from './redeemInvite';
import {insertInvite, listOpenInvites, revokeInvite} from './repository';

const inviteSchema = z
  .object({inviteCode: z.string(), branchId: z.string(), expiresAt: z.string()})
  .meta({id: 'Invite'});

const inviteReferenceSchema = z.object({
  inviteCode: createTextSchema(32)
    .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
    .describe('Case, spaces and hyphens are ignored'),
});

export const inviteRoutes: FastifyPluginAsyncZod = async app => {
  const {database} = app;

  app.get(
    '/invites',
    {
      schema: {
        summary: 'List the unused, unexpired invites',
        response: {200: z.object({invites: z.array(inviteSchema)})},
      },
    },
    async request => ({
      invites: await database.runAsOwner(request.user, 'read', listOpenInvites),
    }),
  );

  app.post(
    '/invites',
    {
      schema: {
        summary: 'Create a single-use invite to a branch',
        body: z.object({branchId: idSchema}),
        response: {201: inviteSchema},
      },
    },
    (request, reply) => {
      reply.status(201);
      return database.runAsOwner(request.user, 'read', async transaction => {
        await assertActiveBranch(transaction, request.body.branchId);
        return insertInvite(transaction, request.body.branchId);
      });
    },
  );

  app.delete(
    '/invites/:inviteCode',
    {
      schema: {
        summary: 'Revoke an invite',
        params: inviteReferenceSchema,
        response: {204: noContentSchema},
      },
    },
    async (request, reply) => {
      await database.runAsOwner(request.user, 'read', transaction =>
        revokeInvite(transaction, request.params.inviteCode),
      );
      reply.status(204);
    },
  );

  app.post(
    '/invites/redeem',
    {
      config: {rateLimit: {}},
      schema: {
        summary: 'Join a business as an employee; 410 for an unusable code',
        body: inviteReferenceSchema,
        response: {200: z.object({member: currentMemberSchema})},
      },
    },
    async request => {
      const {userId} = request.user;
      const member = await withAttemptLimit(
        database,
        {action: 'invite', account: userId},
        () =>
          database.runAsUser(request.user, transaction =>
            redeemInvite(transaction, userId, request.body.inviteCode),
          ),
      );
      return {member};
    },
  );
};
