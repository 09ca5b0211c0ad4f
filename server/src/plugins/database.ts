import fastifyPlugin from 'fastify-plugin';
import {Database} from '../database/database';
import {createPool} from '../database/pool';
import {assertRowLevelSecurity} from '../database/rowLevelSecurity';

declare module 'fastify' {
  interface FastifyInstance {
    database: Database;
  }
}

export const databasePlugin = fastifyPlugin(async app => {
  const pool = createPool({
    databaseUrl: app.config.databaseUrl,
    size: app.config.databasePoolSize,
    onError: error => app.log.warn({err: error}, 'Idle connection failed'),
  });
  app.decorate('database', new Database(pool));
  app.addHook('onReady', () => assertRowLevelSecurity(pool));
  app.addHook('onClose', () => pool.end());
});
