import fastifyJwt from '@fastify/jwt';
import fastifyPlugin from 'fastify-plugin';
import type {Identity} from '../database/database';
import {ApiError} from '../errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Opts a route out of authentication. */
    isPublic?: boolean;
  }
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: Identity;
    user: Identity;
  }
}

/**
 * Verifies the access token of every route that is not public and sets
 * `request.user`. The transaction helpers check that its session still exists.
 */
export const authenticationPlugin = fastifyPlugin(async app => {
  await app.register(fastifyJwt, {
    secret: app.config.jwtSecret,
    sign: {algorithm: 'HS256', expiresIn: '1h'},
    verify: {algorithms: ['HS256']},
  });

  app.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    try {
      request.user = app.jwt.verify<Identity>(app.jwt.lookupToken(request));
    } catch {
      throw new ApiError(
        401,
        'unauthorized',
        'The access token is missing, invalid or expired.',
      );
    }
  });
});
