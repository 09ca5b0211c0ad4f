import closeWithGrace from 'close-with-grace';
import type {FastifyInstance} from 'fastify';

const SHUTDOWN_TIMEOUT_MILLISECONDS = 10_000;

/**
 * Starts listening and returns the address. On SIGINT or SIGTERM, requests in
 * progress finish before the process exits.
 */
export function listenUntilSignal(app: FastifyInstance): Promise<string> {
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MILLISECONDS}, async ({err}) => {
    if (err) {
      app.log.error({err}, 'Shutting down after an uncaught error');
    }
    await app.close();
  });
  return app.listen({host: app.config.host, port: app.config.port});
}
