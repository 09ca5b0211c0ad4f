import {LIMITS} from '@kilau/domain';
import Fastify, {type FastifyInstance} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import type {Config} from './config';
import {
  CompletionLogController,
  createLoggerOptions,
  type LogStream,
} from './logger';
import type {Mailer} from './mail/mailer';
import {ROUTE_PLUGINS} from './modules';
import {authenticationPlugin} from './plugins/authentication';
import {databasePlugin} from './plugins/database';
import {errorHandlerPlugin, sendError} from './plugins/errorHandler';
import {httpPlugin} from './plugins/http';
import {openApiPlugin} from './plugins/openApi';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    mailer: Mailer | null;
  }
}

export interface AppOptions {
  config: Config;
  /** `null` disables password reset. */
  mailer: Mailer | null;
  /** Standard output by default. */
  logStream?: LogStream;
}

/** Builds the application. It first uses the database on `ready` or `listen`. */
export async function buildApp({
  config,
  mailer,
  logStream,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(config, logStream),
    logController: new CompletionLogController(),
    trustProxy: config.trustProxy,
    bodyLimit: LIMITS.pushBytes,
    requestTimeout: 120_000,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorate('config', config);
  app.decorate('mailer', mailer);

  await app.register(errorHandlerPlugin);
  await app.register(httpPlugin);
  await app.register(openApiPlugin);
  await app.register(databasePlugin);
  await app.register(authenticationPlugin);
  for (const routePlugin of ROUTE_PLUGINS) {
    await app.register(routePlugin);
  }
  return app;
}
