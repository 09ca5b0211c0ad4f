import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {Session} from './sessions';

export const tokensSchema = z
  .object({accessToken: z.string(), refreshToken: z.string()})
  .meta({id: 'Tokens'});

export function createTokens(
  app: FastifyInstance,
  {identity, refreshToken}: Session,
): z.output<typeof tokensSchema> {
  return {accessToken: app.jwt.sign(identity), refreshToken};
}
