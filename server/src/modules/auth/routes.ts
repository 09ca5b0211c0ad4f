import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../../errors';
import {noContentSchema} from '../../schemas/common';
import {
  emailSchema,
  nameSchema,
  newPasswordSchema,
  passwordSchema,
} from '../../schemas/fields';
import {withAttemptLimit} from './attemptLimit';
import {hashPassword, verifyPassword} from './passwords';
import {createSession, deleteSession, rotateSession} from './sessions';
import {createTokens, tokensSchema} from './tokens';
import {findUserByEmail, insertUser, lockPassword} from './users';

const refreshTokenBodySchema = z.object({refreshToken: z.string().max(200)});

export const authRoutes: FastifyPluginAsyncZod = async app => {
  const {database} = app;

  async function signIn(email: string, password: string) {
    const user = await database.runAsGuest(transaction =>
      findUserByEmail(transaction, email),
    );
    const isCorrect = await verifyPassword(user?.passwordHash, password);
    return database.runAsGuest(async transaction => {
      // Without the lock, a session could outlive a concurrent password reset.
      if (!user || !isCorrect || !(await lockPassword(transaction, user))) {
        throw new ApiError(
          401,
          'invalid_credentials',
          'email or password is incorrect.',
        );
      }
      return createSession(transaction, user.id);
    });
  }

  app.post(
    '/auth/signup',
    {
      config: {isPublic: true, rateLimit: {}},
      schema: {
        summary: 'Create an account and sign in',
        body: z.object({
          email: emailSchema,
          password: newPasswordSchema,
          displayName: nameSchema,
        }),
        response: {201: tokensSchema},
      },
    },
    async (request, reply) => {
      const {email, password, displayName} = request.body;
      const passwordHash = await hashPassword(password);
      const session = await database.runAsGuest(async transaction => {
        const user = await insertUser(transaction, {
          email,
          passwordHash,
          displayName,
        });
        if (!user) {
          throw new ApiError(409, 'email_taken', 'email has an account.');
        }
        return createSession(transaction, user.id);
      });
      reply.status(201);
      return createTokens(app, session);
    },
  );

  app.post(
    '/auth/signin',
    {
      config: {isPublic: true, rateLimit: {}},
      schema: {
        summary: 'Sign in',
        body: z.object({email: emailSchema, password: passwordSchema}),
        response: {200: tokensSchema},
      },
    },
    async request => {
      const {email, password} = request.body;
      const session = await withAttemptLimit(
        database,
        {action: 'password', account: email},
        () => signIn(email, password),
      );
      return createTokens(app, session);
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: {isPublic: true, rateLimit: {}},
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshTokenBodySchema,
        response: {200: tokensSchema},
      },
    },
    async request => {
      const session = await database.runAsGuest(transaction =>
        rotateSession(transaction, request.body.refreshToken),
      );
      return createTokens(app, session);
    },
  );

  app.post(
    '/auth/signout',
    {
      config: {isPublic: true, rateLimit: {}},
      schema: {
        summary: 'End the session of a refresh token',
        body: refreshTokenBodySchema,
        response: {204: noContentSchema},
      },
    },
    async (request, reply) => {
      await database.runAsGuest(transaction =>
        deleteSession(transaction, request.body.refreshToken),
      );
      reply.status(204);
    },
  );
};
