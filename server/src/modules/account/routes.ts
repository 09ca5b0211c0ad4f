import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import type {Identity} from '../../database/database';
import {ApiError} from '../../errors';
import {currentMemberSchema} from '../../schemas/business';
import {noContentSchema} from '../../schemas/common';
import {newPasswordSchema, passwordSchema} from '../../schemas/fields';
import {withAttemptLimit} from '../auth/attemptLimit';
import {hashPassword, verifyPassword} from '../auth/passwords';
import {getUser, replacePassword} from '../auth/users';
import {deleteAccount} from './deleteAccount';
import {listMemberships} from './memberships';

const accountSchema = z.object({
  user: z
    .object({id: z.string(), email: z.string(), displayName: z.string()})
    .meta({id: 'User'}),
  member: currentMemberSchema.nullable(),
  isDeactivated: z.boolean().describe('`member` is null after a deactivation'),
});

export const accountRoutes: FastifyPluginAsyncZod = async app => {
  const {database} = app;

  async function confirmPassword(identity: Identity, password: string) {
    const user = await database.runAsUser(identity, transaction =>
      getUser(transaction, identity.userId),
    );
    const attempt = {action: 'password', account: user.email} as const;
    await withAttemptLimit(database, attempt, async () => {
      if (!(await verifyPassword(user.passwordHash, password))) {
        throw new ApiError(403, 'wrong_password', 'The password is incorrect.');
      }
    });
  }

  app.get(
    '/me',
    {
      schema: {
        summary: 'Get the signed-in user and their membership',
        response: {200: accountSchema},
      },
    },
    request =>
      database.runAsUser(request.user, async transaction => {
        const {id, email, displayName} = await getUser(
          transaction,
          request.user.userId,
        );
        const memberships = await listMemberships(transaction, id);
        const member = memberships.find(({active}) => active) ?? null;
        return {
          user: {id, email, displayName},
          member,
          isDeactivated: member === null && memberships.length > 0,
        };
      }),
  );

  app.post(
    '/me/password',
    {
      config: {rateLimit: {}},
      schema: {
        summary: 'Change the password and end all other sessions',
        body: z.object({
          currentPassword: passwordSchema,
          newPassword: newPasswordSchema,
        }),
        response: {204: noContentSchema},
      },
    },
    async (request, reply) => {
      const {userId, sessionId} = request.user;
      await confirmPassword(request.user, request.body.currentPassword);
      const passwordHash = await hashPassword(request.body.newPassword);
      await database.runAsUser(request.user, transaction =>
        replacePassword(transaction, userId, passwordHash, sessionId),
      );
      reply.status(204);
    },
  );

  app.delete(
    '/me',
    {
      config: {rateLimit: {}},
      schema: {
        summary: "Delete the account, and an owner's business with it",
        body: z.object({password: passwordSchema}),
        response: {204: noContentSchema},
      },
    },
    async (request, reply) => {
      await confirmPassword(request.user, request.body.password);
      await database.runAsUser(request.user, transaction =>
        deleteAccount(transaction, request.user.userId),
      );
      reply.status(204);
    },
  );
};
