import {LogController, type FastifyReply, type FastifyRequest} from 'fastify';
import type {Config} from './config';

export interface LogStream {
  write(line: string): void;
}

export function createLoggerOptions(config: Config, stream?: LogStream) {
  return {
    level: config.logLevel,
    stream,
    serializers: {
      // The route pattern replaces the URL, which can hold a tracking token, an
      // invite code or a customer's name.
      req: (request: FastifyRequest) => ({
        method: request.method,
        url: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
    },
    // pg attaches the failing row, and the client with its password, to errors.
    redact: {paths: ['err.detail', 'err.where', 'err.client'], remove: true},
  };
}

/** Logs a request once, on completion, where Fastify also logs its arrival. */
export class CompletionLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {req: request, res: reply, responseTime: reply.elapsedTime};
    if (error) {
      reply.log.error({...fields, err: error}, 'Response failed');
    } else {
      reply.log.info(fields, 'Request completed');
    }
  }
}
