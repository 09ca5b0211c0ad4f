import {createHmac} from 'node:crypto';
import {LANGUAGES, type Language} from '@kilau/domain';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../../errors';
import type {Mailer} from '../../mail/mailer';
import {noContentSchema} from '../../schemas/common';
import {emailSchema, newPasswordSchema} from '../../schemas/fields';
import {
  clearAttempts,
  countAttempt,
  withAttemptLimit,
} from '../auth/attemptLimit';
import {hashPassword} from '../auth/passwords';
import {generateCode} from '../auth/secrets';
import {createSession} from '../auth/sessions';
import {createTokens, tokensSchema} from '../auth/tokens';
import {findUserByEmail, replacePassword} from '../auth/users';
import {consumeResetCode, saveResetCode} from './repository';
import {createResetMail} from './resetMail';

export const passwordResetRoutes: FastifyPluginAsyncZod = async app => {
  const {database} = app;
  const pendingDeliveries = new Set<Promise<void>>();

  app.addHook('onClose', () => Promise.all(pendingDeliveries));

  // Keyed, because an unkeyed hash of eight digits can be reversed by search.
  function hashCode(code: string): string {
    return createHmac('sha256', app.config.jwtSecret)
      .update(`passwordReset:${code}`)
      .digest('base64url');
  }

  async function sendCode(mailer: Mailer, email: string, language: Language) {
    const code = generateCode('0123456789', 8);
    const hasAccount = await database.runAsGuest(async transaction => {
      const user = await findUserByEmail(transaction, email);
      if (user) {
        await saveResetCode(transaction, user.id, hashCode(code));
      }
      return user !== undefined;
    });
    if (hasAccount) {
      await mailer.sendMail(createResetMail(email, code, language));
    }
  }

  async function resetPassword(email: string, code: string, password: string) {
    const passwordHash = await hashPassword(password);
    return database.runAsGuest(async transaction => {
      const userId = await consumeResetCode(transaction, email, hashCode(code));
      if (!userId) {
        throw new ApiError(
          400,
          'invalid_reset_code',
          'code is incorrect, used or expired.',
        );
      }
      await replacePassword(transaction, userId, passwordHash);
      await clearAttempts(transaction, {action: 'password', account: email});
      return createSession(transaction, userId);
    });
  }

  app.post(
    '/auth/password-reset',
    {
      config: {isPublic: true, rateLimit: {}},
      schema: {
        summary: 'Mail a password reset code, if the address has an account',
        body: z.object({
          email: emailSchema,
          language: z.enum(LANGUAGES).default('en'),
        }),
        response: {204: noContentSchema},
      },
    },
    async (request, reply) => {
      const {email, language} = request.body;
      if (!app.mailer) {
        throw new ApiError(503, 'mail_unavailable', 'SMTP_URL is not set.');
      }
      await countAttempt(database, {action: 'resetRequest', account: email});

      // Not awaited: its duration or failure would reveal that an account exists.
      const delivery = sendCode(app.mailer, email, language)
        .catch(error => request.log.error({err: error}, 'Reset mail failed'))
        .finally(() => pendingDeliveries.delete(delivery));
      pendingDeliveries.add(delivery);
      reply.status(204);
    },
  );

  app.post(
    '/auth/password-reset/confirm',
    {
      config: {isPublic: true, rateLimit: {}},
      schema: {
        summary: 'Set a new password, end all sessions and sign in',
        body: z.object({
          email: emailSchema,
          code: z.string().trim().max(32),
          password: newPasswordSchema,
        }),
        response: {200: tokensSchema},
      },
    },
    async request => {
      const {email, code, password} = request.body;
      const session = await withAttemptLimit(
        database,
        {action: 'resetCode', account: email},
        () => resetPassword(email, code, password),
      );
      return createTokens(app, session);
    },
  );
};
